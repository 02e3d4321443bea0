import { fileURLToPath } from 'node:url';
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Saves the screen under build/screens, and fails on a serious accessibility fault in it. */
export async function captureScreen(page, name) {
  const file = new URL(
    `../../build/screens/${page.viewportSize().width}/${name}.png`,
    import.meta.url,
  );
  await page.evaluate(() => document.fonts.ready);
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .analyze();
  await page.screenshot({ path: fileURLToPath(file) });

  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
  expect.soft(serious, name).toEqual([]);
}

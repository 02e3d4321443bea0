import { test as base, expect } from '@playwright/test';
import { startThrowawayStack } from '../../dev/stack.js';
import { servePreview } from './built-preview.js';
import { captureScreen } from './capture.js';
import { drivePhone } from './phone.js';

export {
  LOGINS,
  PASSWORDS,
  UNKNOWN_DOCUMENT,
} from '../../dev/fixtures/logins.js';
export { expect };

// Chromium logs every refused request, which many journeys provoke on purpose.
const REFUSED_REQUEST = /^Failed to load resource/;
const LOCAL = /^(blob:|data:|http:\/\/127\.0\.0\.1:)/;

/** Each test gets its own database, server and stand-in, and fails on a console error or an outside request. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  stack: async ({}, provide) => {
    const stack = await startThrowawayStack();
    await provide(stack);
    await stack.stop();
  },

  provider: ({ stack }, provide) => provide(stack.provider),

  baseURL: async ({ stack }, provide) => {
    const preview = await servePreview(stack);
    await provide(preview.url);
    await preview.close();
  },

  page: async ({ page }, provide) => {
    const faults = [];
    page.on('pageerror', error => faults.push(error.stack));
    page.on('console', message => {
      if (message.type() === 'error' && !REFUSED_REQUEST.test(message.text())) {
        faults.push(message.text());
      }
    });
    page.on(
      'request',
      request => LOCAL.test(request.url()) || faults.push(request.url()),
    );
    await provide(page);
    expect(faults).toEqual([]);
  },

  phone: ({ page, stack }, provide) => provide(drivePhone(page, stack)),

  capture: async ({ page }, provide) => {
    const devtools = await page.context().newCDPSession(page);
    await devtools.send('Emulation.setSafeAreaInsetsOverride', {
      insets: { top: 36, bottom: 12 },
    });
    await provide(name => captureScreen(page, name));
  },
});

import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const found = process.env.PATH.split(delimiter)
    .flatMap(folder => NAMES.map(name => join(folder, name)))
    .find(existsSync);
  if (!found) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM to its path.',
    );
  }
  return found;
}

export const launchOptions = {
  executablePath: process.env.CHROMIUM ?? findChromium(),
};

/** A browser context shaped like a subscriber's phone. */
export const phoneContext = {
  viewport: { width: 390, height: 844 },
  locale: 'pt-BR',
  timezoneId: 'America/Sao_Paulo',
  permissions: ['clipboard-read', 'clipboard-write'],
};

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { expect, test } from '@playwright/test';
import { provideDatabase } from '../../dev/database.js';
import { LOGINS, PASSWORDS } from '../../dev/fixtures/logins.js';
import { drivePhone } from '../support/phone.js';

const START = fileURLToPath(new URL('../../dev/start.js', import.meta.url));

async function freePorts(...settings) {
  const probes = settings.map(() => createServer().listen(0, '127.0.0.1'));
  await Promise.all(probes.map(probe => once(probe, 'listening')));
  const ports = probes.map(probe => probe.address().port);
  await Promise.all(probes.map(probe => once(probe.close(), 'close')));
  return Object.fromEntries(
    settings.map((setting, index) => [setting, ports[index]]),
  );
}

let database;
const children = [];

function runDev(settings) {
  const DEV_DATABASE = new URL(database.url).pathname.slice(1);
  const child = spawn(process.execPath, [START], {
    env: { ...process.env, FORCE_COLOR: undefined, DEV_DATABASE, ...settings },
  });
  children.push(child);
  return {
    address: once(child.stdout, 'data').then(line => /http:\S+/.exec(line)[0]),
    ending: Promise.all([once(child, 'exit'), text(child.stderr)]).then(
      ([[code], said]) => ({ code, said }),
    ),
    interrupt: () => child.kill('SIGINT'),
  };
}

test.beforeEach(async () => (database = await provideDatabase()));
test.afterEach(async () => {
  children.splice(0).forEach(child => child.kill('SIGKILL'));
  await database.drop();
});

test('the dev command serves the app, stops cleanly, and runs again where it left off', async ({
  page,
}) => {
  test.slow();
  const ports = await freePorts('PREVIEW_PORT', 'PORT', 'PROVIDER_PORT');
  const phone = drivePhone(page);
  const first = runDev(ports);
  await page.goto(`${await first.address}/phone.html`);
  await phone.identify(LOGINS.upToDate.document);
  await phone.enterPassword(PASSWORDS['serra-azul']);
  await expect(phone.button('Copiar código PIX')).toBeVisible();

  expect(await runDev(ports).ending).toEqual({
    code: 1,
    said: expect.stringMatching(
      /^Port \d+ is not available.*PREVIEW_PORT.*\n$/,
    ),
  });
  await page.goto('about:blank');
  first.interrupt();
  expect((await first.ending).code).toBe(0);

  await page.goto(`${await runDev(ports).address}/phone.html`);
  await expect(phone.text('Sua internet está conectada')).toBeVisible();
});

test('the dev command says in one line what to do without PostgreSQL', async () => {
  const { UNUSED, ...ports } = await freePorts(
    'UNUSED',
    'PREVIEW_PORT',
    'PORT',
    'PROVIDER_PORT',
  );
  expect(
    await runDev({
      ...ports,
      DATABASE_URL: `postgresql://127.0.0.1:${UNUSED}/postgres`,
    }).ending,
  ).toEqual({
    code: 1,
    said: expect.stringMatching(/^PostgreSQL is not usable.*DATABASE_URL.*\n$/),
  });
});

import { expect } from '@playwright/test';
import { PASSWORDS } from '../../dev/fixtures/logins.js';
import { PROVIDERS } from '../../dev/fixtures/providers.js';
import { watchCalls } from './calls.js';

const UNREGISTERED_SESSIONS =
  'SELECT link_id FROM sessions EXCEPT SELECT link_id FROM push_registrations';

/** The app in Chromium, handled as a subscriber would. */
export function drivePhone(page, stack) {
  // Screens behind the one in front stay in the page, hidden from screen readers.
  const inFront = page
    .locator(':not([aria-hidden="true"], [aria-hidden="true"] *)')
    .filter({ visible: true });

  const app = page.locator('#app');

  const phone = {
    button: name => app.getByRole('button', { name }),
    heading: name => page.getByRole('heading', { name }),
    field: label => page.getByLabel(label, { exact: true }).and(inFront),
    text: text => app.getByText(text).and(inFront),
    notification: title => page.getByRole('article', { name: title }),
    toast: text => page.getByRole('alert').filter({ hasText: text }),

    launch: () => page.goto('/phone.html'),
    tap: name => phone.button(name).click(),
    openTab: name => page.getByRole('tab', { name }).click(),
    answer: name =>
      page
        .getByRole('dialog')
        .getByRole('button', { name, exact: true })
        .click(),
    clipboard: () => page.evaluate(() => navigator.clipboard.readText()),

    /** Changes the pretend phone's conditions, such as `{network: 'none'}` or `{foreground: false}`. */
    set: changes =>
      page.evaluate(changed => {
        const key = 'preview/conditions';
        localStorage.setItem(
          key,
          JSON.stringify({
            ...JSON.parse(localStorage.getItem(key)),
            ...changed,
          }),
        );
        window.dispatchEvent(new StorageEvent('storage', { key }));
      }, changes),

    /** Comes before a jump of the clock, which would time out a call in flight. */
    callsAnswered: watchCalls(page),

    /** Moves the phone's and the server's clocks together. Needs `page.clock.install()` before launch. */
    async passTime(ms) {
      await phone.callsAnswered();
      stack.clock.advance(ms);
      await page.clock.fastForward(ms);
    },

    /** Every key, value and file path that the phone holds, as one text. */
    everythingStored: () =>
      page.evaluate(async () => {
        const files = await (await caches.open('files')).keys();
        return [
          ...Object.entries(localStorage).flat(),
          ...files.map(({ url }) => url),
        ].join('\n');
      }),

    /** Keeps calls to one API path from leaving until the returned function is called. */
    async holdCalls(path) {
      let release;
      const released = new Promise(resolve => (release = resolve));
      await page.route(`**/api/${path}`, route =>
        released.then(() => route.continue()),
      );
      return release;
    },

    /** Lets the call that `act` makes reach the server, and loses its answer. */
    async loseSignalDuring(path, act) {
      const release = await phone.holdCalls(path);
      const isTheCall = request =>
        request.url().endsWith(path) && request.method() !== 'GET';
      await Promise.all([page.waitForRequest(isTheCall), act()]);
      await phone.set({ network: 'none' });
      release();
    },

    async download(buttonName) {
      const [download] = await Promise.all([
        page.waitForEvent('download'),
        phone.tap(buttonName),
      ]);
      return {
        name: download.suggestedFilename(),
        bytes: Buffer.concat(
          await (await download.createReadStream()).toArray(),
        ),
      };
    },

    /** Picks `{name, mimeType, buffer}` files through the button that opens a picker. */
    async pick(buttonName, ...files) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        phone.tap(buttonName),
      ]);
      await chooser.setFiles(files);
    },

    /** From any tab to the filled-in ticket form. */
    async writeTicket(subject, description) {
      await phone.openTab('Suporte');
      await phone.tap('Abrir chamado');
      await page.getByRole('radio', { name: subject }).click();
      await phone.field('O que está acontecendo?').fill(description);
    },

    /** Sends the form, and waits until the provider has been told. */
    async sendTicket() {
      await phone.tap('Enviar chamado');
      await expect(phone.text(/^Protocolo \d/)).toBeVisible();
      await stack.context.jobs.idle();
    },

    async identify(document) {
      await phone.field('CPF ou CNPJ').fill(document);
      await phone.tap('Continuar');
    },

    async enterPassword(password) {
      await phone.field('Senha').fill(password);
      await phone.tap(/^Entrar$/);
    },

    /** Waits until what the provider does would be pushed to the phone. */
    listening: () =>
      expect
        .poll(() => stack.context.db.rows(UNREGISTERED_SESSIONS))
        .toEqual([]),

    /** From Identify to Home. */
    async link(login, providerId = login.contracts[0].providerId) {
      const { name } = PROVIDERS.find(
        provider => provider.providerId === providerId,
      );
      await phone.identify(login.document);
      if (
        login.contracts.some(contract => contract.providerId !== providerId)
      ) {
        await phone.tap(name);
      }
      await phone.enterPassword(PASSWORDS[providerId]);
      await expect(phone.button('Trocar de contrato')).toContainText(name);
      await phone.listening();
    },

    /** From a fresh install to Home. Resolves to the active contract's ids. */
    async signIn(login, providerId = login.contracts[0].providerId) {
      await phone.launch();
      await phone.link(login, providerId);
      return login.contracts.find(
        contract => contract.providerId === providerId,
      );
    },

    async addProvider(login, providerId) {
      await phone.tap('Trocar de contrato');
      await phone.tap('Adicionar provedor');
      await phone.link(login, providerId);
    },

    async signOutOfAll() {
      await phone.openTab('Perfil');
      await phone.tap('Sair de todos os provedores');
      await phone.answer('Sair');
      await expect(phone.field('CPF ou CNPJ')).toBeVisible();
    },

    async switchTo(contractText) {
      await phone.tap('Trocar de contrato');
      await page.getByRole('radio', { name: contractText }).click();
      await expect(phone.heading('Seus contratos')).toBeHidden();
    },
  };
  return phone;
}

import { billingDay, endOfBillingDay } from '@lampejo/domain/dates';
import { expect, LOGINS, test } from '../support/test.js';
import { DAY, MINUTE } from '../../dev/time.js';

test('each tab has its count and total, with far instalments folded and a chart of what was paid', async ({
  phone,
  page,
}) => {
  await phone.signIn(LOGINS.upToDate);
  await phone.openTab('Faturas');
  await expect(
    page.getByRole('tab', { name: 'Em aberto · 6', selected: true }),
  ).toBeVisible();
  await expect(phone.text('R$ 719,40')).toBeVisible();
  await expect(phone.button('Em aberto')).toHaveText([
    /Vence em 3 dias/,
    /Vence em 3\d dias/,
  ]);
  await phone.tap('Ver mais 4 faturas futuras');
  await expect(phone.button('Em aberto')).toHaveCount(6);

  await phone.openTab('Pagas · 14');
  await expect(page.getByRole('radio')).toHaveCount(12);
  await page.getByRole('radio', { name: 'R$ 154,90' }).click();
  await expect(
    phone.text('R$ 154,90 (R$ 35,00 a mais que no mês anterior)'),
  ).toBeVisible();
  await phone.tap('R$ 154,90');
  await expect(phone.text('Entrou: Visita técnica.')).toBeVisible();
  await phone.tap('Voltar');

  await expect(async () => {
    await page.mouse.move(200, 400);
    await page.mouse.wheel(0, 2000);
    await expect(phone.button('Venc.').last()).toContainText('Cancelada', {
      timeout: 500,
    });
  }).toPass();
  await phone.tap('Cancelada');
  await expect(phone.text('Você não precisa pagá-la')).toBeVisible();
});

test('the list opens on Overdue, oldest first, and the detail explains the fees', async ({
  phone,
  provider,
}) => {
  const contract = await phone.signIn(LOGINS.suspended);
  const { amountCents, amountDueCents } = provider.readInvoice(contract);
  await phone.openTab('Faturas');
  await expect(phone.button('Vencida')).toHaveText([
    /há\s[56]\d\sdias/,
    /há\s[23]\d\sdias/,
  ]);
  await phone.button('Vencida').first().click();
  const fees = ((amountDueCents - amountCents) / 100)
    .toFixed(2)
    .replace('.', ',');
  await expect(phone.text(/^Multa e juros$/).locator('..')).toContainText(
    `R$ ${fees}`,
  );
});

test.describe('on a phone in Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('a bill turns overdue at midnight in São Paulo, offline and on screen', async ({
    phone,
    page,
  }) => {
    await page.clock.install();
    await phone.signIn(LOGINS.upToDate);
    await expect(phone.text('Vence em 3 dias')).toBeVisible();
    await phone.set({ network: 'none' });

    await phone.passTime(
      endOfBillingDay(billingDay(Date.now() + 3 * DAY)) -
        Date.now() -
        2 * MINUTE,
    );
    await expect(phone.text('Vence hoje')).toBeVisible();
    await phone.passTime(3 * MINUTE);
    await expect(phone.text('Vencida ontem')).toBeVisible();
    await expect(phone.text(/Valor em \d\d\/\d\d/)).toBeVisible();
  });
});

test('Home tells no invoices yet from all paid, and neither from an unreadable list', async ({
  phone,
  provider,
}) => {
  const contract = await phone.signIn(LOGINS.newcomer);
  await expect(phone.text('Nenhuma fatura ainda')).toBeVisible();
  await provider.issueInvoices({ ...contract, quietly: true });
  await provider.payInvoice({ ...contract, quietly: true });
  await phone.tap('Atualizar');
  await expect(phone.text('Tudo pago')).toBeVisible();

  const [unreadable] = await provider.issueInvoices({
    ...contract,
    quietly: true,
  });
  unreadable.referenceMonth = 'fevereiro';
  await phone.tap('Atualizar');
  await expect(phone.text('Pode faltar alguma fatura.')).toBeVisible();
  await expect(phone.text('Tudo pago')).toHaveCount(0);
});

test('a bill of R$ 0,00 is no debt, and no code is made for it', async ({
  phone,
  provider,
}) => {
  const [contract] = LOGINS.suspended.contracts;
  provider.setPixMode({ ...contract, mode: 'onRequest' });
  for (const invoiceId of ['5307-11', '5307-12', '5307-13']) {
    await provider.repriceInvoice({ ...contract, invoiceId, amountCents: 0 });
  }
  await phone.signIn(LOGINS.suspended);
  await expect.poll(() => provider.countCalls('5307-14/pix')).toBe(1);
  await expect(phone.text(/^Internet suspensa$/)).toBeVisible();

  await phone.openTab('Faturas');
  await expect(phone.button('Vencida')).toHaveCount(2);
  await phone.openTab('Em aberto');
  await phone.tap('Vence em 3 dias');
  await expect(phone.text('Esta fatura está zerada.')).toBeVisible();
  await expect(phone.button(/código|QR/)).toHaveCount(0);
  expect(provider.countCalls('/pix')).toBe(1);
});

import sharp from 'sharp';
import { expect, LOGINS, test } from '../support/test.js';
import { HOUR, MINUTE, SECOND } from '../../dev/time.js';

test('back from the bank, the confirmation leads on, and says service is back only when it is', async ({
  phone,
  provider,
}) => {
  const contract = await phone.signIn(LOGINS.suspended);
  async function payInTheBank() {
    await phone.tap('Copiar código PIX');
    await expect
      .poll(phone.clipboard)
      .toBe(provider.readInvoice(contract).pixCode);
    await phone.set({ foreground: false });
    await provider.payInvoice({ ...contract, quietly: true });
    await phone.set({ foreground: true });
    await expect(phone.heading('Pagamento confirmado')).toBeVisible();
  }

  await payInTheBank();
  await expect(
    phone.text('depois que as faturas vencidas forem pagas'),
  ).toBeVisible();
  const image = await sharp(
    (await phone.download('Compartilhar')).bytes,
  ).metadata();
  expect([image.format, image.width > 700]).toEqual(['png', true]);

  await phone.tap('Vencida');
  await payInTheBank();
  await expect(phone.text('Sua internet foi liberada.')).toBeVisible();
});

test('the QR screen checks by itself for a few minutes, then on request', async ({
  phone,
  page,
  provider,
}) => {
  await page.clock.install();
  const contract = await phone.signIn(LOGINS.upToDate);
  await phone.tap('Mostrar QR code');
  await expect(phone.text('Aguardando o pagamento')).toBeVisible();
  await phone.passTime(4 * MINUTE);
  await phone.tap('Verificar pagamento');
  await expect(phone.text('Aguardando o pagamento')).toBeVisible();

  await provider.payInvoice({ ...contract, quietly: true });
  await phone.passTime(5 * SECOND);
  await expect(phone.heading('Pagamento confirmado')).toBeVisible();
});

test('"Já paguei" marks the bill, guards a second copy, can be undone, and leads to a ticket', async ({
  phone,
  page,
}) => {
  await phone.signIn(LOGINS.upToDate);
  await phone.openTab('Faturas');
  await phone.tap('Vence em 3 dias');
  await phone.tap('Já paguei');
  await expect(phone.toast('O provedor ainda não confirmou')).toBeVisible();
  await expect(phone.text('O boleto leva até 3 dias úteis')).toBeVisible();

  await phone.launch();
  await phone.tap('Copiar código PIX');
  await expect(page.getByRole('dialog')).toContainText(
    'Você marcou esta fatura como paga',
  );
  await phone.answer('Aguardar a confirmação');

  await phone.openTab('Faturas');
  await phone.tap('Aguardando');
  await phone.tap('Enviar comprovante ao suporte');
  await expect(page.getByRole('radio', { name: 'Cobrança' })).toBeChecked();
  await expect(phone.field('O que está acontecendo?')).toHaveValue(
    /^Já paguei a fatura .* R\$ 119,90/,
  );
  await phone.sendTicket();
  await phone.tap('Voltar');
  await expect(phone.button('Cobrança')).toContainText('Aberto');

  await phone.tap('Desfazer');
  await expect(phone.button('Já paguei')).toBeVisible();
});

for (const [clock, behindMs] of [
  ['right', 0],
  ['an hour slow', HOUR],
]) {
  test(`copying a saved bill that was already paid brings a warning, in the bank too, on a clock that is ${clock}`, async ({
    phone,
    provider,
    stack,
  }) => {
    stack.clock.advance(behindMs);
    const contract = await phone.signIn(LOGINS.upToDate);
    await expect(phone.button('Copiar código PIX')).toBeVisible();
    await provider.payInvoice({ ...contract, quietly: true });

    const release = await phone.holdCalls('invoices');
    await phone.launch();
    await phone.tap('Copiar código PIX');
    await expect(phone.toast('Código PIX copiado')).toBeVisible();
    await phone.set({ foreground: false });
    release();
    await expect(phone.notification('Esta fatura já está paga')).toBeVisible();
    await phone.set({ foreground: true });
    await expect(phone.text('não pague de novo')).toBeVisible();
  });
}

test('Home moves on to the next overdue bill once one is marked as paid', async ({
  phone,
  provider,
}) => {
  const contract = await phone.signIn(LOGINS.suspended);
  await phone.tap('há mais 1 vencida');
  await phone.tap('Já paguei');
  await phone.tap('Voltar');
  await phone.tap('Copiar código PIX');
  await expect
    .poll(phone.clipboard)
    .toBe(provider.readInvoice({ ...contract, invoiceId: '5307-12' }).pixCode);
});

test('a payment with no time on it is still a confirmation, not a warning', async ({
  phone,
  page,
  provider,
}) => {
  const contract = await phone.signIn(LOGINS.upToDate);
  await phone.tap('Copiar código PIX');
  await phone.set({ foreground: false });
  await expect.poll(phone.everythingStored).toContain('confirmedOpen');

  (await provider.payInvoice({ ...contract, quietly: true })).paidAt = null;
  await phone.set({ foreground: true });
  await expect(phone.heading('Pagamento confirmado')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

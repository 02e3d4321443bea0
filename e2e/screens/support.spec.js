import { fromAgent, pdf, photo } from '../support/files.js';
import { expect, LOGINS, test } from '../support/test.js';

test('support and notice screens', async ({ phone, provider, capture }) => {
  const contract = await phone.signIn(LOGINS.upToDate);
  await phone.tap('Avisos');
  await capture('notices-empty');
  await phone.tap('Voltar');
  await phone.openTab('Suporte');
  await expect(phone.heading('Nenhum chamado')).toBeVisible();
  await capture('support-empty');
  await phone.tap('Abrir chamado');
  await phone.tap('Enviar chamado');
  await capture('ticket-form-errors');
  await phone.tap('Voltar');

  await phone.writeTicket(
    'Internet lenta',
    'Desde ontem à noite os vídeos travam, mesmo perto do roteador.',
  );
  await phone.pick('Arquivos', await photo(), await pdf());
  await expect(phone.text('Anexos · 2 de 3')).toBeVisible();
  await capture('ticket-form');
  await phone.tap('Remover medicoes.pdf');
  await phone.sendTicket();
  await phone.tap('Voltar');

  const body =
    'Olá, Marina! Trocamos o canal do seu Wi-Fi. Pode testar de novo?';
  await provider.replyToTicket({
    ...contract,
    body,
    attachments: [fromAgent(await pdf())],
  });
  await phone.notification('O suporte respondeu').getByText('Dismiss').click();
  await expect(phone.text('Nova resposta')).toBeVisible();
  await capture('support-list');
  await phone.openTab('Início');
  await capture('home-with-ticket');
  await phone.tap('Avisos');
  await capture('notices');

  await phone.tap('O suporte respondeu');
  await expect(phone.text(body)).toBeVisible();
  await capture('ticket-thread');
  await phone.tap('Abrir roteador.jpg');
  await expect(phone.button('Salvar ou enviar')).toBeVisible();
  await capture('viewer-image');
  await phone.tap('Fechar');

  await phone.set({ network: 'none' });
  await expect(phone.text('não dá para escrever')).toBeVisible();
  await capture('ticket-thread-offline');
  await phone.set({ network: 'wifi' });
  await provider.closeTicket(contract);
  await expect(phone.button('Abrir novo chamado')).toBeVisible();
  await capture('ticket-closed');
});

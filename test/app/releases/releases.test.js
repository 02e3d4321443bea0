import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setUpWorld } from '../../support/world';
import sample from './1.0.0.json';

const world = setUpWorld();
const tap = async name =>
  fireEvent.press(await screen.findByRole('button', { name }));

test("a phone's storage from release 1.0.0 opens whole", async () => {
  jest.useFakeTimers({ now: new Date(sample.frozenAt), advanceTimers: true });
  const { phone } = world;
  Object.entries(sample.storage).forEach(entry => phone.storage.set(...entry));
  Object.entries(sample.keychain).forEach(entry =>
    phone.keychain.set(...entry),
  );
  phone.network.set('none');
  await world.launch();

  await tap('Copiar código PIX');
  await waitFor(() => expect(phone.clipboard).toMatch(/^000201.*cobv/));
  expect(screen.getByLabelText('Avisos, 1 novidade')).toBeOnTheScreen();
  await tap(/Velocidade/);
  expect(await screen.findByText(/^↓/)).toBeOnTheScreen();
  await tap('Voltar');

  await tap(/Internet lenta/);
  expect(await screen.findByText('Vamos verificar 😀')).toBeOnTheScreen();
  await tap('Voltar');
  await tap(/Chamado$/);
  expect(
    await screen.findByDisplayValue('Um rascunho por enviar.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('comprovante.pdf')).toBeOnTheScreen();
  await tap('Voltar');

  await tap('Faturas');
  await tap('Em aberto · 1');
  expect(await screen.findByText('Aguardando')).toBeOnTheScreen();
  await tap('Perfil');
  expect(await screen.findByText(/^Emitida em/)).toBeOnTheScreen();
  expect(
    screen.getByRole('switch', { name: 'Mudanças na conexão' }),
  ).not.toBeChecked();
  expect(Object.fromEntries(phone.keychain)).toEqual(sample.keychain);
});

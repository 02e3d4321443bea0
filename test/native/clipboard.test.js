import { expect, it, jest } from '@jest/globals';
import { emitter, startPhone } from './support/phone';

it("turns the module's synchronous outcome into a promise", async () => {
  const setString = jest.fn();
  startPhone({ modules: { RNCClipboard: { ...emitter, setString } } });
  const { clipboard } = require('../../src/services/native/clipboard');

  await expect(clipboard.write('000201')).resolves.toBeUndefined();
  expect(setString).toHaveBeenCalledWith('000201');

  setString.mockImplementation(() => {
    throw new Error('No pasteboard');
  });
  await expect(clipboard.write('000201')).rejects.toThrow('No pasteboard');
});

import { describe, expect, it, jest } from '@jest/globals';
import { startPhone } from './support/phone';

const uri = 'file:///cache/lampejo/boleto.pdf';

describe.each([
  ['android', { url: uri }],
  ['ios', { urls: [uri] }],
])('on %s', (os, location) => {
  function start(open) {
    const RNShare = {
      open,
      getConstants: () => ({}),
      isBase64File: async () => false,
    };
    startPhone({ os, modules: { RNShare } });
    return require('../../src/services/native/share').share;
  }

  it('hands over a file by its URI and type', async () => {
    const open = jest.fn(async () => ({ success: true }));
    await start(open).file({
      uri,
      name: 'boleto.pdf',
      mimeType: 'application/pdf',
    });
    const [options] = open.mock.lastCall;

    expect(options).toMatchObject({ ...location, type: 'application/pdf' });
  });

  it('takes a closed sheet for no failure', async () => {
    const share = start(async () => ({ success: false }));

    expect(await share.text('000201')).toMatchObject({ dismissedAction: true });
  });

  it('rejects when the sheet cannot open', async () => {
    const share = start(() => Promise.reject(new Error('not_available')));

    await expect(share.text('000201')).rejects.toThrow('not_available');
  });
});

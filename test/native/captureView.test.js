import { expect, it } from '@jest/globals';
import { startPhone } from './support/phone';

const VIEW_TAG = 42;
const PNG_START = Uint8Array.of(0x89, 0x50, 0x4e, 0x47);

function start(captureRef) {
  startPhone({ modules: { RNViewShot: { captureRef } } });
  return require('../../src/services/native/captureView').captureView;
}

it('gives the bytes of the image, and has no file written', async () => {
  const captureView = start(async (tag, { result }) =>
    result === 'base64'
      ? Buffer.from(PNG_START).toString('base64')
      : 'file:///shot.png',
  );

  expect(await captureView(VIEW_TAG)).toEqual(PNG_START);
});

it('rejects for a view that has left the screen', async () => {
  await expect(start()(null)).rejects.toThrow('failed to resolve view');
});

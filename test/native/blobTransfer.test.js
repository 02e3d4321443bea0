import { beforeEach, expect, it, jest } from '@jest/globals';
import { startNetworking } from './support/networking';
import { settle } from './support/phone';

const ADDRESS = 'https://speed.example.com/bytes';
const BLOB = { blobId: 'downloaded', offset: 0, size: 500 };

let network, blobTransfer, controller, options;

beforeEach(() => {
  network = startNetworking();
  ({ blobTransfer } = require('../../src/services/blobTransfer'));
  controller = new AbortController();
  options = { signal: controller.signal, onProgress: jest.fn() };
});

it('counts a download, and frees its native memory', async () => {
  const size = blobTransfer.download(ADDRESS, options);
  await network.report('didReceiveNetworkDataProgress', 200, 500);
  await network.answer(200, BLOB);

  expect(await size).toBe(500);
  expect(options.onProgress).toHaveBeenCalledWith(200);
  expect(network.releasedBlobs).toEqual(['downloaded']);
});

it('uploads as many bytes as it was asked to, without cookies', async () => {
  const bodies = await blobTransfer.prepareUpload([100, 500]);
  await Promise.all([bodies.send(ADDRESS, 100, options), network.answer(204)]);

  expect(network.sent).toMatchObject([
    {
      method: 'POST',
      data: { blob: { size: 100 } },
      headers: { 'content-type': 'application/octet-stream' },
      withCredentials: false,
    },
  ]);
});

it('rejects a download or an upload that gets no 2xx', async () => {
  const bodies = await blobTransfer.prepareUpload([100]);
  const refused = transfer =>
    Promise.all([transfer, network.answer(503, BLOB)]);

  await expect(
    refused(blobTransfer.download(ADDRESS, options)),
  ).rejects.toThrow('503');
  await expect(refused(bodies.send(ADDRESS, 100, options))).rejects.toThrow(
    '503',
  );
});

it('stops the native request on cancel', async () => {
  const download = blobTransfer.download(ADDRESS, options);
  await settle();
  controller.abort();

  await expect(download).rejects.toMatchObject({ code: 'ERR_CANCELED' });
  expect(network.aborted).toEqual([ADDRESS]);
});

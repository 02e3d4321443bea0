import { expect, it, jest } from '@jest/globals';
import { blobUtil } from './support/blobUtil';
import { startPhone } from './support/phone';

async function startAndroidUpload() {
  const sizeByPath = new Map();
  const request = {};
  const native = {
    ...blobUtil,
    writeFile: async (path, encoding, text) =>
      sizeByPath.set(path, text.length),
    unlink: (path, done) => done(sizeByPath.delete(path) ? null : 'ENOENT'),
    fetchBlob: (options, taskId, method, url, headers, body, end) =>
      Object.assign(request, { taskId, body, end }),
    enableUploadProgressReport() {},
    cancelRequest: jest.fn(),
  };
  const phone = startPhone({
    os: 'android',
    modules: { ReactNativeBlobUtil: native },
  });
  const { transfer } = require('../../src/services/native/transfer');
  const bodies = await transfer.prepareUpload([100, 500, 500]);
  const controller = new AbortController();
  const onProgress = jest.fn();
  const upload = bodies.send('https://speed.example.com/up', 500, {
    signal: controller.signal,
    onProgress,
  });
  return {
    native,
    phone,
    sizeByPath,
    request,
    bodies,
    controller,
    onProgress,
    upload,
  };
}

it('uploads a file of the size asked for, and removes its files afterwards', async () => {
  const { sizeByPath, request, bodies, upload } = await startAndroidUpload();
  request.end(null, 'utf8', '', { status: 204 });
  await upload;
  expect(sizeByPath.get(request.body.split('://')[1])).toBe(500);

  await bodies.release();
  expect(sizeByPath.size).toBe(0);
});

it('reports as a number the progress that Android sends as text', async () => {
  const { phone, request, onProgress } = await startAndroidUpload();
  await phone.emit('ReactNativeBlobUtilProgress-upload', {
    taskId: request.taskId,
    written: '200',
    total: '500',
  });

  expect(onProgress.mock.calls).toEqual([[200]]);
});

it('rejects on the refusal that the library resolves with', async () => {
  const { request, upload } = await startAndroidUpload();
  request.end(null, 'utf8', '', { status: 413 });

  await expect(upload).rejects.toThrow('413');
});

it('rejects when the connection fails', async () => {
  const { request, upload } = await startAndroidUpload();
  request.end('Connection reset');

  await expect(upload).rejects.toThrow('Connection reset');
});

it('stops the native request on cancel', async () => {
  const { native, request, controller, upload } = await startAndroidUpload();
  controller.abort();

  await expect(upload).rejects.toThrow('canceled');
  expect(native.cancelRequest.mock.lastCall[0]).toBe(request.taskId);
});

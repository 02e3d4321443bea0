import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { blobTransfer } from '../blobTransfer';

const pathFor = size => `${BlobUtil.fs.dirs.CacheDir}/speed-test-${size}`;

async function sendFile(url, size, { signal, onProgress }) {
  const task = BlobUtil.fetch(
    'POST',
    url,
    { 'Content-Type': 'application/octet-stream' },
    BlobUtil.wrap(pathFor(size)),
  );
  const cancel = () => task.cancel();
  task.uploadProgress(written => onProgress(written));
  signal.addEventListener('abort', cancel);
  const { status } = (
    await task.finally(() => signal.removeEventListener('abort', cancel))
  ).info();
  if (!(status >= 200 && status < 300)) {
    throw new Error(`The upload got status ${status}.`);
  }
}

async function prepareFiles(sizes) {
  const distinct = [...new Set(sizes)];
  await Promise.all(
    distinct.map(size =>
      BlobUtil.fs.writeFile(pathFor(size), '0'.repeat(size), 'utf8'),
    ),
  );
  return {
    send: sendFile,
    release: () =>
      Promise.allSettled(
        distinct.map(size => BlobUtil.fs.unlink(pathFor(size))),
      ),
  };
}

export const transfer = {
  download: blobTransfer.download,
  // React Native writes an Android upload one byte at a time, which would measure the phone.
  prepareUpload: sizes =>
    Platform.OS === 'android'
      ? prepareFiles(sizes)
      : blobTransfer.prepareUpload(sizes),
};

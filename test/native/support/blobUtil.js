import { emitter } from './phone';

/** As much of its native module as react-native-blob-util needs to load. */
export const blobUtil = {
  ...emitter,
  getConstants: () => ({ CacheDir: '/cache' }),
  fetchBlob() {},
  fetchBlobForm() {},
  unlink() {},
};

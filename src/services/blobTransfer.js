import axios from 'axios';

// A client of its own, so that no token or cookie of ours can reach the speed test's network.
const client = axios.create({
  adapter: 'xhr',
  withCredentials: false,
  // axios does not recognise React Native's Blob, and would send its handle as JSON.
  transformRequest: [],
});

/**
 * Moves a speed test's bytes as blobs, which stay in native memory. Each
 * transfer takes `{signal, onProgress(loadedBytes)}` and rejects unless it gets a 2xx.
 */
export const blobTransfer = {
  /** Resolves to how many bytes came. */
  async download(url, { signal, onProgress }) {
    const { data: blob } = await client.get(url, {
      signal,
      responseType: 'blob',
      onDownloadProgress: ({ loaded }) => onProgress(loaded),
    });
    const { size } = blob;
    // Only a phone's blobs need releasing.
    blob.close?.();
    return size;
  },

  /** Readies bodies of these `sizes`, ahead of the clock. Resolves to `{send(url, size, options), release()}`. */
  async prepareUpload(sizes) {
    const body = new Blob(['0'.repeat(Math.max(...sizes))]);
    return {
      send: (url, size, { signal, onProgress }) =>
        client.post(url, body.slice(0, size), {
          signal,
          headers: { 'Content-Type': 'application/octet-stream' },
          onUploadProgress: ({ loaded }) => onProgress(loaded),
        }),
      // Its slices keep a blob open, so the garbage collector is what frees it.
      release: async () => {},
    };
  },
};

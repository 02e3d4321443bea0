import { createWatchdog } from '../utils/watchdog';
import { TIMEOUT_MS } from './http';
import { request } from './request';

/** A `request` that carries a file. On one bar that may take minutes, so only silence times it out. */
export const transfer =
  ({ silenceMs = TIMEOUT_MS, onProgress, ...config }) =>
  async dispatch => {
    const { signal, feed, abort } = createWatchdog(silenceMs);
    function onUploadProgress({ progress = 0 }) {
      feed();
      onProgress?.(progress);
    }
    const outcome = await dispatch(
      request({
        ...config,
        signal,
        timeout: 0,
        onUploadProgress,
        onDownloadProgress: feed,
      }),
    );
    abort();
    return outcome.error?.code === 'cancelled'
      ? { error: { code: 'timeout' } }
      : outcome;
  };

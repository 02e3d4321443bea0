import { AxiosError, getAdapter } from 'axios';

// fetch resolves through a timer, and timers stand still in the background.
const sendByXhr = getAdapter('xhr');

/** How axios reaches the network on a phone. */
export async function httpAdapter(config) {
  const deadline = Date.now() + (config.timeout || Infinity);
  try {
    return await sendByXhr(config);
  } catch (error) {
    // Android reports a timeout as a network failure, so a slow server would read as no connection.
    if (error.code === AxiosError.ERR_NETWORK && Date.now() >= deadline) {
      error.code = AxiosError.ETIMEDOUT;
    }
    throw error;
  }
}

import axios from 'axios';

/** An axios adapter that fails as a lost signal does, before or after the request has gone out. */
export function severable(adapterName, isConnected) {
  function needSignal(config) {
    if (!isConnected()) {
      throw new axios.AxiosError(
        'Network Error',
        axios.AxiosError.ERR_NETWORK,
        config,
      );
    }
  }

  return async config => {
    needSignal(config);
    const response = await axios.getAdapter(adapterName, config)(config);
    needSignal(config);
    return response;
  };
}

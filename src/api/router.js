import { api } from './api';
import { request } from './request';

export const { useGetWifiQuery, useGetDevicesQuery } = api.injectEndpoints({
  endpoints: build => ({
    getWifi: build.query({ query: contract => ({ contract, url: '/wifi' }) }),
    getDevices: build.query({
      query: contract => ({ contract, url: '/devices' }),
    }),
  }),
});

/** Not a mutation, whose actions would carry the password through the store. Resolves to `{data}` or `{error}`. */
export const saveWifi = (contract, changes) => async dispatch => {
  const outcome = await dispatch(
    request({ contract, method: 'PUT', url: '/wifi', data: changes }),
  );
  if (outcome.data) {
    dispatch(api.util.updateQueryData('getWifi', contract, () => outcome.data));
  }
  return outcome;
};

import { api, refreshedOnReturn } from './api';
import { request } from './request';

const routerApi = api.injectEndpoints({
  endpoints: build => ({
    getWifi: build.query({ query: contract => ({ contract, url: '/wifi' }) }),
    getDevices: build.query({
      query: contract => ({ contract, url: '/devices' }),
    }),
  }),
});

export const useGetWifiQuery = refreshedOnReturn(routerApi.useGetWifiQuery);
export const useGetDevicesQuery = refreshedOnReturn(
  routerApi.useGetDevicesQuery,
);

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

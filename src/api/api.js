import { createApi } from '@reduxjs/toolkit/query/react';
import { request } from './request';

/**
 * Each resource's file injects its endpoints. Every argument holds
 * `{providerId, contractId}`, so no answer can show under another contract.
 */
export const api = createApi({
  baseQuery: (config, { dispatch, signal }) =>
    dispatch(request({ signal, ...config })),
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

/**
 * Makes a query hook refresh when the app returns to the front or to the network.
 * Set on the whole API, these options would also evict every list that is not on screen.
 */
export const refreshedOnReturn = useQuery =>
  function useRefreshedQuery(args, options) {
    return useQuery(args, {
      refetchOnFocus: true,
      refetchOnReconnect: true,
      ...options,
    });
  };

/** Asks now, or joins the call in flight. Resolves to the query's `{data, error}`. */
export const fetchNow = (endpointName, args) =>
  api.endpoints[endpointName].initiate(args, {
    subscribe: false,
    forceRefetch: true,
  });

/**
 * Asks because something changed, so a call already in flight will not do. Used
 * in place of tags, whose invalidation evicts a saved list that is not on screen.
 */
export const refresh = (endpointName, args) => async dispatch => {
  await dispatch(api.util.getRunningQueryThunk(endpointName, args));
  return dispatch(fetchNow(endpointName, args));
};

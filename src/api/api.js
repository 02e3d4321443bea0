import { createApi } from '@reduxjs/toolkit/query/react';
import { contractForgotten, isSameContract } from '../store/contractKey';
import { request } from './request';

/**
 * Each resource's file injects its endpoints. Every argument holds
 * `{providerId, contractId}`, so no answer can show under another contract.
 */
export const api = createApi({
  baseQuery: (config, { dispatch, signal }) =>
    dispatch(request({ signal, ...config })),
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** RTK Query can only reset the whole cache, and one contract's sign-out must spare the rest. */
export function apiReducer(state, action) {
  if (!contractForgotten.match(action)) {
    return api.reducer(state, action);
  }
  const others = Object.entries(state.queries).filter(
    ([, query]) => !isSameContract(query.originalArgs, action.payload),
  );
  return { ...state, queries: Object.fromEntries(others) };
}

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

import { api, refreshedOnReturn } from './api';

const { endpoints } = api.injectEndpoints({
  endpoints: build => ({
    getConnection: build.query({
      keepUnusedDataFor: Infinity,
      query: contract => ({ contract, url: '/connection' }),
    }),
  }),
});

export const useConnectionState = endpoints.getConnection.useQueryState;
export const useConnectionSubscription = refreshedOnReturn(
  endpoints.getConnection.useQuerySubscription,
);

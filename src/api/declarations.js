import { api, refreshedOnReturn } from './api';
import { savedQuery } from './savedQuery';

const declarationsApi = api.injectEndpoints({
  endpoints: build => ({
    getDeclarations: build.query(savedQuery(() => '/declarations')),
  }),
});

export const useGetDeclarationsQuery = refreshedOnReturn(
  declarationsApi.useGetDeclarationsQuery,
);

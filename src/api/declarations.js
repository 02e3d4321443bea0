import { api } from './api';
import { savedQuery } from './savedQuery';

export const { useGetDeclarationsQuery } = api.injectEndpoints({
  endpoints: build => ({
    getDeclarations: build.query(savedQuery(() => '/declarations')),
  }),
});

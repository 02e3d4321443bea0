import { api } from './api';

export const connectionApi = api.injectEndpoints({
  endpoints: build => ({
    getConnection: build.query({
      query: contract => ({ contract, url: '/connection' }),
    }),
  }),
});

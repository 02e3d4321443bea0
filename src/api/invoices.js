import { api, refreshedOnReturn } from './api';
import { savedQuery } from './savedQuery';

export const invoicesApi = api.injectEndpoints({
  endpoints: build => ({
    getInvoices: build.query(savedQuery(() => '/invoices')),
  }),
});

export const useGetInvoicesQuery = refreshedOnReturn(
  invoicesApi.useGetInvoicesQuery,
);

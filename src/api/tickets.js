import { api, refresh, refreshedOnReturn } from './api';
import { request } from './request';
import { savedQuery } from './savedQuery';

export const ticketUrl = ticketId => `/tickets/${encodeURIComponent(ticketId)}`;

export const ticketsApi = api.injectEndpoints({
  endpoints: build => ({
    getTickets: build.query(savedQuery(() => '/tickets')),
    getThread: build.query(savedQuery(({ ticketId }) => ticketUrl(ticketId))),
  }),
});

export const useGetTicketsQuery = refreshedOnReturn(
  ticketsApi.useGetTicketsQuery,
);
export const useGetThreadQuery = refreshedOnReturn(
  ticketsApi.useGetThreadQuery,
);

export const refreshTicket = (contract, ticketId) => dispatch =>
  Promise.all([
    dispatch(refresh('getThread', { ...contract, ticketId })),
    dispatch(refresh('getTickets', contract)),
  ]);

export const markRead =
  (contract, { ticketId, messageId }) =>
  async dispatch => {
    const { error } = await dispatch(
      request({
        contract,
        method: 'POST',
        url: `${ticketUrl(ticketId)}/read`,
        data: { messageId },
      }),
    );
    if (!error) {
      await dispatch(refreshTicket(contract, ticketId));
    }
  };

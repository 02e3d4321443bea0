import { fetchNow } from '../../api/api';
import { ticketsApi } from '../../api/tickets';

const KEPT_READY = 10;

/** Saves the latest threads as soon as the list shows them changed, so that they can be read offline. */
export function keepThreadsReady({ store, listen }) {
  const { getThread, getTickets } = ticketsApi.endpoints;
  listen({
    matcher: getTickets.matchFulfilled,
    effect({ meta, payload }) {
      for (const { ticketId, lastMessageAt, status } of payload.tickets.slice(
        0,
        KEPT_READY,
      )) {
        const args = { ...meta.arg.originalArgs, ticketId };
        const saved = getThread.select(args)(store.getState()).data;
        if (saved?.lastMessageAt !== lastMessageAt || saved.status !== status) {
          store.dispatch(fetchNow('getThread', args));
        }
      }
    },
  });
}

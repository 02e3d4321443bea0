import { useGetTicketsQuery } from '../../api/tickets';
import { useContract } from '../../store/ActiveContract';

export const useTickets = () => useGetTicketsQuery(useContract());

export const useUnreadTicketCount = () =>
  useTickets().data?.tickets.filter(ticket => ticket.unread).length;

import { NewTicket } from './form/NewTicket';
import { TicketThread } from './thread/TicketThread';

export { BillingTicketButton, InvoiceTickets } from './BillingTickets';
export { useStartTicket } from './form/useStartTicket';
export { OpenTickets } from './OpenTickets';
export { TicketList } from './TicketList';
export { useUnreadTicketCount } from './useTickets';

export const supportScreens = { NewTicket, TicketThread };

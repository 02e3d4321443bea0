import { billingDay } from '@lampejo/domain/dates';
import { useSelector } from 'react-redux';
import { useGetInvoicesQuery } from '../../api/invoices';
import { useContract } from '../../store/ActiveContract';
import { selectBills, selectInvoiceAnswer } from '../../store/bills';
import { selectToday } from '../../store/device';

/** The contract's bills as saved, with no request made. */
export function useSavedBills() {
  const contract = useContract();
  return useSelector(state => selectBills(state, contract));
}

/** The contract's bills: the saved ones at once, refreshed behind them. */
export function useBills() {
  return { query: useGetInvoicesQuery(useContract()), bills: useSavedBills() };
}

export const findBill = (bills, invoiceId) =>
  bills &&
  [...bills.unpaid, ...bills.paid, ...bills.cancelled].find(
    invoice => invoice.invoiceId === invoiceId,
  );

/** The day that the list, and so its fees, came from the provider, when that is not today. */
export function useListDay() {
  const contract = useContract();
  const fetchedAt = useSelector(
    state => selectInvoiceAnswer(state, contract)?.fetchedAt,
  );
  const today = useSelector(selectToday);
  const day = fetchedAt && billingDay(fetchedAt);
  return day === today ? undefined : day;
}

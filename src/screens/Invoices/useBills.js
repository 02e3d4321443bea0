import { useSelector } from 'react-redux';
import { useGetInvoicesQuery } from '../../api/invoices';
import { useContract } from '../../store/ActiveContract';
import { selectBills, selectListDay } from '../../store/bills';

/** The contract's bills as saved, with no request made. */
export function useSavedBills() {
  const contract = useContract();
  return useSelector(state => selectBills(state, contract));
}

/** The contract's bills: the saved ones at once, refreshed behind them. */
export function useBills() {
  return { query: useGetInvoicesQuery(useContract()), bills: useSavedBills() };
}

export function useListDay() {
  const contract = useContract();
  return useSelector(state => selectListDay(state, contract));
}

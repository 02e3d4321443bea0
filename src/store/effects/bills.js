import { invoicesApi } from '../../api/invoices';
import { oneAtATime } from '../../utils/queue';
import { forgetSettled } from '../bills';
import { selectForeground } from '../device';
import { followCopy } from '../lastCopy';
import { selectSignIns } from '../links';
import { preparePixCodes } from '../pixCodes';
import { refreshAllBills } from '../refreshAllBills';

// Contracts that are not on screen need not be asked about at every return to the app.
const FRESH_FOR_MS = 15 * 60_000;

/** Has every contract's bills, and their PIX codes, on the phone before they are needed. */
export function keepBillsReady({ store, listen, watch }) {
  listen({
    matcher: invoicesApi.endpoints.getInvoices.matchFulfilled,
    effect({ meta, payload }) {
      const contract = meta.arg.originalArgs;
      store.dispatch(followCopy(contract, payload));
      store.dispatch(forgetSettled(contract));
      store.dispatch(preparePixCodes(contract));
    },
  });

  const refreshAll = oneAtATime(
    () =>
      selectForeground(store.getState()) &&
      store.dispatch(refreshAllBills(FRESH_FOR_MS)),
  );
  watch(selectSignIns, refreshAll);
  watch(selectForeground, refreshAll);
}

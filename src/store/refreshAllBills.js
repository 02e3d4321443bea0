import { fetchNow } from '../api/api';
import { selectInvoiceAnswer } from './bills';
import { contractIds } from './contractKey';
import { selectOffline } from './device';
import { selectLinks } from './links';
import { preparePixCodes } from './pixCodes';

/** Saves the bills and PIX codes of each contract whose list is older than `freshForMs`. */
export const refreshAllBills =
  (freshForMs = 0) =>
  async (dispatch, getState) => {
    for (const contract of selectLinks(getState()).map(contractIds)) {
      const { fetchedAt = 0 } = selectInvoiceAnswer(getState(), contract) ?? {};
      if (Math.abs(Date.now() - new Date(fetchedAt)) >= freshForMs) {
        await dispatch(fetchNow('getInvoices', contract));
        if (selectOffline(getState())) {
          return;
        }
        await dispatch(preparePixCodes(contract));
      }
    }
  };

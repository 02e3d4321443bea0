import { isUnpaid } from '@lampejo/domain/invoices';
import { t } from 'i18next';
import { fetchNow } from '../api/api';
import { monthText } from '../utils/dateText';
import { senderName } from '../utils/names';
import { contractRecord } from './contractRecord';
import { selectForeground } from './device';
import { selectLink, selectLinks } from './links';

const TRIP_TO_BANK_MS = 30 * 60_000;

export const watchedUntil = copy => (copy ? copy.at + TRIP_TO_BANK_MS : 0);

/**
 * `{invoiceId, at}` for the bill whose code was last handed over, until it is
 * settled. It gains `confirmedOpen` once the provider has called it unpaid since.
 */
export const lastCopyRecord = contractRecord('lastCopy', null);

/** Also asks at once whether the bill is still open, before anyone could have paid it. */
export const noteCopy =
  (contract, { invoiceId }) =>
  dispatch => {
    dispatch(
      lastCopyRecord.update(contract, () => ({ invoiceId, at: Date.now() })),
    );
    dispatch(fetchNow('getInvoices', contract));
  };

export const forgetCopy = contract =>
  lastCopyRecord.update(contract, () => null);

/** For a settled bill: the warning `{title, body}` if its copied code must not be used, else null. */
export function warningAbout({ status, paidAt, referenceMonth }, copy) {
  // Some providers know only the day of a payment, so `paidAt` alone cannot tell.
  const paidWithThisCopy =
    status === 'paid' && (copy.confirmedOpen || Date.parse(paidAt) >= copy.at);
  return paidWithThisCopy
    ? null
    : {
        title: t(`paying.settled.${status}Title`),
        body: t(`paying.settled.${status}Message`, {
          month: monthText(referenceMonth),
        }),
      };
}

/** Holds a new list against the last copy. Someone already in the bank's app is warned there. */
export const followCopy =
  (contract, { invoices, stale }) =>
  async (dispatch, getState, { services }) => {
    const state = getState();
    const copy = lastCopyRecord.select(state, contract);
    const invoice =
      Date.now() < watchedUntil(copy) &&
      invoices.find(({ invoiceId }) => invoiceId === copy.invoiceId);
    if (!invoice) {
      return;
    }
    const note = fact =>
      dispatch(
        lastCopyRecord.update(contract, () =>
          copy[fact] ? copy : { ...copy, [fact]: true },
        ),
      );
    const warning = !isUnpaid(invoice) && warningAbout(invoice, copy);

    if (isUnpaid(invoice) && !stale) {
      await note('confirmedOpen');
    } else if (warning && !copy.warned && !selectForeground(state)) {
      await note('warned');
      const sender = senderName(
        selectLink(state, contract),
        selectLinks(state),
      );
      const data = { ...contract, invoiceId: invoice.invoiceId };
      // If it cannot be shown, the dialog still waits for their return.
      await services.notifications
        .show({
          ...warning,
          id: `copy:${copy.at}`,
          category: 'invoice',
          sender,
          data,
        })
        .catch(() => {});
    }
  };

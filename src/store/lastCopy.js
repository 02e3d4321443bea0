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
 * settled. It gains `confirmedOpen` once the provider has called it unpaid since,
 * and `slowByMs` if the phone's clock then proves to be behind the server's.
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
  const copiedAt = copy.at + (copy.slowByMs ?? 0);
  // Some providers know only the day of a payment, so `paidAt` alone cannot tell.
  const paidWithThisCopy =
    status === 'paid' && (copy.confirmedOpen || Date.parse(paidAt) >= copiedAt);
  return paidWithThisCopy
    ? null
    : {
        title: t(`paying.settled.${status}Title`),
        body: t(`paying.settled.${status}Message`, {
          month: monthText(referenceMonth),
        }),
      };
}

const warnInBank =
  (contract, { invoiceId, at }, warning) =>
  (dispatch, getState, { services }) =>
    services.notifications
      .show({
        ...warning,
        id: `copy:${at}`,
        category: 'invoice',
        sender: senderName(
          selectLink(getState(), contract),
          selectLinks(getState()),
        ),
        data: { ...contract, invoiceId },
      })
      // If it cannot be shown, the dialog still waits for their return.
      .catch(() => {});

/** Holds a new list against the last copy. Someone already in the bank's app is warned there. */
export const followCopy =
  (contract, { invoices, stale, fetchedAt }) =>
  (dispatch, getState) => {
    const copy = lastCopyRecord.select(getState(), contract);
    const invoice =
      Date.now() < watchedUntil(copy) &&
      invoices.find(({ invoiceId }) => invoiceId === copy.invoiceId);
    if (!invoice || copy.warned) {
      return;
    }
    const note = facts =>
      dispatch(lastCopyRecord.update(contract, () => ({ ...copy, ...facts })));

    if (!isUnpaid(invoice)) {
      const slowByMs = Math.max(
        copy.slowByMs ?? 0,
        Date.parse(fetchedAt) - Date.now(),
      );
      const warning =
        !selectForeground(getState()) &&
        warningAbout(invoice, { ...copy, slowByMs });
      note({ slowByMs, warned: Boolean(warning) });
      if (warning) {
        dispatch(warnInBank(contract, copy, warning));
      }
    } else if (!stale && !copy.confirmedOpen) {
      note({ confirmedOpen: true });
    }
  };

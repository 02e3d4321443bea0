import { MAX_ATTACHMENT_BYTES } from '@lampejo/domain/tickets';
import uuid from 'react-native-uuid';
import { contractFolder } from './contractKey';
import { contractRecord } from './contractRecord';

/** Unsent messages by draft id, each `{subject, body, invoiceId, attachments, idempotencyKey}`. */
const draftsRecord = contractRecord('drafts', {});

/** Each thread has a draft, as do each kind of ticket `about` a bill, and one other new ticket. */
export const draftIdFor = ({ ticketId, invoiceId = '', about = '' } = {}) =>
  ticketId ? `reply:${ticketId}` : `new:${about}:${invoiceId}`;

export const selectDraft = (state, contract, draftId) =>
  draftsRecord.select(state, contract)[draftId];

// The store freezes what it holds, and a form goes on changing its own values.
const detached = values => JSON.parse(JSON.stringify(values));

/** The key stays the same through edits and restarts, which is what makes a resend harmless. */
export const saveDraft = (contract, draftId, values) =>
  draftsRecord.update(contract, drafts => ({
    ...drafts,
    [draftId]: {
      idempotencyKey: uuid.v4(),
      ...drafts[draftId],
      ...detached(values),
    },
  }));

/** Forgets a draft and leaves its files, for another draft that has taken them. */
export const dropDraft = (contract, draftId) =>
  draftsRecord.update(contract, drafts => ({
    ...drafts,
    [draftId]: undefined,
  }));

export const discardAttachment =
  ({ path }) =>
  (dispatch, getState, { services }) =>
    // One that cannot be removed now goes at sign-out, with the contract's folder.
    services.files.remove(path).catch(() => {});

/** Clears a draft that was sent, unless it has been edited since. */
export const clearDraft =
  (contract, draftId, sent) => async (dispatch, getState) => {
    if (selectDraft(getState(), contract, draftId) === sent) {
      await dispatch(dropDraft(contract, draftId));
      await Promise.all(
        sent.attachments.map(attachment =>
          dispatch(discardAttachment(attachment)),
        ),
      );
    }
  };

// A first look, to spare an upload. The server judges by content, so an unknown type goes through.
const MAY_BE_ACCEPTED =
  /^(image\/(jpe?g|a?png|webp|gif|hei[cf])|application\/(pdf|octet-stream))$/;

function faultOf({ mimeType, sizeBytes }) {
  if (!MAY_BE_ACCEPTED.test(mimeType)) {
    return 'unsupported';
  }
  if (sizeBytes > MAX_ATTACHMENT_BYTES) {
    return 'too_large';
  }
  return sizeBytes === 0 ? 'empty' : null;
}

/** Moves a picked file to where it outlives a restart. Resolves to `{attachment}` or `{error}`. */
export const keepAttachment =
  (contract, { name, obtainUri, ...picked }) =>
  async (dispatch, getState, { services }) => {
    const attachment = {
      name,
      mimeType: picked.mimeType || 'application/octet-stream',
      sizeBytes: picked.sizeBytes,
      path: `${contractFolder(contract)}drafts/${uuid.v4()}.bin`,
    };
    let reason = faultOf(attachment);
    if (!reason) {
      try {
        attachment.sizeBytes = await services.files.keep({
          path: attachment.path,
          uri: await obtainUri(),
        });
        reason = faultOf(attachment);
      } catch {
        reason = 'unreadable';
      }
    }
    if (reason) {
      await dispatch(discardAttachment(attachment));
    }
    return reason ? { error: { fileName: name, reason } } : { attachment };
  };

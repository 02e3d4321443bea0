import { clearDraft, selectDraft } from '../store/drafts';
import { request } from './request';
import { refreshTicket, ticketUrl } from './tickets';
import { transfer } from './transfer';

// Once the last byte is in, the photos may still wait their turn to be converted.
const UPLOAD_SILENCE_MS = 90_000;

async function formOf(files, { subject, invoiceId, body, attachments }) {
  const form = new FormData();
  Object.entries({ subject, invoiceId, body }).forEach(
    ([name, value]) => value && form.append(name, value),
  );
  for (const attachment of attachments) {
    const part = await files.formPart(attachment).catch(() => null);
    if (!part) {
      return { error: { fileName: attachment.name, reason: 'unreadable' } };
    }
    form.append('fileName', attachment.name);
    form.append('attachments', part);
  }
  return { form };
}

/** Sends a draft as a new ticket, or as a reply to `ticketId`. Resolves to `{data}` or `{error}`. */
export const sendDraft =
  ({ contract, draftId, ticketId, onProgress }) =>
  async (dispatch, getState, { services }) => {
    const draft = selectDraft(getState(), contract, draftId);
    const { form, error } = await formOf(services.files, draft);
    if (error) {
      return { error };
    }

    const config = {
      contract,
      method: 'POST',
      url: ticketId ? `${ticketUrl(ticketId)}/messages` : '/tickets',
      data: form,
      headers: { 'Idempotency-Key': draft.idempotencyKey },
    };
    const outcome = await dispatch(
      draft.attachments.length > 0
        ? transfer({ ...config, onProgress, silenceMs: UPLOAD_SILENCE_MS })
        : request(config),
    );
    if (outcome.data) {
      await Promise.all([
        dispatch(clearDraft(contract, draftId, draft)),
        dispatch(refreshTicket(contract, outcome.data.ticketId)),
      ]);
    }
    if (outcome.error?.code === 'ticket_closed') {
      await dispatch(refreshTicket(contract, ticketId));
    }
    return outcome;
  };

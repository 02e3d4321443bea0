export const TICKET_SUBJECTS = ['no_connection', 'slow', 'billing', 'other'];

export const MIN_DESCRIPTION_LENGTH = 10;
export const MAX_BODY_LENGTH = 2000;
export const MAX_ATTACHMENTS = 3;
export const MAX_ATTACHMENT_BYTES = 10 * 1024 * 1024;

/** A message as it is counted and stored. Forms send line breaks as CRLF, and PostgreSQL takes no NUL. */
export const cleanBody = text =>
  text.replace(/\r\n?/g, '\n').replaceAll('\0', '').trim();

export const bodyLength = text => [...cleanBody(text)].length;

/** 'too_short', 'too_long' or null. A ticket needs a description, and a reply may be just files. */
export function bodyFault(text, { opensTicket, attachmentCount }) {
  const length = bodyLength(text);
  if (length > MAX_BODY_LENGTH) {
    return 'too_long';
  }
  const enough = opensTicket
    ? length >= MIN_DESCRIPTION_LENGTH
    : length + attachmentCount > 0;
  return enough ? null : 'too_short';
}

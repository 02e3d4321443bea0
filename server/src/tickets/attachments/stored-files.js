import { Refusal } from '../../refusal.js';

const SLICE_BYTES = 512 * 1024;

/** An attachment's bytes, a slice at a time, with no connection held in between. */
export async function* readSlices(db, { attachmentId, sizeBytes }) {
  for (let offset = 0; offset < sizeBytes; offset += SLICE_BYTES) {
    const { slice } = await db.row(
      'SELECT substring(bytes FROM $2 FOR $3) AS slice FROM attachments WHERE attachment_id = $1',
      [attachmentId, offset + 1, SLICE_BYTES],
    );
    yield slice;
  }
}

export async function ownAttachment(db, { linkId }, attachmentId) {
  const attachment = await db.row(
    `SELECT attachment_id AS "attachmentId", file_name AS "fileName", mime_type AS "mimeType",
       length(bytes) AS "sizeBytes", thumbnail
     FROM attachments JOIN tickets USING (ticket_id)
     WHERE attachment_id = $1 AND link_id = $2 AND bytes IS NOT NULL`,
    [attachmentId, linkId],
  );
  if (!attachment) {
    throw new Refusal('not_found');
  }
  return attachment;
}

export const insertAttachment = (tx, { ticketId, messageId }, position, file) =>
  tx.row(
    `INSERT INTO attachments
       (ticket_id, message_id, position, file_name, source_path, mime_type, bytes, thumbnail)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8) RETURNING attachment_id AS "attachmentId"`,
    [
      ticketId,
      messageId,
      position,
      file.fileName,
      file.sourcePath,
      file.mimeType,
      file.bytes,
      file.thumbnail,
    ],
  );

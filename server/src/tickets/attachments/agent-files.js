import { unescape } from 'node:querystring';
import { retryLater } from '../../jobs/retry-later.js';
import { UnusableAnswer } from '../../provider/answer.js';
import { getAgentFile } from '../../provider/calls/tickets.js';
import { prepareFile } from './prepare-file.js';

// An error page may pass. After this long, it is taken to be all there is.
const ERROR_PAGE_PATIENCE_MS = 7 * 24 * 3_600_000;

/** The call input for a `path` under apiBase, or null for one that could lead anywhere else. */
export function readFilePath(path) {
  const [, pathname, query] = /^\/?([^?]*)\??(.*)$/s.exec(path);
  const segments = pathname.split('/').map(segment => unescape(segment));
  const leaves = segments.some(segment => /^\.{0,2}(;|$)|[/\\]/.test(segment));
  return leaves || /[\p{Cc}\p{Cs}]/u.test(path)
    ? null
    : { params: { path: segments }, query };
}

function mayPass({ code, cause }, waitedMs) {
  if (cause instanceof UnusableAnswer) {
    return waitedMs < ERROR_PAGE_PATIENCE_MS;
  }
  return code === 'provider_unavailable' && !(cause instanceof RangeError);
}

export const fetchAgentFile = {
  name: 'fetch-agent-file',
  concurrency: 8,

  async run(context, { attachmentId }) {
    const { db, directory } = context;
    const wanted = await db.row(
      `SELECT file_name AS "fileName", source_path AS path, sent_at AS "sentAt",
         provider_id AS "providerId"
       FROM attachments JOIN ticket_messages USING (ticket_id, message_id)
       JOIN tickets USING (ticket_id) JOIN contract_links USING (link_id)
       WHERE attachment_id = $1 AND source_path IS NOT NULL`,
      [attachmentId],
    );
    if (!wanted) {
      return;
    }

    let file = {};
    try {
      const bytes = await directory
        .get(wanted.providerId)
        .platform.call(getAgentFile, readFilePath(wanted.path));
      file = await prepareFile(wanted.fileName, bytes);
    } catch (error) {
      if (mayPass(error, context.clock.now() - wanted.sentAt)) {
        await retryLater(
          context,
          fetchAgentFile,
          { attachmentId },
          wanted.sentAt,
        );
        return;
      }
      context.log.warn(
        {
          providerId: wanted.providerId,
          cause: error.details?.reason ?? error.code,
        },
        "agent's file unusable",
      );
    }
    await db.query(
      `UPDATE attachments SET source_path = NULL, mime_type = $2, bytes = $3, thumbnail = $4
       WHERE attachment_id = $1 AND source_path IS NOT NULL`,
      [attachmentId, file.mimeType, file.bytes, file.thumbnail],
    );
  },
};

import { outranks } from '@lampejo/domain/freshness';
import { lockLink } from '../contracts/links.js';
import { Copy } from './copy.js';

const selectEach = (name, columns) => (db, wanted) =>
  db.rows({
    name,
    text: `SELECT ${columns}, fetched_at AS "fetchedAt"
           FROM unnest($1::text[], $2::bigint[]) WITH ORDINALITY wanted (resource, link_id, place)
           LEFT JOIN stored_copies USING (link_id, resource) ORDER BY place`,
    values: [
      wanted.map(([resource]) => resource.name),
      wanted.map(([, link]) => link.linkId),
    ],
  });

/** The digest and date of the copy for each `[resource, link]`. Both are null where there is none. */
export const readVersions = selectEach('read-versions', 'digest');

const readRows = selectEach('read-copies', 'body::text, digest, fingerprint');

/** The copy for each `[resource, link]`, or null. */
export const readCopies = async (db, wanted) =>
  (await readRows(db, wanted)).map(
    ({ body, digest, fingerprint, fetchedAt }) =>
      body &&
      new Copy(
        { json: Buffer.from(body), digest, fingerprint },
        fetchedAt,
        true,
      ),
  );

/** Redates each unchanged `[resource, link, copy]`. One that is being written is skipped, so batches never deadlock. */
export async function touchCopies(db, touches) {
  const rows = touches.map(([{ name }, { linkId }, { body, fetchedAt }]) => ({
    resource: name,
    link_id: linkId,
    digest: body.digest,
    fingerprint: body.fingerprint,
    fetched_at: fetchedAt,
  }));
  await db.query(
    `WITH touched AS (
       SELECT given.* FROM json_populate_recordset(NULL::stored_copies, $1) given
       JOIN stored_copies USING (link_id, resource, digest)
       FOR UPDATE OF stored_copies SKIP LOCKED)
     UPDATE stored_copies SET fingerprint = touched.fingerprint, fetched_at = touched.fetched_at
     FROM touched
     WHERE stored_copies.link_id = touched.link_id AND stored_copies.resource = touched.resource`,
    [JSON.stringify(rows)],
  );
  return rows;
}

/** Stores a live copy unless a newer one is there already, and returns the newer of the two. */
export const saveCopy = (context, resource, link, copy) =>
  context.db.transaction(async tx => {
    // So that each change is noticed exactly once.
    await lockLink(tx, link);
    const [before] = await readCopies(tx, [[resource, link]]);
    if (before && outranks(before, copy)) {
      return new Copy(before.body, before.fetchedAt, false);
    }
    const { json, digest, fingerprint } = copy.body;
    await tx.query(
      `INSERT INTO stored_copies (link_id, resource, body, digest, fingerprint, fetched_at)
       VALUES ($1, $2, $3, $4, $5, $6)
       ON CONFLICT (link_id, resource)
       DO UPDATE SET body = $3, digest = $4, fingerprint = $5, fetched_at = $6`,
      [
        link.linkId,
        resource.name,
        String(json),
        digest,
        fingerprint,
        copy.fetchedAt,
      ],
    );
    // A first copy is not news.
    if (before) {
      await resource.onChange?.(context, tx, link, before.value, copy.value);
    }
    return copy;
  });

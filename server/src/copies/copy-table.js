import { outranks } from '@lampejo/domain/freshness';
import { lockLink } from '../contracts/links.js';

const THIS_COPY = 'link_id = $1 AND resource = $2';

export const readCopy = (db, { name }, { linkId }) =>
  db.row(
    `SELECT body AS value, fetched_at AS "fetchedAt" FROM stored_copies WHERE ${THIS_COPY}`,
    [linkId, name],
  );

/** The digest and date of the copy for each `[resource, link]`. Both are null where there is none. */
export const readVersions = (db, wanted) =>
  db.rows({
    name: 'read-versions',
    text: `SELECT digest, fetched_at AS "fetchedAt"
           FROM unnest($1::text[], $2::bigint[]) WITH ORDINALITY wanted (resource, link_id, place)
           LEFT JOIN stored_copies USING (link_id, resource) ORDER BY place`,
    values: [
      wanted.map(([{ name }]) => name),
      wanted.map(([, { linkId }]) => linkId),
    ],
  });

export const touchCopy = (db, { name }, { linkId }, { digest, fetchedAt }) =>
  db.query(
    `UPDATE stored_copies SET fetched_at = $4
     WHERE ${THIS_COPY} AND digest = $3`,
    [linkId, name, digest, fetchedAt],
  );

/** Stores an answer unless a newer one is there already, and returns the newer of the two. */
export const saveCopy = (
  context,
  resource,
  link,
  { value, digest, fetchedAt },
) =>
  context.db.transaction(async tx => {
    // So that each change is noticed exactly once.
    await lockLink(tx, link);
    const before = await readCopy(tx, resource, link);
    if (before && outranks(before, { fetchedAt })) {
      return before;
    }
    await tx.query(
      `INSERT INTO stored_copies (link_id, resource, body, digest, fetched_at)
       VALUES ($1, $2, $3, $4, $5)
       ON CONFLICT (link_id, resource) DO UPDATE SET body = $3, digest = $4, fetched_at = $5`,
      [link.linkId, resource.name, JSON.stringify(value), digest, fetchedAt],
    );
    await resource.onChange?.(context, tx, link, before?.value, value);
    return { value, fetchedAt };
  });

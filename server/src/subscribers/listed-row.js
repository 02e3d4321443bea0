import {
  documentCharacters,
  hashDocument,
  possibleDocuments,
  readDocument,
} from '@lampejo/domain/documents';
import { subscriber } from '../provider/calls/subscribers.js';
import { id } from '../schema.js';
import { ajv, firstFault } from '../validation.js';

// Fewer characters than this match an id by chance, and identify nobody.
const TELLING_LENGTH = 6;

/** A provider's row as the `documents` it may stand for, or as a `fault`. With no contracts it needs none. */
export function readListedRow(row) {
  const fault = firstFault(subscriber, row, 'the row');
  if (fault || row.contractIds.length === 0) {
    return { fault, documents: [] };
  }
  const documents = possibleDocuments(String(row.document));
  return {
    documents,
    fault: documents.length > 0 ? null : 'document is not a CPF or CNPJ',
  };
}

/** What the index holds for a row. It travels as JSON, so the hashes are in PostgreSQL's text form. */
export function toIndexEntry(
  secrets,
  { subscriberId, contractIds },
  documents,
) {
  const [docHash, otherDocHash] = documents.map(
    number =>
      `\\x${secrets.saltDocument(hashDocument(number)).toString('hex')}`,
  );
  return {
    subscriberId,
    docHash,
    otherDocHash,
    contractIds: [...new Set(contractIds)],
  };
}

export const hasReadableId = row => ajv.validate(id, row?.subscriberId);

/** Some platforms make their ids out of the document. */
export function revealsDocument(anId, { document }) {
  const own = documentCharacters(JSON.stringify(document ?? '')).replace(
    /^0+/,
    '',
  );
  return (
    [anId, anId.replace(/\D/g, '')].some(readDocument) ||
    (own.length >= TELLING_LENGTH && documentCharacters(anId).includes(own))
  );
}

/** How a report refers to a row: by its id where that is safe, and by its place in the list. */
export const nameRow = (row, position) =>
  hasReadableId(row) && !revealsDocument(row.subscriberId, row)
    ? `subscriber ${row.subscriberId} (row ${position})`
    : `row ${position}`;

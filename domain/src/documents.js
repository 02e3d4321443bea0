import { isValidCnpj } from '@brazilian-utils/brazilian-utils/is-valid-cnpj';
import { isValidCpf } from '@brazilian-utils/brazilian-utils/is-valid-cpf';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

export const DOCUMENT_LENGTH = { cpf: 11, cnpj: 14 };

// A CNPJ may itself begin with these letters, so they count as a label only
// when a whole document follows them.
const LABELLED =
  /^(?:CPF|CNPJ|CPF(?:OU)?CNPJ)(?:MF)?(?:NO?)?(\d{11}|[A-Z\d]{12}\d\d)$/;

export const documentKind = characters =>
  /^\d{0,11}$/.test(characters) ? 'cpf' : 'cnpj';

function checksOut(characters) {
  const kind = documentKind(characters);
  return (
    characters.length === DOCUMENT_LENGTH[kind] &&
    (kind === 'cpf'
      ? isValidCpf(characters)
      : isValidCnpj(characters, { version: 2 }))
  );
}

/** The letters and digits of a typed or pasted document, complete or not. */
export function documentCharacters(text) {
  const characters = text.replace(/[^a-z\d]/gi, '').toUpperCase();
  const labelled = LABELLED.exec(characters)?.[1];
  const isLabel = labelled && (checksOut(labelled) || !checksOut(characters));
  return isLabel ? labelled : characters;
}

/** `{kind, number}` for a CPF or CNPJ with the right check digits, else null. */
export function readDocument(text) {
  const number = documentCharacters(text);
  return checksOut(number) ? { kind: documentKind(number), number } : null;
}

/**
 * Every document that a provider's record may stand for. Their systems drop
 * leading zeros, and a CPF that starts with 00 is also a valid padded CNPJ.
 */
export function possibleDocuments(text) {
  const characters = documentCharacters(text);
  return Object.values(DOCUMENT_LENGTH)
    .filter(length => characters.length <= length)
    .map(length => characters.padStart(length, '0'))
    .filter(checksOut);
}

/** What the phone sends in place of the number, and just as sensitive. */
export const hashDocument = number =>
  bytesToHex(sha256(utf8ToBytes(`lampejo:v1:${number}`)));

const HIDDEN_PART = { cpf: '•••.•••.•', cnpj: '••.•••.•••/••' };

export const maskDocument = ({ kind, lastFour }) =>
  `${kind.toUpperCase()} ${HIDDEN_PART[kind]}${lastFour.slice(0, 2)}-${lastFour.slice(2)}`;

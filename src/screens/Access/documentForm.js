import {
  DOCUMENT_LENGTH,
  documentCharacters,
  documentKind,
  readDocument,
} from '@lampejo/domain/documents';
import { t } from 'i18next';
import { formatWithMask } from 'react-native-mask-input';
import { object, string } from 'yup';

const PATTERNS = { cpf: '___.___.___-__', cnpj: '__.___.___/____-__' };

// The mask grows past its pattern: cutting an extra digit to fit could name someone else.
function maskFor(characters) {
  const kind = documentKind(characters);
  const extra = '_'.repeat(
    Math.max(0, characters.length - DOCUMENT_LENGTH[kind]),
  );
  return [...(PATTERNS[kind] + extra)].map(place =>
    place === '_' ? /[A-Z\d]/ : place,
  );
}

export const formatDocument = text =>
  formatWithMask({ text: documentCharacters(text), mask: maskFor }).masked;

function faultIn(text) {
  const { length } = documentCharacters(text);
  const kind = documentKind(documentCharacters(text));
  if (length === 0) {
    return t('access.identify.empty');
  }
  if (length !== DOCUMENT_LENGTH[kind]) {
    return t(
      length < DOCUMENT_LENGTH[kind]
        ? 'access.identify.short'
        : 'access.identify.long',
    );
  }
  return t('access.identify.invalid', { kind: kind.toUpperCase() });
}

export const documentSchema = object({
  document: string().test(
    'document',
    ({ value }) => faultIn(value),
    text => Boolean(readDocument(text)),
  ),
});

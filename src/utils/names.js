import { t } from 'i18next';

export const capitalized = text => text.charAt(0).toUpperCase() + text.slice(1);

const wordsOf = name =>
  name
    .trim()
    .split(/\s+/)
    .filter(word => !/^(d[aeo]s?|e)$/i.test(word));

/** Providers often keep names in capitals. */
export const firstName = name =>
  capitalized((wordsOf(name)[0] ?? '').toLowerCase());

export const initialsOf = name =>
  wordsOf(name)
    .slice(0, 2)
    .map(word => [...word][0])
    .join('')
    .toUpperCase();

/** What tells a contract from the holder's others. */
export const placeOf = link =>
  link.address || t('common.contractNumber', { contractId: link.contractId });

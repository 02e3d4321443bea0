import { t } from 'i18next';

export const capitalized = text => text.charAt(0).toUpperCase() + text.slice(1);

/** In lower case and without accents. */
export const plainText = text =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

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

/** The provider and the place, for a phone with several contracts. Undefined with just one. */
export const contractName = (link, links) =>
  links.length > 1
    ? t('common.contractOf', {
        provider: link.provider.name,
        place: placeOf(link),
      })
    : undefined;

/** Who a notice is from. */
export const senderName = (link, links) =>
  contractName(link, links) ?? link.provider.name;

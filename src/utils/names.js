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

// About as much of an address as a narrow screen shows.
const VISIBLE_CHARACTERS = 24;
const visiblePlace = ({ providerId, address }) =>
  providerId + address?.slice(0, VISIBLE_CHARACTERS);

/** What tells a contract from the others at its provider: its address, or its number where that will not do. */
export function placeOf(link, links) {
  const { address, contractId } = link;
  const alike = links.filter(
    other => visiblePlace(other) === visiblePlace(link),
  );
  if (address && alike.length < 2) {
    return address;
  }
  return t(address ? 'common.numberedPlace' : 'common.contractNumber', {
    contractId,
    address,
  });
}

/** The provider and the place, for a phone with several contracts. Undefined with just one. */
export const contractName = (link, links) =>
  links.length > 1
    ? t('common.contractOf', {
        provider: link.provider.name,
        place: placeOf(link, links),
      })
    : undefined;

/** Who a notice is from. */
export const senderName = (link, links) =>
  contractName(link, links) ?? link.provider.name;

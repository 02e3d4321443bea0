import { t } from 'i18next';

/** The phone knows a document only by its last four characters. The server has the last word. */
export const hasSameHolder = ({ document: one }, { document: other }) =>
  one.kind === other.kind && one.lastFour === other.lastFour;

/** "Serra Azul Fibra e Vale Net" */
export function providersOf(links) {
  const names = [...new Set(links.map(link => link.provider.name))];
  const last = names.pop();
  return names.length > 0
    ? t('common.and', { others: names.join(', '), last })
    : last;
}

import { listDeclarations } from '../provider/calls/declarations.js';
import { readList } from '../provider/pages.js';

export const declarationsCopy = {
  name: 'declarations',
  find: ({ declarations }, wanted) =>
    declarations.find(({ declarationId }) => declarationId === wanted),

  async fetch({ directory }, link) {
    const { rows, incomplete } = await readList(
      directory.get(link.providerId).platform,
      listDeclarations,
      link,
    );
    const declarations = rows
      .map(({ declarationId, periodStart, periodEnd, issuedAt }) => ({
        declarationId,
        contractId: link.contractId,
        periodStart,
        periodEnd,
        issuedAt,
        pdfUrl: `/declarations/${encodeURIComponent(declarationId)}/pdf`,
      }))
      .sort((a, b) => Date.parse(b.periodStart) - Date.parse(a.periodStart));
    return { value: { declarations, incomplete } };
  },
};

import { day, id, instant, record } from '../../schema.js';
import { listCall } from '../pages.js';

export const listDeclarations = listCall({
  summary: "A contract's declarations of service unavailability",
  path: '/contracts/{contractId}/declarations',
  list: 'declarations',
  row: record({
    declarationId: id,
    periodStart: instant,
    periodEnd: instant,
    issuedAt: day,
  }),
});

export const getDeclarationPdf = {
  summary: 'A declaration as a PDF',
  method: 'GET',
  path: '/contracts/{contractId}/declarations/{declarationId}/pdf',
  answer: 'pdf',
  refusals: { 404: 'not_found' },
};

import { ownItem } from '../copies/own-item.js';
import { sendFile } from '../http/send-file.js';
import {
  getDeclarationPdf,
  listDeclarations,
} from '../provider/calls/declarations.js';
import { flag, id, instant, listOf, pdfFile, record, text } from '../schema.js';
import { declarationsCopy } from './declaration-list.js';

const declarationList = record({
  declarations: listOf(
    record({
      ...listDeclarations.row.properties,
      contractId: id,
      pdfUrl: text,
    }),
  ),
  fetchedAt: instant,
  stale: flag,
  incomplete: flag,
});

async function routes(app, { context }) {
  app.get(
    '/declarations',
    {
      schema: {
        summary: 'Declarations of service unavailability, newest first',
        refusals: ['provider_unavailable'],
        response: { 200: declarationList },
      },
    },
    async ({ session }) => {
      const { value, fetchedAt, stale } = await context.copies.read(
        declarationsCopy,
        session,
      );
      return { ...value, fetchedAt, stale };
    },
  );

  app.get(
    '/declarations/:declarationId/pdf',
    {
      schema: {
        summary: 'A declaration as a PDF',
        refusals: ['not_found', 'provider_unavailable'],
        params: record({ declarationId: id }),
        response: { 200: pdfFile },
      },
    },
    async ({ session, params: { declarationId } }, reply) => {
      const { issuedAt } = await ownItem(
        context,
        declarationsCopy,
        session,
        declarationId,
      );
      const bytes = await context.directory
        .get(session.providerId)
        .platform.call(getDeclarationPdf, {
          params: { ...session, declarationId },
        });
      return sendFile(reply, {
        fileName: `declaracao-${issuedAt}.pdf`,
        mimeType: 'application/pdf',
        bytes,
      });
    },
  );
}

export const declarations = { routes };

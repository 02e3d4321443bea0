import { billingDay } from '@lampejo/domain/dates';
import { ownItem } from '../copies/own-item.js';
import { sendFile } from '../http/send-file.js';
import {
  getSlip,
  invoiceEssentials,
  invoiceExtras,
  pixCharge,
} from '../provider/calls/invoices.js';
import { flag, id, instant, listOf, pdfFile, record, text } from '../schema.js';
import { invoicesCopy } from './invoice-list.js';
import { issuePix } from './issue-pix.js';
import { listAnswer } from './list-answer.js';

const invoiceList = record({
  invoices: listOf(
    record({
      ...invoiceEssentials,
      ...invoiceExtras,
      contractId: id,
      pdfUrl: text,
    }),
  ),
  fetchedAt: instant,
  stale: flag,
  incomplete: flag,
});
const params = record({ invoiceId: id });

export async function routes(app, { context }) {
  app.get(
    '/invoices',
    {
      schema: {
        summary: "The contract's invoices",
        refusals: ['provider_unavailable'],
        response: { 200: invoiceList },
      },
    },
    async ({ session }, reply) => {
      const copy = await context.copies.read(invoicesCopy, session);
      reply.type('application/json; charset=utf-8');
      return listAnswer(copy, billingDay(context.clock.now()));
    },
  );

  app.post(
    '/invoices/:invoiceId/pix',
    {
      schema: {
        summary: 'A PIX code that pays the invoice now',
        refusals: [
          'not_found',
          'not_payable',
          'pix_unavailable',
          'provider_unavailable',
        ],
        params,
        response: { 200: record({ ...pixCharge, pixCode: text }) },
      },
    },
    request => issuePix(context, request.session, request.params.invoiceId),
  );

  app.get(
    '/invoices/:invoiceId/slip',
    {
      schema: {
        summary: "The invoice's payment slip",
        refusals: ['not_found', 'provider_unavailable'],
        params,
        response: { 200: pdfFile },
      },
    },
    async ({ session, params: { invoiceId } }, reply) => {
      const { referenceMonth } = await ownItem(
        context,
        invoicesCopy,
        session,
        invoiceId,
      );
      const bytes = await context.directory
        .get(session.providerId)
        .platform.call(getSlip, { params: { ...session, invoiceId } });
      return sendFile(reply, {
        fileName: `boleto-${referenceMonth}.pdf`,
        mimeType: 'application/pdf',
        bytes,
      });
    },
  );
}

import { randomBytes } from 'node:crypto';
import { daysBetween, shiftDay } from '@lampejo/domain/dates';
import { isUnpaid } from '@lampejo/domain/invoices';
import { addHours } from 'date-fns/addHours';
import { invoicesFor, monthsAfter, newInvoice } from '../fixtures/invoices.js';
import { changeContract } from './contracts.js';
import { pageOf } from './pages.js';
import { boletoFor, dynamicPix, staticPix } from './payment-codes.js';
import { drawSlip } from './slip.js';
import { found } from './world.js';

const FINE = 0.02;
const DAILY_INTEREST = 0.01 / 30;

/** How a provider offers PIX: the code in its list, and the one it makes on request. */
const PIX_MODES = {
  listed: { inList: staticPix },
  onRequest: { onRequest: true },
  withoutAmount: {
    inList: (payeeName, invoiceId) => staticPix(payeeName, invoiceId),
  },
  corrupt: { inList: (...bill) => staticPix(...bill).slice(0, -9) },
  none: {},
};

function amountDue(world, { amountCents, dueDate }) {
  const daysLate = daysBetween(dueDate, world.today());
  return daysLate > 0
    ? Math.round(amountCents * (1 + FINE + DAILY_INTEREST * daysLate))
    : amountCents;
}

function describe(world, { pix, payeeName }, invoice) {
  if (!isUnpaid(invoice)) {
    return invoice;
  }
  const amountDueCents = amountDue(world, invoice);
  return {
    amountDueCents,
    pixCode: PIX_MODES[pix].inList?.(
      payeeName,
      invoice.invoiceId,
      amountDueCents,
    ),
    boletoLine: boletoFor(invoice).line,
    ...invoice,
  };
}

/** The invoice named, or else the contract's oldest unpaid one. */
const invoiceOf = (world, ids) =>
  found(
    world
      .contract(ids)
      .invoices.find(invoice =>
        ids.invoiceId ? invoice.invoiceId === ids.invoiceId : isUnpaid(invoice),
      ),
  );

/** With `quietly`, an action sends no event, as when one is lost or late. */
async function announce(world, { quietly, ...ids }) {
  if (!quietly) {
    await world.emit(ids, 'invoices.changed', { contractId: ids.contractId });
  }
}

export const invoices = {
  seed: (contract, world) => ({
    invoices: invoicesFor(contract, world.today()),
  }),

  routes(app, world) {
    app.get('/contracts/:contractId/invoices', ({ params, query }) => {
      const page = pageOf(
        'invoices',
        world.contract(params).invoices.toReversed(),
        query,
      );
      return {
        ...page,
        invoices: page.invoices.map(invoice =>
          describe(world, world.provider(params), invoice),
        ),
      };
    });

    app.post('/contracts/:contractId/invoices/:invoiceId/pix', ({ params }) => {
      const provider = world.provider(params);
      const { pixCode } = describe(world, provider, invoiceOf(world, params));
      return PIX_MODES[provider.pix].onRequest
        ? {
            pixCode: dynamicPix(
              provider.payeeName,
              randomBytes(16).toString('hex'),
            ),
            pixExpiresAt: addHours(world.clock.now(), 24),
          }
        : { pixCode: found(pixCode) };
    });

    app.get(
      '/contracts/:contractId/invoices/:invoiceId/slip',
      ({ params }, reply) => {
        const invoice = invoiceOf(world, params);
        reply.type('application/pdf');
        return drawSlip({
          provider: world.provider(params),
          contract: world.contract(params),
          invoice,
        });
      },
    );
  },

  actions: {
    /** An invoice as the provider API lists it. */
    readInvoice: (world, ids) =>
      describe(world, world.provider(ids), invoiceOf(world, ids)),

    async payInvoice(world, ids) {
      const invoice = invoiceOf(world, ids);
      Object.assign(invoice, {
        status: 'paid',
        paidAt: world.clock.now(),
        paidCents: amountDue(world, invoice),
      });
      const contract = world.contract(ids);
      const stillLate = contract.invoices.some(
        other => isUnpaid(other) && other.dueDate < world.today(),
      );
      if (
        contract.trustUnlock &&
        contract.state !== 'cancelled' &&
        !stillLate
      ) {
        await changeContract(world, ids, {
          state: 'active',
          trustUnlock: null,
        });
      }
      await announce(world, ids);
      return invoice;
    },

    async cancelInvoice(world, ids) {
      invoiceOf(world, ids).status = 'cancelled';
      await announce(world, ids);
    },

    async repriceInvoice(world, { amountCents, ...ids }) {
      Object.assign(invoiceOf(world, ids), {
        amountCents,
        items: [{ description: 'Valor renegociado', amountCents }],
      });
      await announce(world, ids);
    },

    /** Adds `count` monthly invoices after the last one, and returns them. */
    async issueInvoices(world, { count = 1, ...ids }) {
      const contract = world.contract(ids);
      for (let issued = 0; issued < count; issued++) {
        const last = contract.invoices.at(-1);
        const dueDate = last
          ? monthsAfter(last.dueDate, 1)
          : shiftDay(world.today(), 10);
        contract.invoices.push(
          newInvoice(contract, contract.invoices.length + 1, dueDate),
        );
      }
      await announce(world, ids);
      return contract.invoices.slice(-count);
    },

    setPixMode(world, { mode, ...ids }) {
      found(PIX_MODES[mode]);
      world.provider(ids).pix = mode;
    },
  },
};

import { billingDay, billingTime, shiftDay } from '@lampejo/domain/dates';
import { pageOf } from './pages.js';
import { brazilianDate, drawPdf } from './pdf.js';
import { found } from './world.js';

const declarationEnding = (day, declarationId) => ({
  declarationId,
  periodStart: `${shiftDay(day, -1)}T08:10:00-03:00`,
  periodEnd: `${day}T16:45:00-03:00`,
  issuedAt: shiftDay(day, 1),
});

const moment = instant =>
  `${brazilianDate(billingDay(instant))} às ${billingTime(instant)}`;

const draw = (provider, contract, { declarationId, periodStart, periodEnd }) =>
  drawPdf(page => {
    page.font('Helvetica-Bold').fontSize(22).text(provider.name).moveDown(2);
    page
      .fontSize(17)
      .text('Declaração de indisponibilidade do serviço', { align: 'center' })
      .moveDown(1.5);
    page
      .font('Helvetica')
      .fontSize(15)
      .text(
        `Declaramos que o acesso à internet do contrato ${contract.contractId}, de ${contract.customerName}, ` +
          `instalado em ${contract.address}, ficou indisponível de ${moment(periodStart)} a ${moment(periodEnd)}.`,
        { align: 'justify', lineGap: 6 },
      );
    page
      .moveDown(2)
      .text(provider.payeeName)
      .fontSize(11)
      .text(`Declaração ${declarationId}. Documento de teste, sem valor.`);
  });

export const declarations = {
  seed: ({ contractId, bills }, world) => ({
    declarations: bills.paid
      ? [declarationEnding(shiftDay(world.today(), -56), `${contractId}-d1`)]
      : [],
  }),

  routes(app, world) {
    app.get('/contracts/:contractId/declarations', ({ params, query }) =>
      pageOf('declarations', world.contract(params).declarations, query),
    );

    app.get(
      '/contracts/:contractId/declarations/:declarationId/pdf',
      ({ params }, reply) => {
        const contract = world.contract(params);
        const declaration = found(
          contract.declarations.find(
            ({ declarationId }) => declarationId === params.declarationId,
          ),
        );
        reply.type('application/pdf');
        return draw(world.provider(params), contract, declaration);
      },
    );
  },

  actions: {
    issueDeclaration(world, ids) {
      const issued = world.contract(ids).declarations;
      issued.push(
        declarationEnding(
          shiftDay(world.today(), -1),
          `${ids.contractId}-d${issued.length + 1}`,
        ),
      );
    },
  },
};

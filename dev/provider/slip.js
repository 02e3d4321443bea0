import { formatCents, formatMoney } from '@lampejo/domain/money';
import { boletoFor } from './payment-codes.js';
import { brazilianDate, drawPdf } from './pdf.js';

const LEFT = 40;
const WIDTH = 515;
const SIDE = 135;
const ROW = 28;

function drawStatement(page, { provider, contract, invoice }) {
  page.font('Helvetica-Bold').fontSize(18).text(provider.name, LEFT, 44);
  page.font('Helvetica').fontSize(10).moveDown(0.5);
  page.text(`${contract.customerName} · Contrato ${contract.contractId}`);
  page.text(`Fatura de ${brazilianDate(invoice.referenceMonth)}`).moveDown();
  for (const { description, amountCents } of [
    ...invoice.items,
    { ...invoice, description: 'Total' },
  ]) {
    page
      .text(description, LEFT)
      .moveUp()
      .text(formatMoney(amountCents), { align: 'right' })
      .moveDown(0.4);
  }
  page
    .moveTo(LEFT, 240)
    .lineTo(LEFT + WIDTH, 240)
    .dash(3)
    .stroke()
    .undash();
}

function drawCell(page, [label, value], x, y, width, align) {
  page.lineWidth(0.5).rect(x, y, width, ROW).stroke();
  page
    .font('Helvetica')
    .fontSize(6.5)
    .text(label, x + 4, y + 3);
  page
    .font('Helvetica-Bold')
    .fontSize(9)
    .text(value, x + 4, y + 14, { width: width - 8, align });
}

function drawForm(page, top, line, { provider, contract, invoice }) {
  page
    .font('Helvetica-Bold')
    .fontSize(13)
    .text('Banco Exemplo | 000-0 |', LEFT, top);
  page.fontSize(11).text(line, LEFT, top + 2, { width: WIDTH, align: 'right' });
  const rows = [
    [
      ['Local de pagamento', 'Documento de teste, sem valor. Não pague.'],
      ['Vencimento', brazilianDate(invoice.dueDate)],
    ],
    [
      ['Beneficiário', provider.payeeName],
      ['Agência / Código do beneficiário', '0000 / 000000-0'],
    ],
    [
      ['Número do documento / Espécie', `${invoice.invoiceId} / DS`],
      ['Nosso número', invoice.invoiceId],
    ],
    [
      ['Instruções', 'Após o vencimento, multa de 2% e juros de 1% ao mês.'],
      ['(=) Valor do documento', formatCents(invoice.amountCents)],
    ],
    [
      ['Pagador', contract.customerName],
      ['(+) Mora / Multa', ''],
    ],
    [
      ['Endereço', contract.address],
      ['(=) Valor cobrado', ''],
    ],
  ];
  rows.forEach(([main, side], index) => {
    const y = top + 18 + index * ROW;
    drawCell(page, main, LEFT, y, WIDTH - SIDE, 'left');
    drawCell(page, side, LEFT + WIDTH - SIDE, y, SIDE, 'right');
  });
  return top + 24 + rows.length * ROW;
}

export async function drawSlip(bill) {
  // Loaded on first use: it is large, and most runs draw no slip.
  const { toBuffer } = await import('bwip-js');
  const { barCode, line } = boletoFor(bill.invoice);
  const bars = await toBuffer({
    bcid: 'interleaved2of5',
    text: barCode,
    height: 13,
  });
  return drawPdf(page => {
    drawStatement(page, bill);
    const bottom = drawForm(page, 260, line, bill);
    page
      .font('Helvetica')
      .fontSize(7)
      .text('Autenticação mecânica · Ficha de compensação', LEFT, bottom, {
        width: WIDTH,
        align: 'right',
      });
    page.image(bars, LEFT, bottom + 4, { width: 292, height: 38 });
  });
}

import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

export const brazilianDate = day => day.split('-').reverse().join('/');

/** The bytes of an A4 document that `draw` fills. */
export function drawPdf(draw) {
  const page = new PDFDocument({ size: 'A4', margin: 40 });
  draw(page);
  page.end();
  return buffer(page);
}

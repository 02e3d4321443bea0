import { randomBytes } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { drawPdf } from '../../dev/provider/pdf.js';

const ROUTER = fileURLToPath(
  new URL('../../src/assets/step-wait.svg', import.meta.url),
);

export const photo = async (name = 'roteador.jpg') => ({
  name,
  mimeType: 'image/jpeg',
  buffer: await sharp(ROUTER, { density: 900 })
    .resize(1200, 700, { fit: 'contain', background: '#F5E7C6' })
    .flatten({ background: '#F5E7C6' })
    .jpeg()
    .toBuffer(),
});

/** Noise does not compress, so this PNG really is about 2 MB. */
export const twoMegabytePhoto = async () => ({
  name: 'foto.png',
  mimeType: 'image/png',
  buffer: await sharp(randomBytes(820 * 820 * 3), {
    raw: { width: 820, height: 820, channels: 3 },
  })
    .png()
    .toBuffer(),
});

export const pdf = async (name = 'medicoes.pdf') => ({
  name,
  mimeType: 'application/pdf',
  buffer: await drawPdf(page =>
    page.fontSize(24).text('Medições de velocidade'),
  ),
});

/** A file as the stand-in's agent attaches it. */
export const fromAgent = ({ name, mimeType, buffer }) => ({
  fileName: name,
  mimeType,
  base64: buffer.toString('base64'),
});

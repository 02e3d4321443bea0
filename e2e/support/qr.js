import jsQR from 'jsqr';
import sharp from 'sharp';

/** What a camera would read from the QR code on screen. */
export async function scanQr(page) {
  const picture = await page
    .getByRole('img', { name: 'QR code PIX' })
    .screenshot();
  const { data, info } = await sharp(picture)
    .resize(900)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

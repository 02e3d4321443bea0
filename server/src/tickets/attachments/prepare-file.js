import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import sharp from 'sharp';
import { Refusal } from '../../refusal.js';
import { formatOf, refuseFile } from './file-checks.js';

const MAX_PIXELS = 64_000_000;
const MAX_SIDE = 30_000;
// A phone's usual photo. More helps no support agent.
const KEPT_PIXELS = 4096 * 3072;
const THUMBNAIL = {
  width: 640,
  height: 640,
  fit: 'inside',
  withoutEnlargement: true,
};
const ENCODING = {
  jpeg: { quality: 85, optimiseCoding: false },
  gif: { effort: 1 },
};

// No image is read twice, so a cache would only hold memory.
sharp.cache(false);

async function decodeHeic(bytes) {
  const worker = new Worker(new URL('heic-worker.js', import.meta.url), {
    workerData: bytes,
    stdout: true,
  });
  const [jpeg] = await once(worker, 'message').finally(() =>
    worker.terminate(),
  );
  return jpeg;
}

async function prepareImage(fileName, original, format) {
  const {
    autoOrient: { width, height },
    pages = 1,
  } = await sharp(original, { limitInputPixels: false }).metadata();
  const animated = pages > 1 && format !== 'heic';
  if (
    width * height * (animated ? pages : 1) > MAX_PIXELS ||
    Math.max(width, height) > MAX_SIDE
  ) {
    throw refuseFile(fileName, 'too_many_pixels');
  }
  if (format === 'heic') {
    return prepareImage(fileName, await decodeHeic(original), 'jpeg');
  }

  // Encoding afresh drops all metadata, so the orientation goes into the pixels first.
  const image = sharp(original, {
    animated,
    autoOrient: true,
    failOn: 'error',
  });
  if (width * height > KEPT_PIXELS) {
    image.resize(Math.round(Math.sqrt((KEPT_PIXELS * width) / height)));
  }
  const bytes = await image.toFormat(format, ENCODING[format]).toBuffer();
  const thumbnail = await sharp(bytes)
    .resize(THUMBNAIL)
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
  return { mimeType: `image/${format}`, bytes, thumbnail };
}

/** A file as it will be stored: `{mimeType, bytes, thumbnail}`. */
export async function prepareFile(fileName, bytes) {
  const format = await formatOf(fileName, bytes);
  if (format !== 'pdf') {
    return prepareImage(fileName, bytes, format).catch(error => {
      throw error instanceof Refusal ? error : refuseFile(fileName, 'damaged');
    });
  }
  return { mimeType: 'application/pdf', bytes, thumbnail: null };
}

import { fileTypeFromBuffer } from 'file-type';
import { Refusal } from '../../refusal.js';

const MAX_NAME_LENGTH = 200;
const STORED_AS = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpeg',
  'image/png': 'png',
  'image/apng': 'png',
  'image/webp': 'webp',
  'image/gif': 'gif',
  'image/heic': 'heic',
  'image/heif': 'heic',
};

const FAULTS = {
  empty: ['attachment_type', 'is empty'],
  unsupported: [
    'attachment_type',
    'is not a JPEG, PNG, WebP, GIF, HEIC or PDF',
  ],
  damaged: ['attachment_type', 'is damaged'],
  too_large: ['attachment_too_large', 'is over 10 MiB'],
  too_many_pixels: [
    'attachment_too_large',
    'has over 64 million pixels, or 30,000 on a side',
  ],
};

/** A refusal that names the file, with a `reason` that the app can put in its own words. */
export function refuseFile(fileName, reason) {
  const [code, fault] = FAULTS[reason];
  return new Refusal(code, {
    message: `"${fileName}" ${fault}.`,
    fileName,
    reason,
  });
}

/** The name as text to show. It is never used as a path. */
export const cleanFileName = name =>
  [
    ...name
      .toWellFormed()
      .replace(/[\p{Cc}\p{Bidi_Control}]/gu, '')
      .trim(),
  ]
    .slice(-MAX_NAME_LENGTH)
    .join('') || 'anexo';

/** Judges a file by how it starts, whatever its name and label say. */
export async function formatOf(fileName, firstBytes) {
  if (firstBytes.length === 0) {
    throw refuseFile(fileName, 'empty');
  }
  const format = STORED_AS[(await fileTypeFromBuffer(firstBytes))?.mime];
  if (!format) {
    throw refuseFile(fileName, 'unsupported');
  }
  return format;
}

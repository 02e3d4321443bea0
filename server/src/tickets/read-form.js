import { MAX_ATTACHMENT_BYTES, MAX_ATTACHMENTS } from '@lampejo/domain/tickets';
import { Refusal } from '../refusal.js';
import {
  cleanFileName,
  formatOf,
  refuseFile,
} from './attachments/file-checks.js';
import { openSpool } from './attachments/spool.js';

const SNIFFED_BYTES = 4100;
const PARSING = {
  preservePath: true,
  limits: {
    fields: 20,
    fieldSize: 16 * 1024,
    fileSize: MAX_ATTACHMENT_BYTES + 1,
  },
};

/** Refuses as soon as the file's start or its size gives it away. */
async function receiveFile(stream, { fileName, spool }) {
  const sniff = async () => formatOf(fileName, await spool.read(SNIFFED_BYTES));
  let format;
  for await (const chunk of stream.iterator({ destroyOnReturn: false })) {
    await spool.append(chunk);
    if (spool.size() > MAX_ATTACHMENT_BYTES) {
      throw refuseFile(fileName, 'too_large');
    }
    if (spool.size() >= SNIFFED_BYTES) {
      format ??= await sniff();
    }
  }
  return format ?? sniff();
}

async function receive(request, fields, files) {
  // A phone percent-encodes the name on the part, so it sends a `fileName` field ahead of each.
  let nextName;
  for await (const part of request.parts(PARSING)) {
    if (part.type === 'field' && part.fieldname === 'fileName') {
      nextName = String(part.value);
    } else if (part.type === 'field') {
      fields[part.fieldname] = part.value;
    } else if (files.length === MAX_ATTACHMENTS) {
      throw new Refusal('too_many_attachments', {
        message: `A message takes ${MAX_ATTACHMENTS} attachments at most.`,
      });
    } else {
      files.push({
        fileName: cleanFileName(nextName ?? part.filename ?? ''),
        spool: await openSpool(),
      });
      nextName = undefined;
      await receiveFile(part.file, files.at(-1));
    }
  }
}

/** Reads a multipart message, and runs `handle({fields, files})` while its files are on disk. */
export async function withForm(request, handle) {
  const fields = {};
  const files = [];
  try {
    await receive(request, fields, files).catch(error => {
      // Most clients read no answer until they have finished sending.
      request.raw.unpipe().resume();
      const ours = error instanceof Refusal || error.syscall;
      throw ours
        ? error
        : new Refusal('invalid', { fields: { body: error.message } });
    });
    return await handle({ fields, files });
  } finally {
    await Promise.all(files.map(({ spool }) => spool.close()));
  }
}

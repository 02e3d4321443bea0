import { readFile } from 'node:fs/promises';

const READ_FAULTS = {
  ENOENT: 'was not found',
  EISDIR: 'is a folder',
  ERR_ENCODING_INVALID_ENCODED_DATA: 'is not UTF-8 text. Save it as UTF-8',
};

async function readText(file) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(
      await readFile(file),
    );
  } catch (cause) {
    const fault = READ_FAULTS[cause.code] ?? `cannot be read: ${cause.message}`;
    throw new Error(`${file} ${fault}.`, { cause });
  }
}

/** The parser's words, with a line number, and without its quote of the text, which holds secrets. */
const describeSyntaxError = ({ message }, text) =>
  message
    .replace(/, (\.\.\.)?".*/s, '')
    .replace(
      /(?: in JSON)? at position (\d+).*/,
      (place, position) =>
        ` on line ${text.slice(0, position).split('\n').length}`,
    );

// A pasted value often brings a space with it.
const trimmed = (key, value) =>
  typeof value === 'string' ? value.trim() : value;

export async function readDirectoryFile(file) {
  const text = await readText(file);
  try {
    return JSON.parse(text, trimmed);
  } catch (cause) {
    throw new Error(
      `${file} is not valid JSON: ${describeSyntaxError(cause, text)}.`,
      { cause },
    );
  }
}

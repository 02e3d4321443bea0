import { Readable } from 'node:stream';
import { FormDataEncoder } from 'form-data-encoder';
import { FormData } from 'formdata-node';

/** `fields` are `[name, value]` pairs. A file is `{name, type, size, stream()}`, and is never held whole. */
function multipart(fields) {
  const form = new FormData();
  for (const [name, value] of fields) {
    form.append(
      name,
      value.stream ? { ...value, [Symbol.toStringTag]: 'File' } : value,
    );
  }
  const encoder = new FormDataEncoder(form);
  return {
    headers: {
      'content-type': encoder.contentType,
      'content-length': encoder.contentLength,
    },
    body: Readable.from(encoder.encode(), { objectMode: false }),
  };
}

function encodeBody({ json, form }) {
  if (json) {
    return {
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(json),
    };
  }
  return form ? multipart(form) : {};
}

// An id stays one path segment whatever it holds. A list of them makes a path.
const encodeParam = value =>
  Array.isArray(value)
    ? value.map(encodeURIComponent).join('/')
    : encodeURIComponent(value);

/** The undici options for one call. */
export function buildRequest(base, apiToken, call, input) {
  const path = call.path.replace(/{(\w+)}/g, (slot, name) =>
    encodeParam(input.params[name]),
  );
  const search = input.query ? `?${new URLSearchParams(input.query)}` : '';
  const { headers, body } = encodeBody(input);
  return {
    method: call.method,
    path: base.pathname.replace(/\/+$/, '') + path + search,
    headers: { authorization: `Bearer ${apiToken}`, ...headers },
    body,
  };
}

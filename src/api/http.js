import axios from 'axios';

export const TIMEOUT_MS = 15_000;
const CODE_OF_FAULT = { ETIMEDOUT: 'timeout', ERR_CANCELED: 'cancelled' };

/** Whether an error means that nobody answered, and not that the call was refused. */
export const isNoAnswer = error =>
  ['offline', 'timeout', 'provider_unavailable', 'internal'].includes(
    error?.code,
  );

function parseJson(data) {
  try {
    // The error to a download arrives as bytes. Only its ASCII code is used.
    return JSON.parse(
      typeof data === 'string'
        ? data
        : String.fromCharCode(...new Uint8Array(data)),
    );
  } catch {
    return undefined;
  }
}

function outcomeOf({ status, data, config }) {
  const succeeded = status >= 200 && status < 300;
  if (succeeded && (config.responseType !== 'text' || !data)) {
    return { data: data || null };
  }
  const body = parseJson(data);
  // A proxy's page is a failure, whatever its status.
  return succeeded && body
    ? { data: body }
    : { error: { code: 'internal', ...body, status } };
}

/**
 * Returns `send(config)`, which takes axios options and a bearer `token`, and
 * resolves to `{data}` or `{error: {code}}`. Beside the server's own codes there
 * are 'offline', 'timeout' and 'cancelled'.
 */
export function createHttp({ apiUrl, httpAdapter }) {
  const client = axios.create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: TIMEOUT_MS,
    responseType: 'text',
    transformResponse: [],
    validateStatus: null,
    transitional: { clarifyTimeoutError: true },
  });

  return ({ token, headers, ...config }) =>
    client
      .request({
        ...config,
        headers: {
          ...headers,
          ...(token && { Authorization: `Bearer ${token}` }),
        },
      })
      .then(outcomeOf, fault => ({
        error: { code: CODE_OF_FAULT[fault.code] ?? 'offline' },
      }));
}

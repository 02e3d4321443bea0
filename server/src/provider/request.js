/** The undici options for one call. Ids are escaped, so they stay one path segment. */
export function buildRequest(
  base,
  apiToken,
  call,
  { params, query, json, form },
) {
  const path = call.path.replace(/{(\w+)}/g, (slot, name) =>
    encodeURIComponent(params[name]),
  );
  const search = query ? `?${new URLSearchParams(query)}` : '';
  return {
    method: call.method,
    path: base.pathname.replace(/\/+$/, '') + path + search,
    headers: {
      authorization: `Bearer ${apiToken}`,
      ...(json && { 'content-type': 'application/json' }),
    },
    body: json ? JSON.stringify(json) : form,
  };
}

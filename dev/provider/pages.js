/** One page of a list, as the provider API answers it. */
export function pageOf(name, rows, { cursor = 0 }, size = 50) {
  const end = Number(cursor) + size;
  return {
    [name]: rows.slice(Number(cursor), end),
    nextCursor: end < rows.length ? String(end) : null,
  };
}

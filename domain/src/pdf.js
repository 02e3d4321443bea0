// Readers look for the two markers within this distance of each end.
const MARKER_WINDOW = 1024;

const holds = (bytes, marker) => String.fromCharCode(...bytes).includes(marker);

export const startsAsPdf = bytes =>
  holds(bytes.subarray(0, MARKER_WINDOW), '%PDF-');

/** Whether a Uint8Array starts and ends as a PDF does, so is no error page or cut-off file. */
export const isWholePdf = bytes =>
  startsAsPdf(bytes) && holds(bytes.subarray(-MARKER_WINDOW), '%%EOF');

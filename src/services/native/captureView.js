import { toByteArray } from 'base64-js';
import { captureRef } from 'react-native-view-shot';

/** A view as PNG bytes. The library's own file may land where the share sheet cannot read. */
export async function captureView(view) {
  const base64 = await captureRef(view, { format: 'png', result: 'base64' });
  return toByteArray(base64);
}

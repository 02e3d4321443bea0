import { build, preview } from 'vite';
import { previewConfig } from '../../dev/preview-config.js';

export default async function buildPreview() {
  await build(previewConfig({ built: true }));
}

/** Serves the built preview in front of one stack. */
export async function servePreview(stack) {
  const server = await preview({
    ...previewConfig({ stack, built: true }),
    logLevel: 'silent',
  });
  return { url: server.resolvedUrls.local[0], close: () => server.close() };
}

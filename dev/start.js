import { once } from 'node:events';
import { createServer as createSocketServer } from 'node:net';
import closeWithGrace from 'close-with-grace';
import { createServer } from 'vite';
import { provideDatabase } from './database.js';
import { previewConfig } from './preview-config.js';
import { startStack } from './stack.js';

async function freePort(setting, usual) {
  const port = Number(process.env[setting] ?? usual);
  const probe = createSocketServer().listen(port, '127.0.0.1');
  try {
    await once(probe, 'listening');
  } catch (cause) {
    throw new Error(
      `Port ${port} is not available. Stop what is using it, or set ${setting} to another.`,
      { cause },
    );
  }
  await once(probe.close(), 'close');
  return port;
}

try {
  const previewPort = await freePort('PREVIEW_PORT', 5173);
  const serverPort = await freePort('PORT', 3000);
  const providerPort = await freePort('PROVIDER_PORT', 3001);

  const database = await provideDatabase(
    process.env.DEV_DATABASE ?? 'lampejo_dev',
  );
  const stack = await startStack({
    databaseUrl: database.url,
    providerPort,
    settings: { PORT: serverPort, LOG_LEVEL: process.env.LOG_LEVEL ?? 'error' },
  });
  const preview = await createServer(
    previewConfig({ stack, port: previewPort }),
  );
  await preview.listen();

  closeWithGrace(() => preview.close().then(stack.stop));
  console.log(`Lampejo is running at http://localhost:${previewPort}`);
} catch (error) {
  console.error(error.message);
  process.exit(1);
}

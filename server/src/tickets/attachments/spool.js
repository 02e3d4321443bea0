import { createHash, randomUUID } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Parks an upload on disk, so that many at once take little memory. Close it when done. */
export async function openSpool() {
  const path = join(tmpdir(), `lampejo-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  // With no name, the file cannot outlive the process.
  await unlink(path);
  const hash = createHash('sha256');
  let size = 0;

  return {
    size: () => size,
    digest: () => hash.copy().digest('base64url'),
    close: () => file.close(),

    async append(chunk) {
      await file.appendFile(chunk);
      hash.update(chunk);
      size += chunk.length;
    },

    async read(length = size) {
      const { buffer, bytesRead } = await file.read({
        buffer: Buffer.allocUnsafe(length),
        position: 0,
      });
      return buffer.subarray(0, bytesRead);
    },
  };
}

import { beforeEach, expect, it, jest } from '@jest/globals';
import { files } from '../../src/services/native/files';
import { disk } from './support/disk';

jest.mock('@dr.pogodin/react-native-fs', () => require('./support/disk'));

const bytes = Uint8Array.of(0, 127, 255);

function keepPicked(path) {
  disk.set('/tmp/conta de março.pdf', Buffer.alloc(7));
  return files.keep({ path, uri: 'file:///tmp/conta%20de%20mar%C3%A7o.pdf' });
}

beforeEach(() => disk.clear());

it('saves in the cache, where the share sheet can read, under a well-formed URI', async () => {
  const uri = await files.save({ path: 'a/boleto #1.pdf', bytes });

  expect(uri).toBe('file:///My%20Phone/cache/lampejo/a/boleto%20%231.pdf');
  expect(await files.locate('a/boleto #1.pdf')).toBe(uri);
  expect([...disk.values()]).toEqual([Buffer.from(bytes)]);
});

it('leaves nothing of a file that did not fit', async () => {
  jest
    .spyOn(require('./support/disk'), 'writeFile')
    .mockImplementationOnce(async path => {
      disk.set(path, Buffer.alloc(1));
      throw new Error('ENOSPC');
    });

  await expect(files.save({ path: 'a/b.pdf', bytes })).rejects.toThrow(
    'ENOSPC',
  );
  expect(await files.locate('a/b.pdf')).toBeNull();
});

it('moves a picked file out of the cache, ready for a form', async () => {
  const attachment = { path: 'a/1.bin', mimeType: 'application/pdf' };

  expect(await keepPicked(attachment.path)).toBe(7);
  expect(disk.size).toBe(1);
  expect(await files.formPart(attachment)).toEqual({
    uri: 'file:///My%20Phone/documents/lampejo/a/1.bin',
    type: 'application/pdf',
    name: 'attachment',
  });
});

it('has no form part for a file that is gone', async () => {
  expect(await files.formPart({ path: 'a/1.bin' })).toBeNull();
});

it("removes a folder's saved and kept files, even twice, and no others", async () => {
  await keepPicked('a/1.bin');
  await files.save({ path: 'a/boleto.pdf', bytes });
  await files.save({ path: 'ab/boleto.pdf', bytes });

  await files.remove('a/');
  await files.remove('a/');

  expect([...disk.keys()]).toEqual(['/My Phone/cache/lampejo/ab/boleto.pdf']);
});

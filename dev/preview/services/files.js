// The Cache API plays the phone's disk, so files outlive a reload.
const openDisk = () => caches.open('files');
const ROOT = '/files/';

const write = async (path, blob) =>
  (await openDisk()).put(ROOT + path, new Response(blob));
const read = async path =>
  (await (await openDisk()).match(ROOT + path))?.blob() ?? null;

export const files = {
  async save({ path, bytes, mimeType }) {
    await write(path, new Blob([bytes], { type: mimeType }));
    return files.locate(path);
  },

  async keep({ path, uri }) {
    const blob = await (await fetch(uri)).blob();
    await write(path, blob);
    return blob.size;
  },

  async locate(path) {
    const blob = await read(path);
    return blob && URL.createObjectURL(blob);
  },

  formPart: ({ path }) => read(path),

  async remove(path) {
    const disk = await openDisk();
    const under = (await disk.keys()).filter(({ url }) =>
      new URL(url).pathname.startsWith(ROOT + path),
    );
    await Promise.all(under.map(file => disk.delete(file)));
  },
};

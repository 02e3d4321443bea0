// The Cache API plays the phone's disk, so files outlive a reload.
const openDisk = () => caches.open('files');
const ROOT = '/files/';

export const files = {
  async save({ path, bytes, mimeType }) {
    const blob = new Blob([bytes], { type: mimeType });
    await (await openDisk()).put(ROOT + path, new Response(blob));
    return URL.createObjectURL(blob);
  },

  async removeFolder(folder) {
    const disk = await openDisk();
    const inFolder = (await disk.keys()).filter(({ url }) =>
      new URL(url).pathname.startsWith(ROOT + folder),
    );
    await Promise.all(inFolder.map(file => disk.delete(file)));
  },
};

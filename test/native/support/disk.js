// Takes the place of react-native-fs, whose ES modules Jest does not transform.

/** The files on the phone: a Buffer for each path. */
export const disk = new Map();
const folders = new Set();

export const CachesDirectoryPath = '/My Phone/cache';
export const DocumentDirectoryPath = '/My Phone/documents';

const folderOf = path => path.slice(0, path.lastIndexOf('/'));
const filesAt = path =>
  [...disk.keys()].filter(
    file => file === path || file.startsWith(path.replace(/\/?$/, '/')),
  );

function demand(found, path) {
  if (!found) {
    throw new Error(`ENOENT: ${path}`);
  }
}

export const mkdir = async path => folders.add(path);
export const exists = async path => filesAt(path).length > 0;
export const stat = async path => ({ size: disk.get(path).length });

export const readDir = async folder =>
  filesAt(folder).map(path => ({ path, name: path.slice(folder.length + 1) }));

export async function writeFile(path, content, encoding) {
  demand(folders.has(folderOf(path)), path);
  disk.set(path, Buffer.from(content, encoding));
}

export async function unlink(path) {
  demand(await exists(path), path);
  filesAt(path).forEach(file => disk.delete(file));
}

export async function moveFile(from, to) {
  // Like the library, it drops the scheme and decodes nothing.
  const path = from.replace(/^file:\/\//, '');
  const content = disk.get(path);
  await unlink(path);
  await writeFile(to, content);
}

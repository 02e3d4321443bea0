import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray } from 'base64-js';

// Android's share sheet can only serve files from the internal cache.
const DOWNLOADS = `${CachesDirectoryPath}/lampejo/`;
// The system may empty the cache, and a draft's files cannot be fetched again.
const KEPT = `${DocumentDirectoryPath}/lampejo/`;

const uriOf = target =>
  `file://${target.split('/').map(encodeURIComponent).join('/')}`;

const makeFolderFor = target =>
  mkdir(target.slice(0, target.lastIndexOf('/')), {
    NSURLIsExcludedFromBackupKey: true,
  });

async function existing(path) {
  const targets = [DOWNLOADS + path, KEPT + path];
  const found = await Promise.all(targets.map(target => exists(target)));
  return targets.filter((target, index) => found[index]);
}

/** Files by a path of the app's own. A URI is never saved, since iOS moves the app at each update. */
export const files = {
  /** Writes `bytes` at `path`, and resolves to the file's URI. */
  async save({ path, bytes }) {
    await makeFolderFor(DOWNLOADS + path);
    try {
      await writeFile(DOWNLOADS + path, fromByteArray(bytes), 'base64');
    } catch (error) {
      // A full disk leaves part of the file, which `locate` would take for all of it.
      await files.remove(path);
      throw error;
    }
    return uriOf(DOWNLOADS + path);
  },

  /** Moves a picker's temporary file to `path`, and resolves to its size. */
  async keep({ path, uri }) {
    await makeFolderFor(KEPT + path);
    await moveFile(decodeURIComponent(uri), KEPT + path);
    return Number((await stat(KEPT + path)).size);
  },

  /** The URI of the file at `path`, or null. */
  async locate(path) {
    const [target] = await existing(path);
    return target ? uriOf(target) : null;
  },

  /** What FormData takes for the file, or null if it is gone. */
  async formPart({ path, mimeType }) {
    const uri = await files.locate(path);
    return uri && { uri, type: mimeType, name: 'attachment' };
  },

  /** Removes a file or a whole folder, if it is there. */
  async remove(path) {
    await Promise.all((await existing(path)).map(target => unlink(target)));
  },
};

import {
  CachesDirectoryPath,
  exists,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray } from 'base64-js';

// Android's share sheet can only serve files from the internal cache.
const CACHE = `${CachesDirectoryPath}/lampejo/`;

export const files = {
  /** Writes `bytes` at `path`, and returns the file's URI. */
  async save({ path, bytes }) {
    const target = CACHE + path;
    await mkdir(target.slice(0, target.lastIndexOf('/')));
    await writeFile(target, fromByteArray(bytes), 'base64');
    return `file://${target}`;
  },

  async removeFolder(folder) {
    if (await exists(CACHE + folder)) {
      await unlink(CACHE + folder);
    }
  },
};

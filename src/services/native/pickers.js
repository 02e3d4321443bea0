import {
  CachesDirectoryPath,
  readDir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';

const LONGEST_SIDE = 2560;
const GALLERY_COPY_PREFIX = 'rn_image_picker_lib_temp_';

// On Android the library leaves a second, full-size copy of each photo in the cache.
async function removeGalleryCopiesExcept(assets) {
  const strays = (await readDir(CachesDirectoryPath)).filter(
    ({ name }) =>
      name.startsWith(GALLERY_COPY_PREFIX) &&
      !assets.some(({ uri }) => uri.endsWith(name)),
  );
  await Promise.all(strays.map(({ path }) => unlink(path)));
}

// Android gives a content:// address whose permission ends with the app.
async function localCopyOf(uri) {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Error(copy.copyError);
  }
  return copy.localUri;
}

/**
 * The system's pickers, which need no permission. Each resolves to a list of
 * `{name, mimeType, sizeBytes, obtainUri()}`, empty on cancel. Type and size may be unknown.
 */
export const pickers = {
  async gallery(selectionLimit) {
    const { assets = [], errorCode } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit,
      // These make the library encode afresh, so that a photo leaves the phone smaller and never as HEIC.
      quality: 0.8,
      maxWidth: LONGEST_SIDE,
      maxHeight: LONGEST_SIDE,
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) {
      throw new Error(`The gallery failed: ${errorCode}`);
    }
    if (Platform.OS === 'android') {
      // What cannot be removed now goes after the next pick.
      await removeGalleryCopiesExcept(assets).catch(() => {});
    }
    return assets.map(({ uri, fileName, type, fileSize }) => ({
      // On iOS the name is a random id.
      name:
        (Platform.OS === 'android' && fileName) || t('support.files.unnamed'),
      mimeType: type,
      sizeBytes: fileSize,
      obtainUri: async () => uri,
    }));
  },

  async documents() {
    const picked = await pick({
      type: [types.pdf, types.images],
      allowMultiSelection: true,
    }).catch(error =>
      error.code === errorCodes.OPERATION_CANCELED ? [] : Promise.reject(error),
    );
    return picked.map(({ uri, name, type, size }) => ({
      name: name ?? t('support.files.unnamed'),
      mimeType: type,
      sizeBytes: size,
      obtainUri: () => localCopyOf(uri),
    }));
  },
};

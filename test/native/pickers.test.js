import { describe, expect, it, jest } from '@jest/globals';
import { startPhone } from './support/phone';

jest.mock('@dr.pogodin/react-native-fs', () => require('./support/disk'));

function start(os, { gallery, ...documentPicker }) {
  startPhone({
    os,
    modules: {
      ImagePicker: { launchImageLibrary: (options, answer) => answer(gallery) },
      RNDocumentPicker: documentPicker,
    },
  });
  require('../../src/i18n');
  return require('../../src/services/native/pickers').pickers;
}

describe('the gallery', () => {
  const COPY = '/My Phone/cache/rn_image_picker_lib_temp_';
  const photo = {
    uri: encodeURI(`file://${COPY}resized.jpg`),
    fileName: 'IMG_1.jpg',
    type: 'image/jpeg',
    fileSize: 900,
  };

  it.each([
    ['android', 'IMG_1.jpg'],
    ['ios', 'anexo'],
  ])('describes a photo on %s as %s', async (os, name) => {
    const [file] = await start(os, { gallery: { assets: [photo] } }).gallery(3);

    expect(file).toMatchObject({
      name,
      mimeType: 'image/jpeg',
      sizeBytes: 900,
    });
    expect(await file.obtainUri()).toBe(photo.uri);
  });

  it('removes the full-size copy that Android leaves, and nothing else', async () => {
    const pickers = start('android', { gallery: { assets: [photo] } });
    const { disk } = require('./support/disk');
    const wanted = [`${COPY}resized.jpg`, '/My Phone/cache/boleto.pdf'];
    [...wanted, `${COPY}original.jpg`].forEach(path => disk.set(path));

    await pickers.gallery(3);

    expect([...disk.keys()]).toEqual(wanted);
  });

  it('gives nothing on cancel', async () => {
    const pickers = start('android', { gallery: { didCancel: true } });

    expect(await pickers.gallery(3)).toEqual([]);
  });

  it('rejects on the failure that the library resolves with', async () => {
    const pickers = start('ios', { gallery: { errorCode: 'others' } });

    await expect(pickers.gallery(3)).rejects.toThrow('others');
  });
});

describe('the document picker', () => {
  const failingWith = code =>
    start('android', { pick: () => Promise.reject({ code }) });

  async function pickUnknownFile(copy) {
    const unknown = { name: null, type: null, nativeType: null, size: null };
    const [file] = await start('android', {
      pick: async () => [{ ...unknown, uri: 'content://drive/1' }],
      keepLocalCopy: async () => [copy],
    }).documents();
    return file;
  }

  it('names a file of which nothing is known, and hands over a local copy', async () => {
    const localUri = 'file:///cache/1/picked';
    const file = await pickUnknownFile({ status: 'success', localUri });

    expect(file).toMatchObject({
      name: 'anexo',
      mimeType: null,
      sizeBytes: null,
    });
    expect(await file.obtainUri()).toBe(localUri);
  });

  it('rejects when the copy fails', async () => {
    const file = await pickUnknownFile({
      status: 'error',
      copyError: 'No data',
    });

    await expect(file.obtainUri()).rejects.toThrow('No data');
  });

  it('gives nothing on cancel', async () => {
    expect(await failingWith('OPERATION_CANCELED').documents()).toEqual([]);
  });

  it('rejects on any other failure', async () => {
    const code = 'UNABLE_TO_OPEN_FILE_TYPE';

    await expect(failingWith(code).documents()).rejects.toEqual({ code });
  });
});

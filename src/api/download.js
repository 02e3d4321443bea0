import { startsAsPdf } from '@lampejo/domain/pdf';
import { contractFolder } from '../store/contractKey';
import { selectLink } from '../store/links';
import { isNoAnswer } from './http';
import { transfer } from './transfer';

export const PDF = 'application/pdf';

const fileAt = (uri, { path, mimeType }) => ({
  file: { uri, mimeType, name: path.split('/').pop() },
});

/**
 * Saves the contract's file from `url` at `path` in its folder. Resolves to
 * `{file: {uri, name, mimeType}}` or `{error}`.
 */
const download =
  ({ contract, url, path, mimeType }) =>
  async (dispatch, getState, { services }) => {
    const { data, error } = await dispatch(
      transfer({ contract, url, responseType: 'arraybuffer' }),
    );
    if (error || !selectLink(getState(), contract)) {
      return { error: error ?? { code: 'session_revoked' } };
    }
    const bytes = new Uint8Array(data);
    if (mimeType === PDF && !startsAsPdf(bytes)) {
      return { error: { code: 'provider_unavailable' } };
    }
    return services.files
      .save({ path: contractFolder(contract) + path, bytes, mimeType })
      .then(
        uri => fileAt(uri, { path, mimeType }),
        () => ({ error: { code: 'storage' } }),
      );
  };

const savedFile =
  source =>
  async (dispatch, getState, { services }) => {
    const uri = await services.files
      .locate(contractFolder(source.contract) + source.path)
      .catch(() => null);
    return uri && fileAt(uri, source);
  };

/** As `download`, for a file that never changes: a copy already on the phone will do. */
export const obtainFile = source => async dispatch =>
  (await dispatch(savedFile(source))) ?? dispatch(download(source));

/** As `download`, but the last copy will do when no new one can be reached. */
export const downloadOrSaved = source => async dispatch => {
  const outcome = await dispatch(download(source));
  return (
    (isNoAnswer(outcome.error) && (await dispatch(savedFile(source)))) ||
    outcome
  );
};

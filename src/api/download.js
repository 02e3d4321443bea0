import { isWholePdf } from '@lampejo/domain/pdf';
import { contractFolder } from '../store/contractKey';
import { selectLink } from '../store/links';
import { request } from './request';

export const PDF = 'application/pdf';

/**
 * Saves one of the contract's files at `path` in its folder. Resolves to
 * `{file: {uri, name, mimeType}}` or `{error}`.
 */
export const download =
  ({ contract, path, mimeType, ...config }) =>
  async (dispatch, getState, { services }) => {
    const { data, error } = await dispatch(
      request({ contract, responseType: 'arraybuffer', ...config }),
    );
    if (error || !selectLink(getState(), contract)) {
      return { error: error ?? { code: 'session_revoked' } };
    }
    const bytes = new Uint8Array(data);
    if (mimeType === PDF && !isWholePdf(bytes)) {
      return { error: { code: 'provider_unavailable' } };
    }
    return services.files
      .save({ path: contractFolder(contract) + path, bytes, mimeType })
      .then(
        uri => ({ file: { uri, mimeType, name: path.split('/').pop() } }),
        () => ({ error: { code: 'storage' } }),
      );
  };

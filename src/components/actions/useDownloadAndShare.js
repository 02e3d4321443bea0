import { useDispatch } from 'react-redux';
import { useServices } from '../../services';
import { useContract } from '../../store/ActiveContract';
import { toastError } from '../overlays/toast';

export const toastShareFailure = () => toastError({ code: 'share' });

/** Returns a function that gets `{url, path, mimeType}` through `fetchFile` and hands it to the share sheet. */
export function useDownloadAndShare(fetchFile) {
  const dispatch = useDispatch();
  const contract = useContract();
  const { share } = useServices();

  return async source => {
    const { file, error } = await dispatch(fetchFile({ contract, ...source }));
    if (error) {
      toastError(error);
    } else {
      // Not awaited: the sheet stays up for as long as the subscriber likes.
      share.file(file).catch(toastShareFailure);
    }
  };
}

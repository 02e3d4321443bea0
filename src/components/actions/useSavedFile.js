import { useEffect, useReducer, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { obtainFile } from '../../api/download';
import { useContract } from '../../store/ActiveContract';
import { selectOffline } from '../../store/device';

/** A file that never changes, from the phone or else the server: `{file, error, refetch}`. */
export function useSavedFile({ url, path, mimeType }) {
  const dispatch = useDispatch();
  const contract = useContract();
  const [outcome, setOutcome] = useState({});
  const [attempt, refetch] = useReducer(count => count + 1, 0);
  const offline = useSelector(selectOffline);
  const needed = !outcome.file;

  useEffect(() => {
    if (needed) {
      dispatch(obtainFile({ contract, url, path, mimeType })).then(setOutcome);
    }
  }, [needed, attempt, offline, contract, url, path, mimeType, dispatch]);

  return { ...outcome, refetch };
}

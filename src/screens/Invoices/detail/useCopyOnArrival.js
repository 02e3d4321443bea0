import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch } from 'react-redux';
import { fetchNow } from '../../../api/api';
import { useContract } from '../../../store/ActiveContract';

// A notice may be days old, so a refresh gets a short head start on the copy.
const REFRESH_PATIENCE_MS = 2500;

/** Runs the ordinary copy for a notification's "Copiar PIX". */
export function useCopyOnArrival(wanted, copyPix) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const contract = useContract();
  const [refreshTried, setRefreshTried] = useState(false);

  useEffect(() => {
    if (wanted) {
      const proceed = () => setRefreshTried(true);
      const timer = setTimeout(proceed, REFRESH_PATIENCE_MS);
      dispatch(fetchNow('getInvoices', contract)).then(proceed);
      return () => clearTimeout(timer);
    }
  }, [wanted, contract, dispatch]);

  // By now a bill that turned out to be paid has taken this hook off the screen.
  const copy = useEffectEvent(() => {
    navigation.setParams({ copyPix: false });
    copyPix();
  });
  useEffect(() => {
    if (refreshTried) {
      copy();
    }
  }, [refreshTried]);
}

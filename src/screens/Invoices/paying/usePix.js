import { usablePix } from '@lampejo/domain/payment-codes';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { pixApi } from '../../../api/pix';
import { useContract } from '../../../store/ActiveContract';
import {
  pixRequestFor,
  requestPix,
  selectIssuedPix,
} from '../../../store/pixCodes';
import { selectOffline } from '../../../store/device';
import { useNow } from '../../../hooks/useNow';

/**
 * The bill's PIX: an `offer` that is good right now, or the `error` that keeps
 * one from being had. With neither, a code can still be asked for.
 */
export function usePix(invoice) {
  const contract = useContract();
  const offline = useSelector(selectOffline);
  const issued = useSelector(state =>
    selectIssuedPix(state, contract, invoice),
  );
  const request = pixApi.endpoints.issuePix.useQueryState(
    pixRequestFor(contract, invoice),
  );
  const offer = usablePix(invoice, issued, Date.now());
  useNow(() => offer?.usableUntil ?? Infinity);

  if (offer) {
    return { offer };
  }
  return { error: offline ? { code: 'offline' } : request.error };
}

/** As `usePix`, for a screen about one bill: it also asks for a missing or expired code. */
export function useReadyPix(invoice) {
  const dispatch = useDispatch();
  const contract = useContract();
  const offline = useSelector(selectOffline);
  const pix = usePix(invoice);
  const wanted = !pix.offer && !offline;

  useEffect(() => {
    if (wanted) {
      dispatch(requestPix(contract, invoice));
    }
  }, [wanted, contract, invoice, dispatch]);

  return pix;
}

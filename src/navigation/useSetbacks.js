import { t } from 'i18next';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { toastError, useAsk } from '../components';
import {
  revokingProviderChanged,
  selectCannotSave,
  selectRevokingProvider,
} from '../store/device';

/** Tells of what goes wrong outside any screen: a full phone, or a contract that the server took away. */
export function useSetbacks() {
  const dispatch = useDispatch();
  const ask = useAsk();
  const cannotSave = useSelector(selectCannotSave);
  const provider = useSelector(selectRevokingProvider);

  useEffect(() => {
    if (cannotSave) {
      toastError({ code: 'storage' });
    }
  }, [cannotSave]);

  useEffect(() => {
    if (provider) {
      ask({
        icon: 'logout',
        title: t('common.revoked.title'),
        message: t('common.revoked.message', { provider }),
      }).then(() => dispatch(revokingProviderChanged(null)));
    }
  }, [provider, ask, dispatch]);
}

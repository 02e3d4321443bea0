import { shiftDay } from '@lampejo/domain/dates';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { refresh } from '../../api/api';
import { useTrustUnlockMutation } from '../../api/contract';
import {
  Badge,
  Button,
  SignInButton,
  toast,
  toastError,
  useAsk,
  useContractName,
} from '../../components';
import { useContract, useLink } from '../../store/ActiveContract';
import { selectToday } from '../../store/device';
import { shortDay } from '../../utils/dateText';

/** Asks the provider to restore service for a few days ahead of payment. */
export function TrustUnlockButton({ onUnlocked, ...props }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const ask = useAsk();
  const contract = useContract();
  const contractName = useContractName();
  const today = useSelector(selectToday);
  const {
    expired,
    trustUnlock: { days },
  } = useLink();
  const [unlock, { isLoading }] = useTrustUnlockMutation();
  const label = t('home.unlock.action', { count: days });

  async function confirmAndUnlock() {
    const confirmed = await ask({
      icon: 'lock-open-variant-outline',
      title: `${label}?`,
      message: t('home.unlock.question', {
        date: shortDay(shiftDay(today, days)),
      }),
      content: contractName && <Badge tone="brand" label={contractName} />,
      confirmLabel: t('home.unlock.confirm'),
      cancelLabel: t('common.notNow'),
    });
    if (!confirmed) {
      return;
    }

    const { error } = await unlock(contract);
    if (!error) {
      toast({ title: t('home.unlock.done'), hint: t('home.unlock.doneHint') });
      onUnlocked?.();
      return;
    }
    // Even with no answer, the provider may have unlocked the line.
    dispatch(refresh('getContract', contract));
    if (error.code === 'unlock_unavailable') {
      ask({
        icon: 'lock-outline',
        tone: 'caution',
        title: t('home.unlock.refusedTitle'),
        message: t('home.unlock.refused'),
      });
    } else {
      toastError(error);
    }
  }

  return expired ? (
    <SignInButton {...props} />
  ) : (
    <Button
      icon="lock-open-variant-outline"
      label={label}
      busy={isLoading}
      onPress={confirmAndUnlock}
      {...props}
    />
  );
}

import { t } from 'i18next';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { isNoAnswer } from '../../../api/http';
import { saveWifi } from '../../../api/router';
import { useAsk, useContractName } from '../../../components';
import { useContract } from '../../../store/ActiveContract';
import { errorText } from '../../../utils/errorText';
import { ChangeReview } from './ChangeReview';
import { faultText, valuesOf } from './useWifiForm';

function outcomeOf(error, ssid) {
  // Saving often cuts the phone off before the answer comes, so no answer proves nothing.
  if (error && !isNoAnswer(error)) {
    return {
      callout: {
        tone: 'bad',
        icon: 'alert-circle-outline',
        text: errorText(error),
      },
    };
  }
  const [kind, look] = error
    ? ['unsure', { tone: 'caution', icon: 'wifi-alert' }]
    : ['saved', { tone: 'good', icon: 'wifi-check' }];
  return {
    mayBeApplied: Boolean(error),
    callout: {
      ...look,
      lead: t(`router.outcome.${kind}`),
      text: t(`router.outcome.${kind}Advice`, { ssid }),
    },
  };
}

/** Confirms the form's changes and sends them once. It never resends by itself. */
export function useSaveWifi(
  { changes, handleSubmit, reset, setError },
  current,
) {
  const dispatch = useDispatch();
  const ask = useAsk();
  const contract = useContract();
  const contractName = useContractName();
  const [saving, setSaving] = useState(false);
  const [outcome, setOutcome] = useState();

  const save = handleSubmit(async () => {
    const confirmed = await ask({
      icon: 'wifi-off',
      tone: 'caution',
      title: t('router.confirm.title'),
      message: t('router.confirm.message'),
      content: <ChangeReview changes={changes} contractName={contractName} />,
      confirmLabel: t('router.save'),
      cancelLabel: t('common.cancel'),
    });
    if (!confirmed) {
      return;
    }

    setOutcome(undefined);
    setSaving(true);
    const { data, error } = await dispatch(saveWifi(contract, changes));
    setSaving(false);
    setOutcome(outcomeOf(error, changes.ssid ?? current.ssid));
    Object.entries(error?.fields ?? {}).forEach(([field, fault]) =>
      setError(field, { message: faultText(fault, current) }),
    );
    if (data) {
      reset(valuesOf(data), { keepDirtyValues: false });
    }
  });

  return { save, saving, outcome };
}

import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Breakdown, Button, useAsk } from '../../components';
import { restore, startOver } from '../../store/restore';

export function UnreadableData() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const ask = useAsk();

  async function confirmStartOver() {
    const confirmed = await ask({
      icon: 'restart',
      tone: 'bad',
      title: t('common.savedData.confirmTitle'),
      message: t('common.savedData.confirmMessage'),
      confirmLabel: t('common.savedData.startOver'),
      cancelLabel: t('common.cancel'),
    });
    if (confirmed) {
      await dispatch(startOver());
    }
  }

  return (
    <Breakdown
      title={t('common.savedData.title')}
      message={t('common.savedData.message')}
    >
      <Button label={t('common.retry')} onPress={() => dispatch(restore())} />
      <Button
        variant="link"
        label={t('common.savedData.startOver')}
        onPress={confirmStartOver}
      />
    </Breakdown>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../../components';
import { useLink } from '../../../store/ActiveContract';
import { useLine } from './useLine';

/** Home's glance at the line. */
export function ConnectionCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { planName } = useLink();
  const { state, icon, tone, detail } = useLine();
  return (
    <RowCard
      icon={icon}
      tone={tone}
      title={t(`connection.states.${state}.headline`)}
      detail={
        state === 'online'
          ? [detail, planName].filter(Boolean).join(' · ')
          : detail
      }
      onPress={() => navigation.navigate('Connection')}
    />
  );
}

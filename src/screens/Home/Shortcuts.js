import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  Card,
  GroupTitle,
  IconTile,
  Tappable,
  Text,
  useSingleRun,
} from '../../components';
import { space } from '../../constants';
import { useLink } from '../../store/ActiveContract';
import { useSlip } from '../Invoices';

function Shortcut({ icon, name, onPress }) {
  const { t } = useTranslation();
  const { fontScale, width } = useWindowDimensions();
  const [press, running] = useSingleRun(onPress);
  return (
    <Tappable
      aria-busy={running}
      onPress={press}
      style={[styles.shortcut, fontScale > 1.3 && styles.wide]}
    >
      <IconTile icon={running ? 'timer-sand' : icon} size={48} />
      <Text variant={width < 390 ? 'caption' : 'small'} centered>
        {t(`home.shortcuts.${name}`)}
      </Text>
    </Tappable>
  );
}

export function Shortcuts({ bills }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { provider } = useLink();
  const downloadSlip = useSlip();

  // With no bill to pay, the list says why and has the older slips.
  const secondCopy = () =>
    bills?.next ? downloadSlip(bills.next) : navigate('Invoices');

  return (
    <>
      <GroupTitle>{t('home.shortcuts.title')}</GroupTitle>
      <Card style={styles.grid}>
        <Shortcut
          icon="wifi-alert"
          name="noInternet"
          onPress={() => navigate('Diagnosis')}
        />
        <Shortcut
          icon="speedometer"
          name="speed"
          onPress={() => navigate('SpeedTest')}
        />
        {provider.supportsNetworkConfig ? (
          <Shortcut
            icon="wifi-lock"
            name="wifi"
            onPress={() => navigate('NetworkSettings')}
          />
        ) : (
          <Shortcut
            icon="chat-plus-outline"
            name="ticket"
            onPress={() => navigate('NewTicket')}
          />
        )}
        <Shortcut
          icon="file-download-outline"
          name="slip"
          onPress={secondCopy}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 0,
    paddingHorizontal: space.hair,
    paddingVertical: space.snug,
  },
  shortcut: {
    width: '25%',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 6,
  },
  wide: { width: '50%' },
});

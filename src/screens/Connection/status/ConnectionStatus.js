import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { fetchNow } from '../../../api/api';
import {
  Button,
  Masthead,
  Page,
  RetryButton,
  Row,
  RowGroup,
  RowsSkeleton,
  TabTitle,
} from '../../../components';
import { useContract, useLink } from '../../../store/ActiveContract';
import { LineHero } from './LineHero';
import { SessionFacts } from './SessionFacts';
import { useLine } from './useLine';

export function ConnectionStatus({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const contract = useContract();
  const { provider } = useLink();
  const line = useLine();
  const refetch = () => dispatch(fetchNow('getConnection', contract));
  const tool = (name, icon, screen) => (
    <Row
      icon={icon}
      title={t(`${name}.title`)}
      detail={t(`connection.tools.${name}`)}
      onPress={() => navigation.navigate(screen)}
    />
  );

  return (
    <Page
      onRefresh={refetch}
      masthead={
        <Masthead>
          <TabTitle title={t('connection.title')} />
          <LineHero line={line} />
          {line.state === 'down' && (
            <Button
              variant="gold"
              icon="wifi-alert"
              label={t('connection.tools.diagnosis')}
              onPress={() => navigation.navigate('Diagnosis')}
            />
          )}
          {!line.live && line.state !== 'checking' && (
            <RetryButton variant="glass" compact query={{ refetch }} />
          )}
        </Masthead>
      }
    >
      {line.state === 'online' && <SessionFacts reading={line.live} />}
      {line.state === 'checking' && <RowsSkeleton count={2} />}
      <RowGroup>
        {tool('speed', 'speedometer', 'SpeedTest')}
        {provider.supportsNetworkConfig &&
          tool('router', 'router-wireless-settings', 'NetworkSettings')}
        {tool('diagnosis', 'wifi-alert', 'Diagnosis')}
      </RowGroup>
    </Page>
  );
}

import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Cables from '../../../assets/step-cables.svg';
import Restart from '../../../assets/step-restart.svg';
import Wait from '../../../assets/step-wait.svg';
import { Badge, Callout, Card, Row, RowGroup, Text } from '../../../components';
import { palette } from '../../../constants';
import { categoriesRecord } from '../../../store/pushRegistration';
import { outageText } from '../../../utils/outageText';
import { useNotificationsAllowed } from '../../../hooks/useNotificationsAllowed';

const STEPS = { cables: Cables, restart: Restart, wait: Wait };

function Explanation({ badge, title, text }) {
  return (
    <Card accessible style={styles.explanation}>
      {badge && <Badge tone="caution" label={badge} />}
      <Text variant="subheading">{title}</Text>
      <Text variant="note" color={palette.quiet}>
        {text}
      </Text>
    </Card>
  );
}

function RouterSteps() {
  return (
    <RowGroup>
      {Object.entries(STEPS).map(([step, Picture]) => (
        <Row
          key={step}
          accessible
          leading={
            <View aria-hidden>
              <Picture width={64} height={64} />
            </View>
          }
          title={t(`diagnosis.steps.${step}.title`)}
          detail={t(`diagnosis.steps.${step}.text`)}
        />
      ))}
    </RowGroup>
  );
}

export function Advice({ report: { outcome, outage, checks } }) {
  const wanted = useSelector(categoriesRecord.select).connection;
  const willBeTold =
    useNotificationsAllowed() && wanted && checks.equipment === 'down';
  const words = key => t(`diagnosis.outcomes.${outcome}.${key}`);

  if (outcome === 'outage') {
    return (
      <>
        <Explanation
          badge={words('badge')}
          title={outage.title}
          text={`${outageText(outage)} ${words('text')}`}
        />
        {willBeTold && (
          <Callout
            tone="news"
            icon="bell-ring-outline"
            text={words('promise')}
          />
        )}
      </>
    );
  }
  return (
    <>
      {outcome !== 'down' && (
        <Explanation title={words('title')} text={words('text')} />
      )}
      {(outcome === 'down' || outcome === 'phoneOffline') && <RouterSteps />}
    </>
  );
}

const styles = StyleSheet.create({
  explanation: { alignItems: 'flex-start', gap: 6 },
});

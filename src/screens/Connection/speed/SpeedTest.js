import { t } from 'i18next';
import { useSelector } from 'react-redux';
import {
  Button,
  Callout,
  Masthead,
  Page,
  TitleBar,
  useAsk,
} from '../../../components';
import { useLink } from '../../../store/ActiveContract';
import { selectOffline } from '../../../store/device';
import { Gauge } from './Gauge';
import { SpeedHistory } from './SpeedHistory';
import { figureText } from './speedText';
import { useSpeedHistory } from './useSpeedHistory';
import { useSpeedTest } from './useSpeedTest';

function remarkOn({ status, figures, cellular }, { offline, planDownMbps }) {
  if (status === 'failed') {
    return {
      tone: 'bad',
      icon: 'alert-circle-outline',
      text: t('speed.failed'),
    };
  }
  if (offline) {
    return { icon: 'cloud-off-outline', text: t('speed.offline') };
  }
  if (status === 'done' && cellular) {
    return {
      tone: 'caution',
      icon: 'signal',
      text: t('speed.cellular.result'),
    };
  }
  if (status === 'done' && planDownMbps) {
    return {
      tone: 'news',
      icon: 'speedometer',
      lead: t('speed.plan', { speed: figureText('downMbps', planDownMbps) }),
      text: t(
        figures.downMbps < planDownMbps ? 'speed.share' : 'speed.reached',
        {
          percent: Math.round((figures.downMbps / planDownMbps) * 100),
        },
      ),
    };
  }
  return { tone: 'brand', icon: 'lightbulb-outline', text: t('speed.advice') };
}

export function SpeedTest() {
  const ask = useAsk();
  const { provider, planDownMbps } = useLink();
  const offline = useSelector(selectOffline);
  const [results, addResult] = useSpeedHistory();
  const test = useSpeedTest(addResult);

  const acceptsMobileData = () =>
    ask({
      icon: 'signal',
      tone: 'caution',
      title: t('speed.cellular.title'),
      message: t('speed.cellular.message'),
      confirmLabel: t('speed.cellular.confirm'),
      cancelLabel: t('common.notNow'),
    });

  async function start() {
    if (!test.onCellular || (await acceptsMobileData())) {
      test.start();
    }
  }

  const fresh = test.status === 'idle';
  return (
    <Page
      masthead={
        <Masthead>
          <TitleBar
            title={t('speed.title')}
            subtitle={t('speed.server', { name: provider.speedTest.name })}
          />
          <Gauge test={test} planMbps={planDownMbps} />
          {test.status === 'running' ? (
            <Button
              variant="glass"
              label={t('common.cancel')}
              onPress={test.cancel}
            />
          ) : (
            <Button
              variant="gold"
              icon={fresh ? 'play' : 'refresh'}
              label={t(fresh ? 'speed.start' : 'speed.again')}
              busy={false}
              disabled={offline}
              onPress={start}
            />
          )}
        </Masthead>
      }
    >
      <Callout {...remarkOn(test, { offline, planDownMbps })} spoken />
      <SpeedHistory results={results} />
    </Page>
  );
}

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '../../../components';
import { palette, space } from '../../../constants';
import { figureText, speedNumber } from './speedText';

const WIDTH = 236;
const HEIGHT = 184;
// 240 degrees of a circle with radius 110.
const ARC = 'M22.7 173A110 110 0 1 1 213.3 173';
const ARC_LENGTH = (2 * Math.PI * 110 * 240) / 360;
const STROKE = {
  d: ARC,
  fill: 'none',
  strokeWidth: 16,
  strokeLinecap: 'round',
};
const FIGURES = ['downMbps', 'upMbps', 'latencyMs'];
const UNMEASURED = '–';

/** The dial, which is full at the plan's speed, over the three figures. */
export function Gauge({ test: { status, phase, figures }, planMbps }) {
  const { t } = useTranslation();
  const shown = phase === 'upMbps' ? phase : 'downMbps';
  const mbps = figures[shown] ?? 0;
  const filled = Math.min(1, mbps / (planMbps || 1000));

  return (
    <View style={styles.gauge}>
      <View accessible>
        <Svg aria-hidden width={WIDTH} height={HEIGHT}>
          <Path {...STROKE} stroke={palette.glass} />
          {filled > 0 && (
            <Path
              {...STROKE}
              stroke={palette.spark}
              strokeDasharray={[filled * ARC_LENGTH, ARC_LENGTH]}
            />
          )}
        </Svg>
        <View style={styles.readout}>
          <Text variant="eyebrow" color={palette.quietOnDark}>
            {t(`speed.phases.${shown}`)}
          </Text>
          <Text variant="readout" color={palette.paper} tabular>
            {status === 'running' || mbps > 0 ? speedNumber(mbps) : UNMEASURED}
          </Text>
          <Text variant="note" color={palette.quietOnDark}>
            {t('speed.unit')}
          </Text>
        </View>
      </View>
      <View style={styles.figures}>
        {FIGURES.map(name => (
          <View key={name} accessible style={styles.figure}>
            <Text variant="small" color={palette.quietOnDark}>
              {t(`speed.phases.${name}`)}
            </Text>
            <Text variant="barTitle" color={palette.paper} centered>
              {name in figures ? figureText(name, figures[name]) : UNMEASURED}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { alignItems: 'center', gap: space.gap, marginTop: space.tight },
  readout: {
    position: 'absolute',
    top: 44,
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignSelf: 'stretch' },
  figure: { flexGrow: 1, minWidth: '33%', alignItems: 'center' },
});

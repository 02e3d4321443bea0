import { t } from 'i18next';
import { useState } from 'react';
import { BarChart, Card, Fact, RowGroup, Text } from '../../../components';
import { palette } from '../../../constants';
import { clockTime, exactTime } from '../../../utils/dateText';
import { figureText, speedNumber } from './speedText';

const MAX_BARS = 6;

const valuesOf = ({ startedAt, downMbps, upMbps, latencyMs }) => ({
  time: exactTime(startedAt),
  down: speedNumber(downMbps),
  up: speedNumber(upMbps),
  latency: Math.round(latencyMs),
});

export function SpeedHistory({ results }) {
  const [chosen, choose] = useState();
  const charted = results.slice(-MAX_BARS);
  const selected = charted.find(({ id }) => id === chosen) ?? charted.at(-1);
  const bars = charted.map(result => ({
    key: result.id,
    value: result.downMbps,
    label: clockTime(result.startedAt),
    description: t('speed.history.spoken', valuesOf(result)),
  }));

  return (
    <>
      <Card>
        <Text role="heading" variant="subheading">
          {t('speed.history.title')}
        </Text>
        {selected && (
          <BarChart bars={bars} selectedKey={selected.id} onSelect={choose} />
        )}
        <Text variant="small" color={palette.quiet}>
          {selected
            ? `${t('speed.phases.downMbps')}: ${figureText('downMbps', selected.downMbps)}`
            : t('speed.history.empty')}
        </Text>
      </Card>
      {selected && (
        <RowGroup>
          {[...results].reverse().map(result => (
            <Fact
              key={result.id}
              label={valuesOf(result).time}
              value={t('speed.history.line', valuesOf(result))}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}

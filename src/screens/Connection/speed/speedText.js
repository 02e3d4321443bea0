import { t } from 'i18next';
import { decimalText } from '../../../utils/numberText';

export const speedNumber = mbps => decimalText(mbps, mbps < 100 ? 1 : 0);

/** "574 Mbps" or "9 ms", by the figure's name. */
export const figureText = (name, value) =>
  name === 'latencyMs'
    ? t('speed.ms', { value: Math.round(value) })
    : t('speed.mbps', { value: speedNumber(value) });

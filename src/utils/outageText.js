import { t } from 'i18next';
import { momentText } from './dateText';

/** When a provider's outage began, and its forecast. */
export function outageText({ startedAt, expectedEndAt }) {
  const forecast = expectedEndAt
    ? t(
        Date.parse(expectedEndAt) < Date.now()
          ? 'home.outage.late'
          : 'home.outage.forecast',
        { when: momentText(expectedEndAt) },
      )
    : t('home.outage.noForecast');
  return `${t('home.outage.started', { when: momentText(startedAt) })} ${forecast}`;
}

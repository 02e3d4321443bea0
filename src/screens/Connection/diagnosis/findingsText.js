import { t } from 'i18next';
import { dayAndTime } from '../../../utils/dateText';

export const findingText = (check, finding) =>
  t([`diagnosis.checks.${check}.${finding}`, 'diagnosis.checks.unknown']);

/** The report as the start of a ticket. */
export const findingsText = ({ checks, outage, at }, repeated) =>
  [
    t('diagnosis.findings.intro', { when: dayAndTime(at) }),
    ...Object.entries(checks).map(
      ([check, finding]) =>
        `- ${t(`diagnosis.checks.${check}.title`)}: ${findingText(check, finding)}`,
    ),
    outage && `- ${outage.title}`,
    repeated && t('diagnosis.findings.checkedAgain'),
  ]
    .filter(Boolean)
    .join('\n');

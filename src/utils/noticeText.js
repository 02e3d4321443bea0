import { t } from 'i18next';
import { monthName } from './dateText';

/** A notice's words. They show on a lock screen, so they hold no message text and no amount. */
export function noticeText({ kind, count, referenceMonth }) {
  const values = { count, month: referenceMonth && monthName(referenceMonth) };
  return {
    title: t(`notices.${kind}.title`, values),
    body: t(`notices.${kind}.body`, values),
  };
}

import { t } from 'i18next';
import { monthText } from './dateText';

/** A notice's words. They show on a lock screen, so they hold no message text and no amount. */
export function noticeText({ kind, count, referenceMonth }) {
  const values = { count, month: referenceMonth && monthText(referenceMonth) };
  return {
    title: t(`notices.${kind}.title`, values),
    body: t(`notices.${kind}.body`, values),
  };
}

import { t } from 'i18next';

/** What to tell the subscriber about an `{code}` error. */
export const errorText = ({ code }) => t([`errors.${code}`, 'errors.internal']);

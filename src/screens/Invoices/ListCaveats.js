import { useTranslation } from 'react-i18next';
import { Callout, OutdatedBanner } from '../../components';

/** Says when the bills on screen are old, or are not all of them. */
export function ListCaveats({ query }) {
  const { t } = useTranslation();
  return (
    <>
      <OutdatedBanner query={query} />
      {query.data?.incomplete && (
        <Callout
          tone="caution"
          icon="alert-outline"
          lead={t('invoices.incomplete')}
          text={t('invoices.incompleteAdvice')}
        />
      )}
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { errorText } from '../../utils/errorText';
import { EmptyState } from './EmptyState';
import { RetryButton } from './RetryButton';

/** For a query that failed with nothing saved to show. */
export function LoadFailure({ query, title }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-alert-outline"
      tone="caution"
      title={title ?? t('common.loadFailed')}
      message={errorText(query.error)}
    >
      <RetryButton query={query} />
    </EmptyState>
  );
}

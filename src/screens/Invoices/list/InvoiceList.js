import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  LoadFailure,
  Page,
  RefreshLine,
  RowsSkeleton,
} from '../../../components';
import { selectToday } from '../../../store/device';
import { ListCaveats } from '../ListCaveats';
import { useBills } from '../useBills';
import { EmptyTab } from './EmptyTab';
import { InvoiceListHeader } from './InvoiceListHeader';
import { InvoiceListLine } from './InvoiceListLine';
import { linesOfTab } from './linesOfTab';
import { MonthlyChart } from './MonthlyChart';

// A screenful. The rest are drawn as they near the screen, however long the list.
const FIRST_LINES = 6;

export function InvoiceList() {
  const { t } = useTranslation();
  const { query, bills } = useBills();
  const today = useSelector(selectToday);
  const [chosenTab, chooseTab] = useState();
  const [unfolded, setUnfolded] = useState(false);
  const tab = chosenTab ?? (bills?.overdue.length ? 'overdue' : 'open');
  const lines = useMemo(
    () => (bills ? linesOfTab[tab](bills, { today, unfolded }) : []),
    [bills, tab, today, unfolded],
  );

  return (
    <Page
      masthead={
        <InvoiceListHeader
          bills={bills}
          query={query}
          tab={tab}
          onChangeTab={chooseTab}
        />
      }
      onRefresh={query.refetch}
      list={{
        data: lines,
        initialNumToRender: FIRST_LINES,
        windowSize: 5,
        renderItem: ({ item }) => (
          <InvoiceListLine line={item} onFold={setUnfolded} />
        ),
        ListFooterComponent: <RefreshLine query={query} />,
      }}
    >
      <ListCaveats query={query} />
      {!bills &&
        (query.error ? (
          <LoadFailure query={query} title={t('invoices.loadFailed')} />
        ) : (
          <RowsSkeleton />
        ))}
      {bills && tab === 'paid' && <MonthlyChart paid={bills.paid} />}
      {bills && lines.length === 0 && !query.data.incomplete && (
        <EmptyTab kind={query.data.invoices.length === 0 ? 'none' : tab} />
      )}
    </Page>
  );
}

import { paidByYear } from '@lampejo/domain/invoice-history';
import { totalCents } from '@lampejo/domain/invoices';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Amount,
  Bone,
  Masthead,
  Segments,
  Skeleton,
  TabTitle,
  Text,
} from '../../../components';
import { palette } from '../../../constants';

const TABS = ['open', 'overdue', 'paid'];

function TabTotal({ bills, tab }) {
  const { t } = useTranslation();
  const { year, invoices = bills[tab] } =
    (tab === 'paid' && paidByYear(bills.paid)[0]) || {};
  const count = invoices.length;
  return (
    <View accessible>
      <Text variant="eyebrow" color={palette.quietOnDark}>
        {year
          ? t('invoices.summary.paidOfYear', { year })
          : t(`invoices.summary.${tab}`)}
      </Text>
      <Amount cents={totalCents(invoices)} />
      <Text variant="small" color={palette.quietOnDark}>
        {tab === 'overdue' && count > 1
          ? t('invoices.summary.oldestFirst')
          : t('invoices.summary.count', { count })}
      </Text>
    </View>
  );
}

export function InvoiceListHeader({ bills, query, tab, onChangeTab }) {
  const { t } = useTranslation();
  const options = TABS.map(value => ({
    value,
    label: [t(`invoices.tabs.${value}`), bills?.[value].length]
      .filter(Boolean)
      .join(' · '),
  }));

  return (
    <Masthead glowing>
      <TabTitle title={t('invoices.title')} />
      {bills && !query.data.incomplete && <TabTotal bills={bills} tab={tab} />}
      {!bills && !query.error && (
        <Skeleton>
          <Bone onDark width={120} />
          <Bone onDark width={190} height={54} />
        </Skeleton>
      )}
      <Segments options={options} value={tab} onChange={onChangeTab} />
    </Masthead>
  );
}

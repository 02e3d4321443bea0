import { paidByMonth } from '@lampejo/domain/invoice-history';
import { formatMoney } from '@lampejo/domain/money';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { BarChart, Card, Text } from '../../../components';
import { palette } from '../../../constants';
import { monthName } from '../../../utils/dateText';
import { changeInWords, monthOfYear } from '../invoiceText';

// With less of the screen's width than this for each bar, "mar" would touch "abr".
const ROOM_FOR_THREE_LETTERS = 30;

export function MonthlyChart({ paid }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const months = useMemo(() => paidByMonth(paid), [paid]);
  const [chosen, choose] = useState();
  if (months.length < 2) {
    return null;
  }

  const selected =
    months.find(({ month }) => month === chosen) ?? months.at(-1);
  const letters = width / months.length < ROOM_FOR_THREE_LETTERS ? 1 : 3;
  const describe = ({ month, cents }) =>
    t('invoices.chart.bar', {
      month: monthOfYear(month),
      amount: cents === null ? t('invoices.chart.nothing') : formatMoney(cents),
    });

  return (
    <Card>
      <Text role="heading" variant="subheading">
        {t('invoices.chart.title')}
      </Text>
      <BarChart
        selectedKey={selected.month}
        onSelect={choose}
        bars={months.map(bar => ({
          key: bar.month,
          value: bar.cents ?? 0,
          label: monthName(bar.month).slice(0, letters),
          description: describe(bar),
        }))}
      />
      <Text variant="small" color={palette.quiet}>
        {describe(selected)}
        {selected.change !== null && ` (${changeInWords(selected.change)})`}
      </Text>
    </Card>
  );
}

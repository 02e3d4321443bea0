import { formatMoney } from '@lampejo/domain/money';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, GroupTitle, Text } from '../../../components';
import { palette } from '../../../constants';
import { fullDay } from '../../../utils/dateText';
import { InvoiceCard } from '../InvoiceCard';
import { useListDay } from '../useBills';

function Group({ title, cents }) {
  const total = cents !== undefined && (
    <Text variant="tag" color={palette.quiet} tabular>
      {formatMoney(cents)}
    </Text>
  );
  return (
    <GroupTitle quiet action={total}>
      {title}
    </GroupTitle>
  );
}

function Fold({ later, unfolded, onFold }) {
  const { t } = useTranslation();
  return (
    <Button
      variant="link"
      icon={unfolded ? 'chevron-up' : 'chevron-down'}
      label={
        unfolded
          ? t('invoices.hideLater')
          : t('invoices.showLater', { count: later })
      }
      onPress={() => onFold(!unfolded)}
    />
  );
}

function FeesNote() {
  const { t } = useTranslation();
  const day = useListDay();
  return (
    <Text variant="small" color={palette.quiet} centered>
      {day
        ? t('invoices.feesNoteOn', { date: fullDay(day) })
        : t('invoices.feesNote')}
    </Text>
  );
}

const LINES = {
  invoice: InvoiceCard,
  group: Group,
  fold: Fold,
  feesNote: FeesNote,
};

export const InvoiceListLine = memo(
  ({ line: { kind, key, ...props }, onFold }) => {
    const Line = LINES[kind];
    return <Line {...props} onFold={onFold} />;
  },
);

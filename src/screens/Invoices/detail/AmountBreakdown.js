import {
  amountParts,
  changeFromMonthBefore,
} from '@lampejo/domain/invoice-history';
import { shownCents } from '@lampejo/domain/invoices';
import { formatMoney } from '@lampejo/domain/money';
import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import { Fact, RowGroup, Text } from '../../../components';
import { palette, space } from '../../../constants';
import { changeInWords } from '../invoiceText';

const UNPAID_LABELS = { more: 'fees', less: 'discount', total: 'total' };
const PAID_LABELS = { more: 'paidMore', less: 'paidLess', total: 'paidTotal' };

function linesOf(invoice) {
  const { items, unlistedCents, adjustmentCents } = amountParts(invoice);
  const labels = invoice.status === 'paid' ? PAID_LABELS : UNPAID_LABELS;
  const line = (label, amountCents) => ({
    description: t(`invoices.amount.${label}`),
    amountCents,
  });
  const parts = [
    ...items,
    line(items.length > 0 ? 'unlisted' : 'plain', unlistedCents),
    line(adjustmentCents > 0 ? labels.more : labels.less, adjustmentCents),
  ].filter(part => part.amountCents !== 0);
  return parts.length === 1
    ? parts
    : [...parts, line(labels.total, shownCents(invoice))];
}

const describeChange = (change, invoice) =>
  [
    t(
      `invoices.change.${shownCents(invoice) === invoice.amountCents ? 'sentence' : 'withoutFees'}`,
      { change: changeInWords(change.cents) },
    ),
    ...['added', 'removed']
      .filter(kind => change.cents !== 0 && change[kind].length > 0)
      .map(kind =>
        t(`invoices.change.${kind}`, { items: change[kind].join(', ') }),
      ),
  ].join(' ');

export function AmountBreakdown({ invoice, invoices }) {
  const change = changeFromMonthBefore(invoice, invoices);
  return (
    <RowGroup>
      {linesOf(invoice).map(({ description, amountCents }, index) => (
        <Fact
          key={index}
          label={description}
          value={formatMoney(amountCents)}
        />
      ))}
      {change && (
        <Text variant="small" color={palette.quiet} style={styles.change}>
          {describeChange(change, invoice)}
        </Text>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  change: { paddingVertical: space.gap },
});

import { shownCents } from '@lampejo/domain/invoices';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Amount, Badge, HeroCard, IconButton, Text } from '../../../components';
import { palette, radius, size, space } from '../../../constants';
import { selectToday } from '../../../store/device';
import { fullDay } from '../../../utils/dateText';
import { dueInWords, invoiceTitle, lookOf } from '../invoiceText';
import { noPixText, useAmountDateText } from './billNotes';
import { PayButton } from './PayButton';
import { usePix } from './usePix';
import { useWaysToPay } from './useWaysToPay';

/** An unpaid bill's figure and its one tap to pay. `remark` follows the due date. */
export function BillHero({
  invoice,
  label = invoiceTitle(invoice),
  remark,
  withQr,
}) {
  const { t } = useTranslation();
  const today = useSelector(selectToday);
  const { error } = usePix(invoice);
  const { showQr } = useWaysToPay(invoice);
  const amountDate = useAmountDateText(invoice);
  const { standing, tone } = lookOf(invoice);
  const due = t(`invoices.due.${invoice.status}On`, {
    date: fullDay(invoice.dueDate),
  });

  return (
    <HeroCard>
      <View accessible>
        <View style={styles.heading}>
          <Text variant="eyebrow" color={palette.quietOnDark}>
            {label}
          </Text>
          <Badge
            onDark
            tone={tone}
            label={t(`invoices.due.${standing}Badge`, {
              when: dueInWords(today, invoice),
            })}
          />
        </View>
        <Amount cents={shownCents(invoice)} />
        <Text variant="small" color={palette.quietOnDark}>
          {[due, remark, amountDate].filter(Boolean).join(' · ')}
        </Text>
        {error && (
          <Text variant="small" color={palette.spark}>
            {noPixText(error)}
          </Text>
        )}
      </View>
      <View style={styles.actions}>
        <PayButton
          invoice={invoice}
          variant={standing === 'awaiting' ? 'glass' : 'gold'}
          style={styles.pay}
        />
        {withQr && !error && (
          <IconButton
            variant="glass"
            icon="qrcode"
            label={t('paying.showQr')}
            onPress={showQr}
            style={styles.qr}
          />
        )}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.tight,
  },
  actions: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  pay: { flex: 1 },
  qr: { width: size.button, height: size.button, borderRadius: radius.card },
});

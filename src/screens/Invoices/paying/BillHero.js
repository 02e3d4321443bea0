import { shownCents } from '@lampejo/domain/invoices';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  Amount,
  Badge,
  HeroCard,
  Icon,
  IconButton,
  Tappable,
  Text,
} from '../../../components';
import { palette, radius, size, space } from '../../../constants';
import { selectToday } from '../../../store/device';
import { fullDay } from '../../../utils/dateText';
import { dueInWords, invoiceTitle, lookOf } from '../invoiceText';
import { noPixText, useAmountDateText } from './billNotes';
import { PayButton } from './PayButton';
import { usePix } from './usePix';
import { useWaysToPay } from './useWaysToPay';

/**
 * An unpaid bill's figure and its one tap to pay. `remark` follows the due date.
 * As a `summary` it also leads to the bill and its QR code.
 */
export function BillHero({
  invoice,
  label = invoiceTitle(invoice),
  remark,
  summary,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const { error } = usePix(invoice);
  const { showQr } = useWaysToPay(invoice);
  const amountDate = useAmountDateText(invoice);
  const { standing, tone } = lookOf(invoice);
  const due = t(`invoices.due.${invoice.status}On`, {
    date: fullDay(invoice.dueDate),
  });
  const Figure = summary ? Tappable : View;
  const open = () =>
    navigation.navigate('InvoiceDetail', { invoiceId: invoice.invoiceId });

  return (
    <HeroCard>
      <Figure
        accessible
        {...(summary && {
          accessibilityHint: t('paying.openInvoice'),
          onPress: open,
        })}
      >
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
        <View style={styles.amount}>
          <Amount cents={shownCents(invoice)} />
          {summary && <Icon name="chevron-right" color={palette.quietOnDark} />}
        </View>
        <Text variant="small" color={palette.quietOnDark}>
          {[due, remark, amountDate].filter(Boolean).join(' · ')}
        </Text>
        {error && (
          <Text variant="small" color={palette.spark}>
            {noPixText(error)}
          </Text>
        )}
      </Figure>
      <View style={styles.actions}>
        <PayButton
          invoice={invoice}
          variant={standing === 'awaiting' ? 'glass' : 'gold'}
          style={styles.pay}
        />
        {summary && !error && (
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
  amount: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  actions: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  pay: { flex: 1 },
  qr: { width: size.button, height: size.button, borderRadius: radius.card },
});

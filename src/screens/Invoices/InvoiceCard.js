import { isUnpaid, shownCents } from '@lampejo/domain/invoices';
import { formatMoney } from '@lampejo/domain/money';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Badge, RowCard, Text } from '../../components';
import { palette, space } from '../../constants';
import { selectToday } from '../../store/device';
import { lookOf, monthOfYear, rowDetail } from './invoiceText';
import { PayButton } from './paying/PayButton';

export function InvoiceCard({ invoice, payFirst, linkOnly }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const { standing, icon, tone } = lookOf(invoice);
  const cancelled = standing === 'cancelled';
  const color = cancelled ? palette.quiet : palette.navy;

  return (
    <RowCard
      icon={icon}
      tone={tone}
      title={monthOfYear(invoice.referenceMonth)}
      titleColor={color}
      detail={rowDetail(today, invoice)}
      trailing={
        <View style={styles.figure}>
          <Text
            variant="strong"
            color={color}
            tabular
            style={cancelled && styles.struck}
          >
            {formatMoney(shownCents(invoice))}
          </Text>
          <Badge tone={tone} label={t(`invoices.status.${standing}`)} />
        </View>
      }
      onPress={() =>
        navigation.navigate('InvoiceDetail', { invoiceId: invoice.invoiceId })
      }
    >
      {isUnpaid(invoice) && !linkOnly && (
        <PayButton
          compact
          invoice={invoice}
          variant={payFirst && !invoice.markedPaidAt ? 'gold' : 'outline'}
        />
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: 'flex-end', gap: space.hair },
  struck: { textDecorationLine: 'line-through' },
});

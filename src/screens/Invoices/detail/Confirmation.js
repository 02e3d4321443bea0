import { billingDay, billingTime } from '@lampejo/domain/dates';
import { shownCents } from '@lampejo/domain/invoices';
import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import {
  Amount,
  Fact,
  Gradient,
  Icon,
  Orb,
  RowGroup,
  Text,
} from '../../../components';
import { gradients, palette, radius, space, tones } from '../../../constants';
import { useLink } from '../../../store/ActiveContract';
import { fullDay } from '../../../utils/dateText';
import { monthOfYear } from '../invoiceText';

function paidAtText(paidAt) {
  const date = fullDay(billingDay(paidAt));
  const time = billingTime(paidAt);
  // Providers that know only the day send its midnight.
  return time === '00:00' ? date : t('paying.receipt.paidAt', { date, time });
}

/** The part of a paid bill that is shared as an image. `children` go under the banner. */
export function Confirmation({ ref, invoice, children }) {
  const { provider, contractId } = useLink();
  return (
    <View ref={ref} collapsable={false} style={styles.sheet}>
      <View accessible style={styles.banner}>
        <Gradient colors={gradients.receipt} slanted />
        <Orb size={150} color={palette.glass} top={-50} right={-40} />
        <Orb size={130} color={palette.glass} bottom={-50} left={-60} />
        <View style={styles.disc}>
          <Icon name="check-bold" size={36} color={palette.paper} />
        </View>
        <Text role="heading" variant="heading" color={palette.paper} centered>
          {t('paying.receipt.title')}
        </Text>
        <Amount cents={shownCents(invoice)} currencyColor={palette.paper} />
        {invoice.paidAt && (
          <Text variant="medium" color={palette.paper} centered>
            {paidAtText(invoice.paidAt)}
          </Text>
        )}
      </View>
      {children}
      <RowGroup>
        <Fact label={t('paying.receipt.provider')} value={provider.name} />
        <Fact label={t('paying.receipt.contract')} value={contractId} />
        <Fact
          label={t('paying.receipt.reference')}
          value={monthOfYear(invoice.referenceMonth)}
        />
        <Fact
          label={t('paying.receipt.dueDate')}
          value={fullDay(invoice.dueDate)}
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  // The image gets a margin of page colour, and the screen's layout stays as it was.
  sheet: {
    gap: space.gap,
    margin: -space.gap,
    padding: space.gap,
    backgroundColor: palette.page,
  },
  banner: {
    alignItems: 'center',
    padding: space.wide,
    borderRadius: radius.hero,
    backgroundColor: tones.good.color,
    overflow: 'hidden',
  },
  disc: {
    marginBottom: space.snug,
    padding: space.gutter,
    borderRadius: radius.pill,
    backgroundColor: palette.frost,
  },
});

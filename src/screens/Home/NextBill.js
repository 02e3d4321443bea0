import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Bone,
  HeroCard,
  Icon,
  RetryButton,
  Skeleton,
  Text,
} from '../../components';
import { palette, size, space, tones } from '../../constants';
import { isOwed } from '../../store/bills';
import { fullDay } from '../../utils/dateText';
import { errorText } from '../../utils/errorText';
import { BillHero, useListDay } from '../Invoices';

const NO_BILL = {
  allPaid: { icon: 'check-decagram', tone: 'good' },
  none: { icon: 'receipt-text-outline', tone: 'brand' },
  old: { icon: 'history', tone: 'neutral' },
  unsure: { icon: 'alert-outline', tone: 'caution' },
};

function noBillReason({ invoices, incomplete }, listDay) {
  if (incomplete || listDay) {
    return incomplete ? 'unsure' : 'old';
  }
  return invoices.length > 0 ? 'allPaid' : 'none';
}

function Statement({ icon, tone, title, message, children }) {
  return (
    <HeroCard>
      <View accessible style={styles.statement}>
        <Icon name={icon} size={44} color={tones[tone].onDark} />
        <View style={styles.text}>
          <Text variant="heading" color={palette.paper}>
            {title}
          </Text>
          <Text variant="note" color={palette.quietOnDark}>
            {message}
          </Text>
        </View>
      </View>
      {children}
    </HeroCard>
  );
}

/** The bill to pay next, or the reason that there is none. A failure never reads as "nothing to pay". */
export function NextBill({ query, bills }) {
  const { t } = useTranslation();
  const listDay = useListDay();

  if (bills?.next) {
    const count = bills.overdue.filter(isOwed).length - 1;
    return (
      <BillHero
        summary
        invoice={bills.next}
        remark={count > 0 && t('home.moreOverdue', { count })}
      />
    );
  }
  if (bills) {
    const reason = noBillReason(query.data, listDay);
    return (
      <Statement
        {...NO_BILL[reason]}
        title={t(`home.noBill.${reason}.title`, {
          date: listDay && fullDay(listDay),
        })}
        message={t(`home.noBill.${reason}.message`)}
      />
    );
  }
  if (query.error) {
    return (
      <Statement
        icon="cloud-alert-outline"
        tone="caution"
        title={t('invoices.loadFailed')}
        message={errorText(query.error)}
      >
        <RetryButton query={query} variant="gold" />
      </Statement>
    );
  }
  return (
    <HeroCard>
      <Skeleton>
        <Bone onDark width="45%" />
        <Bone onDark width="60%" height={38} />
        <Bone onDark width="50%" height={12} />
        <Bone onDark height={size.button} />
      </Skeleton>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  statement: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gutter,
    paddingVertical: space.snug,
  },
  text: { flex: 1 },
});

import { isUnpaid, shownCents } from '@lampejo/domain/invoices';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Amount,
  BackButton,
  Badge,
  Button,
  Gradient,
  Orb,
  SystemBar,
  Text,
  useContractName,
  useOutdatedCause,
} from '../../../components';
import { gradients, palette, space } from '../../../constants';
import { useChecking } from '../../../hooks/useChecking';
import { useLink } from '../../../store/ActiveContract';
import { findBill } from '../../../store/bills';
import { invoiceTitle } from '../invoiceText';
import { useBills } from '../useBills';
import { useAmountDateText } from './billNotes';
import { PayButton } from './PayButton';
import { QrPanel } from './QrPanel';

function Bill({ invoice }) {
  const { provider } = useLink();
  const lines = [
    useAmountDateText(invoice),
    provider.payeeName,
    useContractName(),
  ].filter(Boolean);
  return (
    <View accessible style={styles.centered}>
      <Text role="heading" variant="eyebrow" color={palette.quietOnDark}>
        {invoiceTitle(invoice)}
      </Text>
      <Amount cents={shownCents(invoice)} />
      <Text variant="note" color={palette.quietOnDark} centered>
        {lines.join('\n')}
      </Text>
    </View>
  );
}

function Waiting({ query }) {
  const { t } = useTranslation();
  const outdated = useOutdatedCause(query);
  const { gaveUp, restart } = useChecking('getInvoices', true);
  if (outdated) {
    return (
      <Badge
        onDark
        icon="cloud-off-outline"
        label={t('paying.qr.cannotCheck')}
      />
    );
  }
  return gaveUp ? (
    <Button
      compact
      variant="glass"
      icon="refresh"
      label={t('paying.qr.check')}
      onPress={() => query.refetch().then(restart)}
    />
  ) : (
    <Badge
      onDark
      tone="brand"
      icon="timer-sand"
      label={t('paying.qr.waiting')}
    />
  );
}

export function PixQr({ navigation, route }) {
  const { invoiceId } = route.params;
  const insets = useSafeAreaInsets();
  const { query, bills } = useBills();
  const invoice = findBill(bills, invoiceId);
  const payable = Boolean(invoice) && isUnpaid(invoice);

  useEffect(() => {
    if (!payable) {
      navigation.popTo('InvoiceDetail', { invoiceId });
    }
  }, [payable, invoiceId, navigation]);

  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: insets.top + space.gutter,
          paddingBottom: insets.bottom + space.gutter,
        },
      ]}
    >
      <SystemBar onDark />
      <Gradient colors={gradients.header} />
      <Orb size={260} top={-70} right={-90} />
      <BackButton closes />
      {payable && (
        <>
          <ScrollView
            tabIndex={0}
            contentContainerStyle={[styles.centered, styles.content]}
          >
            <Bill invoice={invoice} />
            <QrPanel invoice={invoice}>
              <Waiting query={query} />
            </QrPanel>
          </ScrollView>
          <PayButton invoice={invoice} unguarded />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    paddingHorizontal: space.gutter,
    backgroundColor: palette.navy,
    overflow: 'hidden',
  },
  centered: { alignItems: 'center' },
  content: { gap: 18, paddingBottom: space.gutter },
});

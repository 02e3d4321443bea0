import { formatCents } from '@lampejo/domain/money';
import { StyleSheet } from 'react-native';
import { palette } from '../../constants';
import { Text } from './Text';

/** The one figure that matters, on a dark ground. */
export function Amount({ cents, currencyColor = palette.spark }) {
  return (
    <Text
      variant="amount"
      color={palette.paper}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={styles.amount}
    >
      <Text variant="currency" color={currencyColor}>
        R${' '}
      </Text>
      {formatCents(cents)}
    </Text>
  );
}

const styles = StyleSheet.create({
  amount: { flexShrink: 1 },
});

import { formatCents } from '@lampejo/domain/money';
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
    >
      <Text variant="currency" color={currencyColor}>
        R${' '}
      </Text>
      {formatCents(cents)}
    </Text>
  );
}

import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { palette } from '../../constants';

/** Decoration: the control or text beside it carries the meaning. */
export function Icon({ size = 22, color = palette.navy, ...props }) {
  return (
    <MaterialDesignIcons aria-hidden size={size} color={color} {...props} />
  );
}

import { View } from 'react-native';
import { palette } from '../../constants';
import { Text } from '../basics/Text';
import { useContractName } from './useContractName';

/** The top line of a tab's masthead, naming the contract when there are several. */
export function TabTitle({ title }) {
  const contractName = useContractName();
  return (
    <View>
      <Text role="heading" variant="title" color={palette.paper}>
        {title}
      </Text>
      {contractName && (
        <Text variant="small" color={palette.spark}>
          {contractName}
        </Text>
      )}
    </View>
  );
}

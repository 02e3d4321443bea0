import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  Icon,
  ProviderLogo,
  Tappable,
  Text,
  useContractName,
} from '../../../components';
import { palette, size, space } from '../../../constants';
import { useLink } from '../../../store/ActiveContract';
import { selectLinks } from '../../../store/links';
import { firstName, placeOf } from '../../../utils/names';
import { ContractSheet } from './ContractSheet';

function partOfDay(hour) {
  if (hour < 5 || hour >= 18) {
    return 'evening';
  }
  return hour < 12 ? 'morning' : 'afternoon';
}

/** Names the active contract, and opens the sheet that lists the others. */
export function ContractSwitcher() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const link = useLink();
  const contractName = useContractName();
  const links = useSelector(selectLinks);
  const sheet = useRef();
  const greeting = t(`home.greeting.${partOfDay(new Date().getHours())}`);

  return (
    <>
      <Tappable
        aria-label={t('home.switcher.open', {
          name: contractName ?? link.provider.name,
        })}
        onPress={() => sheet.current.present()}
        style={styles.button}
      >
        <ProviderLogo provider={link.provider} />
        <View style={styles.shrinking}>
          <Text variant="small" color={palette.spark} numberOfLines={1}>
            {link.document.kind === 'cpf'
              ? `${greeting}, ${firstName(link.customerName)}`
              : greeting}
          </Text>
          <View style={styles.name}>
            <Text
              variant="barTitle"
              color={palette.paper}
              numberOfLines={2}
              style={styles.shrinking}
            >
              {link.provider.name}
            </Text>
            <Icon name="chevron-down" size={20} color={palette.paper} />
          </View>
          {contractName && (
            <Text variant="small" color={palette.quietOnDark} numberOfLines={1}>
              {placeOf(link, links)}
            </Text>
          )}
        </View>
      </Tappable>
      <ContractSheet
        ref={sheet}
        links={links}
        active={link}
        onAdd={() => navigation.navigate('Identify')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    minHeight: size.touch,
  },
  name: { flexDirection: 'row', alignItems: 'center', gap: space.hair },
  shrinking: { flexShrink: 1 },
});

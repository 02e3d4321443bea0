import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CountDot, Icon, Tappable, Text } from '../components';
import { palette, radius, size, space } from '../constants';

const ICONS = {
  Home: ['home-outline', 'home'],
  Invoices: ['receipt-text-outline', 'receipt-text'],
  Support: ['chat-outline', 'chat'],
  Connection: ['wifi', 'wifi'],
  Profile: ['account-outline', 'account'],
};

function TabButton({ name, selected, count, onPress }) {
  const { t } = useTranslation();
  const label = t(`common.tabs.${name}`);
  return (
    <Tappable
      role="tab"
      aria-selected={selected}
      aria-label={count ? t('common.withNews', { label, count }) : label}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.icon, selected && styles.selectedIcon]}>
        <Icon
          name={ICONS[name][Number(selected)]}
          color={selected ? palette.navy : palette.quietOnDark}
        />
        <CountDot count={count} />
      </View>
      <Text
        variant={selected ? 'tag' : 'caption'}
        color={selected ? palette.spark : palette.quietOnDark}
        maxFontSizeMultiplier={1.15}
      >
        {label}
      </Text>
    </Tappable>
  );
}

export function TabBar({ state, descriptors, navigation, insets }) {
  return (
    <View
      role="tablist"
      style={[styles.bar, { bottom: insets.bottom + space.gap }]}
    >
      {state.routes.map(({ key, name }, index) => (
        <TabButton
          key={key}
          name={name}
          selected={state.index === index}
          count={descriptors[key].options.tabBarBadge}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 14,
    right: 14,
    flexDirection: 'row',
    height: size.tabBar,
    paddingHorizontal: 6,
    borderRadius: radius.pill,
    backgroundColor: palette.midnight,
    boxShadow: `0 6px 16px ${palette.shade}`,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.hair,
  },
  // Android drops the rounding of a view that first draws with no background.
  icon: {
    width: 44,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
    backgroundColor: palette.midnight,
  },
  selectedIcon: { backgroundColor: palette.spark },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Badge, Icon, ProviderLogo, RowCard } from '../../../components';
import { palette, space } from '../../../constants';
import { selectBills } from '../../../store/bills';
import { placeOf } from '../../../utils/names';

export function ContractChoice({ link, links, selected, onPress }) {
  const { t } = useTranslation();
  const count = useSelector(state => selectBills(state, link)?.arrears.length);
  const { provider, customerName, planName } = link;
  const place = placeOf(link, links);
  // The title is whichever tells this contract from the others.
  const [title, ...detail] =
    links.filter(({ providerId }) => providerId === link.providerId).length > 1
      ? [place, customerName, `${provider.name} · ${planName}`]
      : [provider.name, `${customerName} · ${planName}`, place];

  return (
    <RowCard
      role="radio"
      aria-checked={selected}
      brief
      leading={<ProviderLogo provider={provider} />}
      title={title}
      detail={detail}
      trailing={
        <View style={styles.marks}>
          {selected && <Icon name="check-circle" />}
          {count > 0 && (
            <Badge tone="bad" label={t('home.switcher.overdue', { count })} />
          )}
          {link.expired && <Badge label={t('home.switcher.expired')} />}
        </View>
      }
      onPress={onPress}
      cardStyle={selected && styles.selected}
    />
  );
}

const styles = StyleSheet.create({
  marks: { alignItems: 'flex-end', gap: space.tight },
  selected: { borderColor: palette.navy },
});

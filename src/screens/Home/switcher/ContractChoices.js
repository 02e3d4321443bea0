import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  Badge,
  Button,
  Field,
  Icon,
  ProviderLogo,
  RowCard,
  Text,
} from '../../../components';
import { palette, space } from '../../../constants';
import { selectBills } from '../../../store/bills';
import { contractKey, isSameContract } from '../../../store/contractKey';
import { switchContract } from '../../../store/links';
import { placeOf, plainText } from '../../../utils/names';

function matches(search, link) {
  const known = plainText(
    [
      link.provider.name,
      link.customerName,
      link.planName,
      link.address,
      link.contractId,
    ].join(' '),
  );
  return plainText(search)
    .split(/\W+/)
    .every(word => known.includes(word));
}

function Choice({ link, selected, onPress }) {
  const { t } = useTranslation();
  const count = useSelector(state => selectBills(state, link)?.overdue.length);
  return (
    <RowCard
      role="radio"
      aria-checked={selected}
      leading={<ProviderLogo provider={link.provider} />}
      title={link.provider.name}
      detail={[`${link.customerName} · ${link.planName}`, placeOf(link)]}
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

export function ContractChoices({ links, active, searchable, onAdd, onDone }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [search, setSearch] = useState('');
  const found = links.filter(link => matches(search, link));

  const closingFirst = action => () => {
    onDone();
    action();
  };

  return (
    <>
      <Text role="heading" variant="heading">
        {t('home.switcher.title')}
      </Text>
      {searchable && (
        <Field
          pill
          hideLabel
          icon="magnify"
          label={t('home.switcher.search')}
          placeholder={t('home.switcher.searchHint')}
          autoCorrect={false}
          value={search}
          onChangeText={setSearch}
        />
      )}
      <View role="radiogroup" style={styles.choices}>
        {found.map(link => (
          <Choice
            key={contractKey(link)}
            link={link}
            selected={isSameContract(link, active)}
            onPress={closingFirst(() => dispatch(switchContract(link)))}
          />
        ))}
      </View>
      {found.length === 0 && (
        <Text variant="note" color={palette.quiet} centered>
          {t('home.switcher.noMatch')}
        </Text>
      )}
      <Button
        variant="outline"
        icon="plus"
        label={t('home.switcher.add')}
        onPress={closingFirst(onAdd)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  choices: { gap: space.gap },
  marks: { alignItems: 'flex-end', gap: space.tight },
  selected: { borderColor: palette.navy },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useStore } from 'react-redux';
import { Button, Field, Text } from '../../../components';
import { palette, space } from '../../../constants';
import { selectBills } from '../../../store/bills';
import { contractKey, isSameContract } from '../../../store/contractKey';
import { switchContract } from '../../../store/links';
import { plainText } from '../../../utils/names';
import { ContractChoice } from './ContractChoice';

function matches(
  search,
  { provider, customerName, planName, address, contractId },
) {
  const known = plainText(
    [provider.name, customerName, planName, address, contractId].join(' '),
  );
  return plainText(search)
    .split(/\W+/)
    .every(word => known.includes(word));
}

export function ContractChoices({ links, active, searchable, onAdd, onDone }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [search, setSearch] = useState('');
  // As of opening, so that no row moves under a finger.
  const [opening] = useState(useStore().getState);
  const urgency = link =>
    isSameContract(link, active)
      ? 2
      : Number(selectBills(opening, link)?.arrears.length > 0);
  const found = searchable
    ? links
        .filter(link => matches(search, link))
        .sort((a, b) => urgency(b) - urgency(a))
    : links;

  const closingFirst = action => () => {
    onDone();
    action();
  };
  const add = (
    <Button
      variant="outline"
      icon="plus"
      compact={searchable}
      label={t('home.switcher.add')}
      onPress={closingFirst(onAdd)}
    />
  );

  return (
    <>
      <Text role="heading" variant="heading">
        {t('home.switcher.title')}
      </Text>
      {searchable && (
        <>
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
          {search === '' && add}
        </>
      )}
      <View role="radiogroup" style={styles.choices}>
        {found.map(link => (
          <ContractChoice
            key={contractKey(link)}
            link={link}
            links={links}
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
      {!searchable && add}
    </>
  );
}

const styles = StyleSheet.create({
  choices: { gap: space.gap },
});

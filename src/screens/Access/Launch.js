import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import Mark from '../../assets/mark.svg';
import { Gradient, Orb, Text } from '../../components';
import { gradients, palette } from '../../constants';

/** Shown only for as long as the phone takes to read what it saved. */
export function Launch() {
  const { t } = useTranslation();
  return (
    <View style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <Gradient colors={gradients.header} />
      <Orb size={300} top={-80} right={-100} />
      <Orb size={240} bottom={-70} left={-100} />
      <View>
        <Mark width={128} height={128} />
      </View>
      <Text variant="amount" color={palette.paper}>
        {t('common.appName')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.navy,
    overflow: 'hidden',
  },
});

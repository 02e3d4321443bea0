import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Mark from '../../assets/mark.svg';
import {
  BackButton,
  Card,
  Entrance,
  Orb,
  ProviderLogo,
  SystemBar,
  Text,
} from '../../components';
import { palette, radius, size, space } from '../../constants';

const EMBLEM = 76;

/** The sand page of signing in: Lampejo's emblem or the `provider`'s, over one card. */
export function AccessPage({
  provider,
  caption,
  title,
  lead,
  children,
  footnote,
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, { paddingTop: insets.top }]}
    >
      <SystemBar />
      <Orb size={260} color={palette.haze} top={-70} right={-80} />
      <Orb size={240} color={palette.haze} bottom={-70} left={-90} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: insets.bottom + space.gutter },
        ]}
      >
        <View style={styles.bar}>
          {navigation.canGoBack() && <BackButton />}
        </View>
        <View style={styles.identity}>
          {provider ? (
            <ProviderLogo provider={provider} size={EMBLEM} />
          ) : (
            <View aria-hidden style={styles.mark}>
              <Mark width={EMBLEM} height={EMBLEM} />
            </View>
          )}
          <Text variant="title" centered style={styles.name}>
            {provider?.name ?? t('common.appName')}
          </Text>
          <Text variant="medium" color={palette.quiet} centered>
            {caption}
          </Text>
        </View>
        <Entrance>
          <Card style={styles.card}>
            <View>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              <Text variant="note" color={palette.quiet}>
                {lead}
              </Text>
            </View>
            {children}
          </Card>
        </Entrance>
        {footnote}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.sand, overflow: 'hidden' },
  content: { paddingHorizontal: 20, paddingTop: space.gutter },
  bar: { height: size.touch },
  identity: { alignItems: 'center', marginBottom: space.wide },
  mark: { borderRadius: radius.hero, backgroundColor: palette.navy },
  name: { marginTop: space.snug },
  card: {
    gap: 14,
    padding: 18,
    borderRadius: radius.header,
    backgroundColor: palette.page,
  },
});

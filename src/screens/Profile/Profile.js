import { maskDocument } from '@lampejo/domain/documents';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { version } from '../../../package.json';
import { useGetDeclarationsQuery } from '../../api/declarations';
import {
  Badge,
  callProvider,
  GroupTitle,
  Masthead,
  Page,
  RowCard,
  Text,
  useContractName,
} from '../../components';
import { palette, radius, space } from '../../constants';
import { useContract, useLink } from '../../store/ActiveContract';
import { initialsOf } from '../../utils/names';
import { AccountActions } from './AccountActions';
import { Declarations } from './Declarations';
import { NotificationChoices } from './NotificationChoices';

export function Profile() {
  const { t } = useTranslation();
  const { customerName, document, planName, provider } = useLink();
  const captions = [maskDocument(document), useContractName()].filter(Boolean);
  const declarations = useGetDeclarationsQuery(useContract());

  return (
    <Page
      onRefresh={declarations.refetch}
      masthead={
        <Masthead glowing style={styles.masthead}>
          <View aria-hidden style={styles.avatar}>
            <Text variant="title" allowFontScaling={false}>
              {initialsOf(customerName)}
            </Text>
          </View>
          <View>
            <Text
              role="heading"
              variant="heading"
              color={palette.paper}
              centered
            >
              {customerName}
            </Text>
            <Text variant="small" color={palette.quietOnDark} centered>
              {captions.join('\n')}
            </Text>
          </View>
          <Badge onDark tone="brand" label={planName} />
        </Masthead>
      }
    >
      <Declarations query={declarations} />
      <NotificationChoices />
      <GroupTitle quiet>{t('profile.provider.title')}</GroupTitle>
      <RowCard
        icon="phone-outline"
        title={t('profile.provider.call', { name: provider.name })}
        detail={provider.supportPhone}
        onPress={() => callProvider(provider)}
      />
      <AccountActions />
      <Text variant="small" color={palette.quiet} centered>
        {t('profile.version', { version })}
      </Text>
    </Page>
  );
}

const styles = StyleSheet.create({
  masthead: { alignItems: 'center', gap: space.snug, paddingBottom: 20 },
  avatar: {
    width: 68,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.spark,
  },
});

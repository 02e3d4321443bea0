import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { palette, size, space } from '../../constants';
import { momentText } from '../../utils/dateText';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Tappable } from '../controls/Tappable';
import { useOutdatedCause } from './OutdatedBanner';

/** Closes a list with its age and a way to refresh for those who cannot pull. */
export function RefreshLine({ query, onRefresh = query.refetch }) {
  const { t } = useTranslation();
  if (useOutdatedCause(query) || !query.data) {
    return null;
  }
  const age = query.isFetching
    ? t('common.refreshing')
    : t('common.updated', { when: momentText(query.data.fetchedAt) });
  return (
    <Tappable
      aria-label={`${t('common.refresh')}. ${age}`}
      onPress={() => onRefresh()}
      style={styles.line}
    >
      <Icon name="refresh" size={16} color={palette.bronze} />
      <Text variant="small" color={palette.quiet}>
        {age}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tight,
    minHeight: size.touch,
  },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Button, Card, Text, useCopy } from '../../../components';
import { palette } from '../../../constants';

/** What is about to change, with the password in plain sight: a typo locks the household out. */
export function ChangeReview({ changes, contractName }) {
  const { t } = useTranslation();
  const copy = useCopy();

  return (
    <>
      {contractName && <Badge tone="brand" label={contractName} />}
      <Card style={styles.card}>
        {Object.entries(changes).map(([field, value]) => (
          <View key={field}>
            <Text variant="eyebrow" color={palette.quiet}>
              {t(`router.fields.${field}`)}
            </Text>
            <Text selectable variant="barTitle">
              {value}
            </Text>
            {value !== value.trim() && (
              <Text variant="small" color={palette.bronze}>
                {t('common.edgeSpace')}
              </Text>
            )}
          </View>
        ))}
        {changes.password && (
          <Button
            compact
            variant="outline"
            icon="content-copy"
            label={t('router.confirm.copy')}
            onPress={() =>
              copy(changes.password, {
                title: t('router.confirm.copied'),
              })
            }
          />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'stretch', backgroundColor: palette.page },
});

import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { obtainFile, PDF } from '../../api/download';
import {
  Button,
  Card,
  GroupTitle,
  IconButton,
  LoadFailure,
  OutdatedBanner,
  Row,
  RowGroup,
  RowsSkeleton,
  Text,
  useDownloadAndShare,
} from '../../components';
import { palette } from '../../constants';
import { pathSafe } from '../../store/contractKey';
import { dayAndTime, fullDay } from '../../utils/dateText';

const FIRST_SHOWN = 3;

function Declaration({
  declaration: { declarationId, periodStart, periodEnd, issuedAt, pdfUrl },
}) {
  const navigation = useNavigation();
  const downloadAndShare = useDownloadAndShare(obtainFile);
  const source = {
    url: pdfUrl,
    mimeType: PDF,
    path: `declarations/${pathSafe(declarationId)}/declaracao-${issuedAt}.pdf`,
  };
  const date = fullDay(issuedAt);
  return (
    <View style={styles.declaration}>
      <View style={styles.opener}>
        <Row
          icon="file-certificate-outline"
          title={t('profile.declarations.period', {
            start: dayAndTime(periodStart),
            end: dayAndTime(periodEnd),
          })}
          detail={t('profile.declarations.issued', { date })}
          trailing={null}
          onPress={() =>
            navigation.navigate('FileViewer', {
              title: t('profile.declarations.viewerTitle'),
              source,
            })
          }
        />
      </View>
      <IconButton
        icon="download-outline"
        label={t('profile.declarations.download', { date })}
        onPress={() => downloadAndShare(source)}
      />
    </View>
  );
}

export function Declarations({ query }) {
  const [shown, setShown] = useState(FIRST_SHOWN);
  const { declarations, incomplete } = query.data ?? {};
  const remark =
    (incomplete && 'incomplete') || (declarations?.length === 0 && 'none');

  return (
    <>
      <GroupTitle
        quiet
        action={
          <IconButton
            icon="refresh"
            label={t('common.refresh')}
            onPress={query.refetch}
          />
        }
      >
        {t('profile.declarations.title')}
      </GroupTitle>
      <OutdatedBanner query={query} />
      {!declarations &&
        (query.error ? (
          <LoadFailure query={query} />
        ) : (
          <RowsSkeleton count={1} />
        ))}
      {remark && (
        <Card>
          <Text variant="note" color={palette.quiet}>
            {t(`profile.declarations.${remark}`)}
          </Text>
        </Card>
      )}
      {declarations?.length > 0 && (
        <RowGroup>
          {declarations.slice(0, shown).map(declaration => (
            <Declaration
              key={declaration.declarationId}
              declaration={declaration}
            />
          ))}
          {declarations.length > shown && (
            <Button
              variant="link"
              label={t('profile.declarations.more')}
              onPress={() => setShown(shown * 4)}
            />
          )}
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  declaration: { flexDirection: 'row', alignItems: 'center' },
  opener: { flex: 1 },
});

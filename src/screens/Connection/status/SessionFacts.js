import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Columns,
  Card,
  Fact,
  IconTile,
  RowGroup,
  Text,
  useCopy,
} from '../../../components';
import { palette } from '../../../constants';
import { bytesText } from '../../../utils/numberText';

const TRAFFIC = { bytesDown: 'arrow-down', bytesUp: 'arrow-up' };

function Address({ kind, address }) {
  const { t } = useTranslation();
  const copy = useCopy();
  return address ? (
    <Fact
      label={kind}
      value={address}
      icon="content-copy"
      aria-label={t('connection.copyAddress', { kind, address })}
      onPress={() =>
        copy(address, { title: t('connection.addressCopied', { kind }) })
      }
    />
  ) : (
    <Fact
      label={kind}
      value={t('connection.noAddress')}
      valueColor={palette.quiet}
    />
  );
}

/** The traffic and addresses of a line that is up. */
export function SessionFacts({ reading }) {
  const { t } = useTranslation();
  return (
    <>
      <Columns>
        {Object.entries(TRAFFIC).map(([direction, icon]) => (
          <Card key={direction} accessible style={styles.traffic}>
            <IconTile icon={icon} />
            <View>
              <Text variant="heading" tabular>
                {bytesText(reading[direction])}
              </Text>
              <Text variant="small" color={palette.quiet}>
                {t(`connection.${direction}`)}
              </Text>
            </View>
          </Card>
        ))}
      </Columns>
      <RowGroup>
        <Address kind={t('connection.ipv4')} address={reading.ipv4} />
        <Address kind={t('connection.ipv6')} address={reading.ipv6} />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  traffic: { flexGrow: 1 },
});

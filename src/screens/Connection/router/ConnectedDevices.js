import { useTranslation } from 'react-i18next';
import { useGetDevicesQuery } from '../../../api/router';
import {
  Badge,
  GroupTitle,
  IconButton,
  Row,
  RowGroup,
  RowsSkeleton,
  Text,
} from '../../../components';
import { palette } from '../../../constants';
import { useContract } from '../../../store/ActiveContract';
import { errorText } from '../../../utils/errorText';

const BANDS = { 2.4: 'slow', 5: 'fast', wired: 'wired' };

// Routers report only a name, so the picture is a guess from it.
const ICONS = [
  [/tv|chromecast|roku/i, 'television'],
  [/celular|phone|galaxy|android|moto|redmi/i, 'cellphone'],
  [/book|laptop|desktop|pc/i, 'laptop'],
];
const iconFor = hostname =>
  ICONS.find(([pattern]) => pattern.test(hostname))?.[1] ?? 'devices';

export function ConnectedDevices() {
  const { t } = useTranslation();
  const { data, error, refetch } = useGetDevicesQuery(useContract());
  const devices = error ? undefined : data?.devices;
  const remark = error
    ? errorText(error)
    : (data?.incomplete && t('router.devices.incomplete')) ||
      (devices?.length === 0 && t('router.devices.none'));

  return (
    <>
      <GroupTitle
        action={
          <IconButton
            icon="refresh"
            label={t('common.refresh')}
            onPress={refetch}
          />
        }
      >
        {[t('router.devices.title'), devices?.length]
          .filter(Boolean)
          .join(' · ')}
      </GroupTitle>
      {!devices && !error && <RowsSkeleton count={2} />}
      {remark && (
        <Text variant="note" color={palette.quiet}>
          {remark}
        </Text>
      )}
      {devices?.length > 0 && (
        <RowGroup>
          {devices.map(({ mac, hostname, ip, band }, index) => (
            <Row
              key={index}
              icon={iconFor(hostname)}
              title={hostname || t('router.devices.unnamed')}
              detail={[ip, mac]}
              trailing={
                <Badge label={t(`router.devices.bands.${BANDS[band]}`)} />
              }
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}

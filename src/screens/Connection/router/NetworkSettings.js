import { useTranslation } from 'react-i18next';
import { useGetWifiQuery } from '../../../api/router';
import {
  Bone,
  LoadFailure,
  Page,
  Skeleton,
  TitleBar,
  useContractName,
} from '../../../components';
import { size } from '../../../constants';
import { useContract } from '../../../store/ActiveContract';
import { ConnectedDevices } from './ConnectedDevices';
import { WifiForm } from './WifiForm';

export function NetworkSettings() {
  const { t } = useTranslation();
  const query = useGetWifiQuery(useContract());
  return (
    <Page
      bar={<TitleBar title={t('router.title')} subtitle={useContractName()} />}
    >
      {query.data && (
        <>
          <WifiForm current={query.data} />
          <ConnectedDevices />
        </>
      )}
      {!query.data && query.error && (
        <LoadFailure query={query} title={t('router.loadFailed')} />
      )}
      {!query.data && !query.error && (
        <Skeleton>
          <Bone height={210} />
          <Bone height={130} />
          <Bone height={size.button} />
        </Skeleton>
      )}
    </Page>
  );
}

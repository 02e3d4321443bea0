import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '../../../components';

/** The ways to pay beside the one that the hero leads with. */
export function OtherWays({ ways, pixFailed }) {
  const { t } = useTranslation();
  const row = (way, icon) => (
    <Row
      icon={icon}
      title={t(`paying.${way}`)}
      detail={t(`paying.${way}Detail`)}
      onPress={ways[way]}
    />
  );

  return pixFailed ? (
    <RowGroup>
      {ways.boleto && row('downloadSlip', 'file-download-outline')}
      <Row
        icon="refresh"
        title={t('paying.noPix.retry')}
        onPress={ways.copyPix}
      />
    </RowGroup>
  ) : (
    <RowGroup>
      {row('showQr', 'qrcode')}
      {ways.boleto && row('copyBoleto', 'barcode')}
      {row('downloadSlip', 'file-download-outline')}
    </RowGroup>
  );
}

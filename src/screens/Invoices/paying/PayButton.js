import { shownCents } from '@lampejo/domain/invoices';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { usePix } from './usePix';
import { useWaysToPay } from './useWaysToPay';

const ICONS = {
  copyPix: 'content-copy',
  copyBoleto: 'barcode',
  downloadSlip: 'file-download-outline',
};

/** One tap to the best way to pay a bill: its PIX, else its boleto line, else its slip. */
export function PayButton({ invoice, unguarded, variant = 'gold', ...props }) {
  const { t } = useTranslation();
  const { error } = usePix(invoice);
  const ways = useWaysToPay(invoice, { unguarded });
  if (shownCents(invoice) === 0) {
    return <Button disabled label={t('paying.nothingToPay')} {...props} />;
  }
  const fallback = ways.boleto ? 'copyBoleto' : 'downloadSlip';
  const way = error ? fallback : 'copyPix';
  return (
    <Button
      variant={variant}
      icon={ICONS[way]}
      label={t(`paying.${way}`)}
      onPress={ways[way]}
      {...props}
    />
  );
}

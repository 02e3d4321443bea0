import { downloadOrSaved, PDF } from '../../../api/download';
import { useDownloadAndShare } from '../../../components';
import { pathSafe } from '../../../store/contractKey';

/** Returns a function that saves an invoice's slip and opens the share sheet. */
export function useSlip() {
  const downloadAndShare = useDownloadAndShare(downloadOrSaved);
  return ({ invoiceId, pdfUrl, referenceMonth }) =>
    downloadAndShare({
      url: pdfUrl,
      path: `slips/${pathSafe(invoiceId)}/boleto-${referenceMonth}.pdf`,
      mimeType: PDF,
    });
}

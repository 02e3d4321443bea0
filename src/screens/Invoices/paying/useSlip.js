import { PDF } from '../../../api/download';
import { useDownloadAndShare } from '../../../components';

/** Returns a function that saves an invoice's slip and opens the share sheet. */
export function useSlip() {
  const downloadAndShare = useDownloadAndShare();
  return ({ pdfUrl, referenceMonth }) =>
    downloadAndShare({
      url: pdfUrl,
      path: `boleto-${referenceMonth}.pdf`,
      mimeType: PDF,
    });
}

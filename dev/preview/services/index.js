import { toBlob } from 'html-to-image';
import { blobTransfer } from '../../../src/services/blobTransfer';
import { severable } from '../../severable-adapter';
import { conditions, onCondition } from '../conditions';
import { files } from './files';
import { lifecycle } from './lifecycle';
import { keychain, storage } from './local-storage';
import { notifications } from './notifications';
import { PdfView } from './PdfView';
import { pickers } from './pickers';
import { share } from './share';

const network = {
  onChange(listener) {
    listener(conditions().network);
    return onCondition('network', listener);
  },
};

const backButton = {
  intercept(onPress) {
    const onKey = ({ key }) => key === 'Escape' && onPress();
    window.addEventListener('keyup', onKey);
    return () => window.removeEventListener('keyup', onKey);
  },
};

async function captureView(element) {
  const image = await toBlob(element, { pixelRatio: 2, style: { margin: 0 } });
  return new Uint8Array(await image.arrayBuffer());
}

export const browserServices = {
  apiUrl: '/api',
  httpAdapter: severable('xhr', () => conditions().network !== 'none'),
  clipboard: { write: text => navigator.clipboard.writeText(text) },
  transfer: blobTransfer,
  backButton,
  captureView,
  files,
  keychain,
  lifecycle,
  network,
  notifications,
  PdfView,
  pickers,
  share,
  storage,
};

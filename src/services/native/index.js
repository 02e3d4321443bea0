import AsyncStorage from '@react-native-async-storage/async-storage';
import { backButton } from './backButton';
import { backgroundRefresh } from './backgroundRefresh';
import { captureView } from './captureView';
import { clipboard } from './clipboard';
import { files } from './files';
import { httpAdapter } from './httpAdapter';
import { keychain } from './keychain';
import { lifecycle } from './lifecycle';
import { network } from './network';
import { notifications } from './notifications';
import { PdfView } from './PdfView';
import { pickers } from './pickers';
import { share } from './share';
import { transfer } from './transfer';

export const nativeServices = {
  apiUrl: process.env.LAMPEJO_API_URL,
  storage: AsyncStorage,
  backButton,
  backgroundRefresh,
  captureView,
  clipboard,
  files,
  httpAdapter,
  keychain,
  lifecycle,
  network,
  notifications,
  PdfView,
  pickers,
  share,
  transfer,
};

import AsyncStorage from '@react-native-async-storage/async-storage';
import { backButton } from './backButton';
import { backgroundRefresh } from './backgroundRefresh';
import { captureView } from './captureView';
import { clipboard } from './clipboard';
import { files } from './files';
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
  // fetch resolves through a timer, and timers stand still in the background.
  httpAdapter: 'xhr',
  storage: AsyncStorage,
  backButton,
  backgroundRefresh,
  captureView,
  clipboard,
  files,
  keychain,
  lifecycle,
  network,
  notifications,
  PdfView,
  pickers,
  share,
  transfer,
};

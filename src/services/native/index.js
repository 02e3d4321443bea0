import AsyncStorage from '@react-native-async-storage/async-storage';
import { backButton } from './backButton';
import { captureView } from './captureView';
import { clipboard } from './clipboard';
import { files } from './files';
import { keychain } from './keychain';
import { lifecycle } from './lifecycle';
import { network } from './network';
import { share } from './share';

export const nativeServices = {
  apiUrl: process.env.LAMPEJO_API_URL,
  // fetch resolves through a timer, and timers stand still in the background.
  httpAdapter: 'xhr',
  storage: AsyncStorage,
  backButton,
  captureView,
  clipboard,
  files,
  keychain,
  lifecycle,
  network,
  share,
};

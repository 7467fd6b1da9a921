import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Linking, Share } from 'react-native';
import Config from 'react-native-config';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { createConnectivity } from './connectivity';
import { files } from './files';
import NativeDatePicker from './NativeDatePicker';
import NativePdfView from './NativePdfView';
import { applyLayoutDirection, getDeviceLanguage } from './locale';
import { tokenStore } from './tokenStore';

/** @type {import('./PlatformContext').Platform} */
export const nativePlatform = {
  apiUrl: Config.API_URL,
  deviceLanguage: getDeviceLanguage(),
  safeAreaMetrics: initialWindowMetrics,
  tokenStore,
  storage: createAsyncStorage('marsa'),
  connectivity: createConnectivity(Config.API_URL),
  applyLayoutDirection,
  files,
  shareText: message => Share.share({ message }),
  openSettings: () => Linking.openSettings(),
  DatePicker: NativeDatePicker,
  PdfView: NativePdfView,
};

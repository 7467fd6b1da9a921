import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Linking, Share } from 'react-native';
import Config from 'react-native-config';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { createConnectivity } from './connectivity';
import { createCrashReporter } from './crashReporter';
import { files } from './files';
import NativeDatePicker from './NativeDatePicker';
import NativePdfView from './NativePdfView';
import { applyLayoutDirection, getDeviceLanguage } from './locale';
import { tokenStore } from './tokenStore';

const apiUrl = Config.API_URL.replace(/\/$/, '');

/** @type {import('./PlatformContext').Platform} */
export const nativePlatform = {
  apiUrl,
  crashReporter: createCrashReporter({
    dsn: Config.SENTRY_DSN,
    release: Config.SENTRY_RELEASE,
  }),
  deviceLanguage: getDeviceLanguage(),
  safeAreaMetrics: initialWindowMetrics,
  tokenStore,
  storage: createAsyncStorage('marsa'),
  connectivity: createConnectivity(apiUrl),
  openSocket: url => new WebSocket(url),
  applyLayoutDirection,
  files,
  shareText: message => Share.share({ message }),
  openUrl: url => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  DatePicker: NativeDatePicker,
  PdfView: NativePdfView,
};

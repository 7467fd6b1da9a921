import { createNavigationContainerRef } from '@react-navigation/native';
import BrowserDatePicker from './BrowserDatePicker';
import { browserFiles } from './browserFiles';
import BrowserPdfView from './BrowserPdfView';

const TOKEN_KEY = 'preview:token';
const DIRECTION_KEY = 'preview:direction';

const deviceLanguage = navigator.language.startsWith('ar') ? 'ar' : 'en';

/** As on a phone, the direction follows the device's language until the app sets one. */
export const getLayoutDirection = () =>
  localStorage.getItem(DIRECTION_KEY) ??
  (deviceLanguage === 'ar' ? 'rtl' : 'ltr');

function subscribeToConnectivity(listener) {
  const notify = () => listener(navigator.onLine);
  const abortController = new AbortController();
  window.addEventListener('online', notify, { signal: abortController.signal });
  window.addEventListener('offline', notify, {
    signal: abortController.signal,
  });
  notify();
  return () => abortController.abort();
}

/** @type {import('../../src/platform/PlatformContext').Platform} */
export const browserPlatform = {
  apiUrl: `${location.origin}/api`,
  deviceLanguage,
  navigationRef: createNavigationContainerRef(),
  tokenStore: {
    getToken: async () => localStorage.getItem(TOKEN_KEY),
    setToken: async token => localStorage.setItem(TOKEN_KEY, token),
    clearToken: async () => localStorage.removeItem(TOKEN_KEY),
  },
  storage: {
    getItem: async key => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async key => localStorage.removeItem(key),
    getAllKeys: async () => Object.keys(localStorage),
  },
  connectivity: { subscribe: subscribeToConnectivity },
  openSocket: url => new WebSocket(url),
  applyLayoutDirection(isRtl) {
    const direction = isRtl ? 'rtl' : 'ltr';
    if (direction !== getLayoutDirection()) {
      localStorage.setItem(DIRECTION_KEY, direction);
      location.reload();
    }
  },
  crashReporter: { reportError: console.error, setUserId() {} },
  files: browserFiles,
  shareText: async text => console.info('Shared text:', text),
  openUrl: async url => {
    window.open(url, '_blank', 'noopener');
  },
  openSettings: async () => console.info('Opened the system settings'),
  DatePicker: BrowserDatePicker,
  PdfView: BrowserPdfView,
};

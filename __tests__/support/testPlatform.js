import { TextInput, View } from 'react-native';
import { createTestFiles } from './testFiles';

export function createMemoryStorage() {
  const items = new Map();
  return {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
    removeItem: async key => items.delete(key),
    getAllKeys: async () => [...items.keys()],
  };
}

function createConnectivity() {
  const listeners = new Set();
  let isOnline = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setOnline(value) {
      isOnline = value;
      listeners.forEach(listener => listener(isOnline));
    },
  };
}

/** Selects the date that a test types into it. */
function TestDatePicker({ onSelect }) {
  return <TextInput aria-label="Date picker" onChangeText={onSelect} />;
}

function TestPdfView({ uri, label, onError }) {
  return <View testID={uri} aria-label={label} onError={onError} />;
}

export function createTestPlatform(overrides) {
  const keychain = createMemoryStorage();
  return {
    deviceLanguage: 'en',
    safeAreaMetrics: {
      frame: { x: 0, y: 0, width: 390, height: 844 },
      insets: { top: 47, right: 0, bottom: 34, left: 0 },
    },
    tokenStore: {
      getToken: () => keychain.getItem('token'),
      setToken: token => keychain.setItem('token', token),
      clearToken: () => keychain.removeItem('token'),
    },
    storage: createMemoryStorage(),
    connectivity: createConnectivity(),
    // The socket stays silent until a test calls its `onmessage`.
    openSocket: jest.fn(() => ({ send: jest.fn(), close: jest.fn() })),
    applyLayoutDirection: jest.fn(),
    crashReporter: { reportError: jest.fn(), setUserId: jest.fn() },
    files: createTestFiles(),
    shareText: jest.fn(async () => {}),
    openUrl: jest.fn(async () => {}),
    openSettings: jest.fn(async () => {}),
    DatePicker: TestDatePicker,
    PdfView: TestPdfView,
    ...overrides,
  };
}

import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import AppToast from './src/components/AppToast';
import ErrorBoundary from './src/components/ErrorBoundary';
import SplashScreen from './src/components/SplashScreen';
import AppNavigator from './src/navigation/AppNavigator';
import { PlatformContext } from './src/platform/PlatformContext';
import { createServices } from './src/session/createServices';
import { ApiClientContext } from './src/session/contexts';
import SessionEffects from './src/session/SessionEffects';

/** @param {{ platform: import('./src/platform/PlatformContext').Platform }} props */
export default function App({ platform }) {
  const [services, setServices] = useState(null);

  useEffect(() => {
    createServices(platform).then(setServices);
  }, [platform]);

  if (!services) {
    return <SplashScreen />;
  }
  return (
    <PlatformContext value={platform}>
      <StoreProvider store={services.store}>
        <I18nextProvider i18n={services.i18n}>
          <ApiClientContext value={services.apiClient}>
            <GestureHandlerRootView>
              <SafeAreaProvider initialMetrics={platform.safeAreaMetrics}>
                <StatusBar barStyle="dark-content" />
                <SessionEffects />
                <ErrorBoundary onError={platform.crashReporter.reportError}>
                  <AppNavigator />
                </ErrorBoundary>
                <AppToast />
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </ApiClientContext>
        </I18nextProvider>
      </StoreProvider>
    </PlatformContext>
  );
}

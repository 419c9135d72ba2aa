import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ErrorBoundary } from './src/components/common/ErrorBoundary';
import { AppNavigation } from './src/components/navigation/AppNavigation';
import { ServicesContext } from './src/hooks/useServices';
import { startApp } from './src/store/actions/appActions';
import { fontAssets } from './src/ui/fontAssets';

/** The entry point creates `store` from `services`, and shares it with the background tasks. */
export function App({ services, store, navigationRef }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => store.dispatch(startApp()), [store]);

  useEffect(() => {
    if (isReady) services.splashScreen.hide();
  }, [isReady, services]);

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <StatusBar style="auto" />
              <ErrorBoundary onError={services.crashReporter.recordError}>
                {isReady && <AppNavigation navigationRef={navigationRef} />}
              </ErrorBoundary>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
}

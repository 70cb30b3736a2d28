import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { createAppClient } from './auth/app-client';
import { createClientDependencies } from './auth/client-dependencies';
import type { AppClient } from './auth/types';
import { DoubleTapGuard, ErrorBoundary, ToastHost } from './components';
import { ServicesContext, type Services } from './context';
import { AppearanceProvider } from './context/AppearanceProvider';
import { createPreferencesStore } from './context/preferences-store';
import { createToastStore } from './context/toast-store';
import { LaunchScreen } from './features/auth/LaunchScreen';
import { RootNavigator } from './navigation/RootNavigator';
import type { PlatformServices } from './platform';

interface AppProps {
  platform: PlatformServices;
  /** Defaults to a client that talks to `platform.serverUrl`. */
  client?: AppClient;
}

function createServices({ platform, client }: AppProps): Services {
  return {
    platform,
    client: client ?? createAppClient(createClientDependencies(platform)),
    preferences: createPreferencesStore(platform.storage),
    toasts: createToastStore(),
  };
}

export function App(props: AppProps): ReactElement {
  const [services] = useState(() => createServices(props));
  const { client, preferences, platform } = services;
  const hasPreferences = useStore(preferences, (state) => state.isLoaded);

  useEffect(() => {
    const { recordError } = platform.crashReporter;
    preferences.getState().loadPreferences().catch(recordError);
    client.start().catch(recordError);
    return () => void client.stop();
  }, [client, preferences, platform]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <AppearanceProvider>
              <DoubleTapGuard>
                <ErrorBoundary onError={platform.crashReporter.recordError}>
                  {hasPreferences ? <RootNavigator /> : <LaunchScreen />}
                  <ToastHost />
                </ErrorBoundary>
              </DoubleTapGuard>
            </AppearanceProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

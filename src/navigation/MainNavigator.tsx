import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { OpenStoreProvider } from '../context/OpenStoreProvider';
import { ChangesScreen } from '../features/sync-status/ChangesScreen';
import { StoreLoadingScreen } from '../features/sync-status/StoreLoadingScreen';
import type { SyncEngine } from '../sync/types';
import { adminScreens } from './admin-screens';
import { dailyScreens } from './daily-screens';
import { entryScreens } from './entry-screens';
import { MainStack } from './main-stack';
import { TabNavigator } from './TabNavigator';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

export function MainNavigator({ engine }: { engine: SyncEngine }): ReactElement {
  const isReady = useStore(engine.status, (status) => status.phase === 'ready');
  if (!isReady) return <StoreLoadingScreen engine={engine} />;
  return (
    <OpenStoreProvider engine={engine}>
      <ThemedNavigationContainer>
        <MainStack.Navigator screenOptions={{ headerShown: false }}>
          <MainStack.Screen name="Tabs" component={TabNavigator} />
          <MainStack.Screen name="Changes" component={ChangesScreen} />
          {entryScreens}
          {dailyScreens}
          {adminScreens}
        </MainStack.Navigator>
      </ThemedNavigationContainer>
    </OpenStoreProvider>
  );
}

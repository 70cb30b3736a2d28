import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useClient } from '../context';
import { LaunchScreen } from '../features/auth/LaunchScreen';
import { AuthNavigator } from './AuthNavigator';
import { MainNavigator } from './MainNavigator';

export function RootNavigator(): ReactElement {
  const session = useStore(useClient().session);
  switch (session.phase) {
    case 'starting':
      return <LaunchScreen />;
    case 'signedOut':
      return <AuthNavigator />;
    case 'signedIn':
      return <MainNavigator engine={session.engine} />;
  }
}

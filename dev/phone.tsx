// The entry point of debug builds: the real device adapters, the development server and a fake store.
import { registerRootComponent } from 'expo';
import { App } from '../src/App';
import { createNativePlatform } from '../src/platform/native';
import { createFakeBilling } from './stand-ins/fake-billing';

const platform = createNativePlatform({
  serverUrl: process.env.EXPO_PUBLIC_DEV_SERVER_URL ?? 'http://localhost:3000',
  crashReporter: { recordError: (error) => console.error(error) },
  billing: createFakeBilling(),
});

registerRootComponent(() => <App platform={platform} />);

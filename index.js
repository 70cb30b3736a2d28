// The entry point of release builds. Debug builds load dev/phone.tsx.
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { createNativePlatform } from './src/platform/native';
import { createCrashlyticsReporter } from './src/platform/native/crash-reporter';
import { getConfiguredServerUrl } from './src/platform/native/server-url';

const platform = createNativePlatform({
  crashReporter: createCrashlyticsReporter(),
  serverUrl: getConfiguredServerUrl(),
  billing: null,
});

registerRootComponent(() => createElement(App, { platform }));

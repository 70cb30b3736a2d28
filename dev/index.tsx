// The entry point of the browser preview.
import { registerRootComponent } from 'expo';
import { App } from '../src/App';
import { mountControlPanel } from './preview/control-panel';
import { loadFonts } from './preview/fonts';
import { createPreviewPlatform } from './preview/preview-platform';

const DEFAULT_SERVER_URL = 'http://localhost:3000';

async function startPreview(): Promise<void> {
  const serverUrl = new URLSearchParams(location.search).get('server') ?? DEFAULT_SERVER_URL;
  const [platform] = await Promise.all([createPreviewPlatform(serverUrl), loadFonts()]);
  window.shelfroundPreview = platform;
  // Automated browsers use `window.shelfroundPreview`, and their screenshots show the app alone.
  if (!navigator.webdriver) await mountControlPanel(platform);
  registerRootComponent(() => <App platform={platform} />);
}

void startPreview();

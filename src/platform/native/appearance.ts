import { Appearance } from 'react-native';
import type { SystemAppearance } from '..';

export function createNativeAppearance(): SystemAppearance {
  return {
    setTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  };
}

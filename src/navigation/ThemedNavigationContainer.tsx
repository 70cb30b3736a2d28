import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useColors } from '../theme';

/** Gives screen transitions the theme's background, so that they never flash white. */
export function ThemedNavigationContainer({ children }: { children: ReactNode }): ReactElement {
  const { background } = useColors();
  const theme = useMemo<Theme>(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  return <NavigationContainer theme={theme}>{children}</NavigationContainer>;
}

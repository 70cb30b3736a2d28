import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { colorsByScheme, type Colors, type ColorScheme } from './colors';

/** Provide `dark` to keep a subtree dark in both themes, as the camera screens do. */
export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColors(): Colors {
  return colorsByScheme[useContext(ColorSchemeContext)];
}

/** Builds a style sheet for each color scheme and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(colorsByScheme.light)),
    dark: StyleSheet.create(buildStyles(colorsByScheme.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useContext(ColorSchemeContext)];
  };
}

import { Appearance } from 'react-native';
import { createNativeAppearance } from './appearance';

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('passes the theme %s as the color scheme %s', (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  createNativeAppearance().setTheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

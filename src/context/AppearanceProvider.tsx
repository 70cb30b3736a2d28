import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { createI18n } from '../i18n/create-i18n';
import { createFormatter } from '../i18n/formatter';
import { getSupportedLanguage } from '../i18n/languages';
import { FormatterContext } from '../i18n/use-formatter';
import { ColorSchemeContext } from '../theme';
import { usePlatform, usePreferences } from './services';

/** Provides the color scheme, texts and formats that the preferences or the device select. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const { appearance, locale } = usePlatform();
  const preferences = usePreferences();
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preferences.theme === 'system' ? deviceScheme : preferences.theme;
  useEffect(() => {
    appearance.setTheme(preferences.theme);
  }, [appearance, preferences.theme]);

  const { languageTag, dateOrder } = locale.getDeviceLocale();
  const language =
    preferences.language === 'system' ? getSupportedLanguage(languageTag) : preferences.language;
  const i18n = useMemo(() => createI18n(language), [language]);
  const formatter = useMemo(() => createFormatter(language, dateOrder), [language, dateOrder]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <I18nextProvider i18n={i18n}>
        <FormatterContext value={formatter}>{children}</FormatterContext>
      </I18nextProvider>
    </ColorSchemeContext>
  );
}

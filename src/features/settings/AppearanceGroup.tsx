import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow, OptionSheet, RowGroup, SegmentedControl } from '../../components';
import { usePreferences } from '../../context';
import { LANGUAGES, type Language } from '../../i18n/languages';
import { spacing } from '../../theme';
import { useSavePreferences } from './use-save-preferences';

const THEMES = ['system', 'light', 'dark'] as const;

// Each name is in its own language, so that a user finds it whichever language is active.
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', ru: 'Русский' };

export function AppearanceGroup(): ReactElement {
  const { t } = useTranslation();
  const { theme, language } = usePreferences();
  const savePreferences = useSavePreferences();
  const [isPickingLanguage, setIsPickingLanguage] = useState(false);
  const languageNames = { system: t('settings.deviceLanguage'), ...LANGUAGE_NAMES };
  return (
    <>
      <RowGroup title={t('settings.appearanceGroup')}>
        <View>
          <ListRow icon="contrast-outline" title={t('settings.theme')} />
          <View style={styles.themes}>
            <SegmentedControl
              options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
              value={theme}
              onChange={(value) => savePreferences({ theme: value })}
            />
          </View>
        </View>
        <ListRow
          icon="language-outline"
          title={t('settings.language')}
          subtitle={languageNames[language]}
          onPress={() => setIsPickingLanguage(true)}
        />
      </RowGroup>
      {isPickingLanguage && (
        <OptionSheet
          title={t('settings.language')}
          options={(['system', ...LANGUAGES] as const).map((value) => ({
            value,
            label: languageNames[value],
          }))}
          value={language}
          onSelect={(value) => savePreferences({ language: value })}
          onClose={() => setIsPickingLanguage(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  themes: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});

import { useTranslation } from 'react-i18next';
import { usePreferences, useShowToast } from '../../context';
import type { Preferences } from '../../context/preferences-store';

/** Returns a function that saves preferences, and tells the user when they cannot be stored. */
export function useSavePreferences(): (changes: Partial<Preferences>) => void {
  const { t } = useTranslation();
  const { updatePreferences } = usePreferences();
  const showToast = useShowToast();
  return (changes) => {
    updatePreferences(changes).catch(() => showToast({ message: t('errors.storage_full') }));
  };
}

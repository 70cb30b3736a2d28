import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform, usePreferences } from '../../context';
import type { MainScreenProps } from '../../navigation/routes';

/** Keeps the scheduled reminder in line with the preferences, and opens Today when it is tapped. */
export function useDailyReminder(): void {
  const { t } = useTranslation();
  const navigation = useNavigation<MainScreenProps<'Tabs'>['navigation']>();
  const { reminders, crashReporter } = usePlatform();
  const { enabled, time } = usePreferences().reminder;

  // Also runs on each start and, through `t`, on a change of language.
  useEffect(() => {
    const update = enabled
      ? reminders.scheduleDaily({
          time,
          title: t('settings.reminder.notificationTitle'),
          body: t('settings.reminder.notificationBody'),
          channelName: t('settings.reminder.channelName'),
        })
      : reminders.cancelDaily();
    update.catch(crashReporter.recordError);
  }, [reminders, crashReporter, enabled, time, t]);

  useEffect(() => {
    return reminders.subscribeToTaps(() => {
      navigation.setParams({ screen: 'Today' });
      // Unlike `popTo`, `pop` lets a form with unsaved input ask before it is closed.
      const pushedScreenCount = navigation.getState().index;
      if (pushedScreenCount > 0) navigation.pop(pushedScreenCount);
    });
  }, [reminders, navigation]);
}

import { useEffect, useState } from 'react';
import { usePlatform, usePreferences } from '../../context';
import type { PermissionStatus } from '../../platform';
import { useSavePreferences } from './use-save-preferences';

interface ReminderSettings {
  isEnabled: boolean;
  /** True when the system does not let the app show notifications. */
  isDenied: boolean;
  time: string;
  setEnabled: (enabled: boolean) => void;
  setTime: (time: string) => void;
  openSystemSettings: () => void;
}

export function useReminderSettings(): ReminderSettings {
  const { reminders, appState, crashReporter } = usePlatform();
  const { permission } = reminders;
  const { recordError } = crashReporter;
  const { reminder } = usePreferences();
  const savePreferences = useSavePreferences();
  const [status, setStatus] = useState<PermissionStatus | null>(null);
  const [wasPrompted, setWasPrompted] = useState(false);

  useEffect(() => {
    const updateStatus = (): void => void permission.getStatus().then(setStatus, recordError);
    updateStatus();
    return appState.subscribe(updateStatus);
  }, [permission, appState, recordError]);

  async function changeEnabled(enabled: boolean): Promise<void> {
    if (enabled) {
      const nextStatus = await permission.request();
      setStatus(nextStatus);
      setWasPrompted(true);
      if (nextStatus !== 'granted') return;
    }
    savePreferences({ reminder: { ...reminder, enabled } });
  }

  // Android reports a declined or revoked permission as `requestable`.
  const wasRefused = status === 'requestable' && (wasPrompted || reminder.enabled);
  const isDenied = wasRefused || status === 'blocked' || status === 'unavailable';
  return {
    isEnabled: reminder.enabled && !isDenied,
    isDenied,
    time: reminder.time,
    setEnabled: (enabled) => void changeEnabled(enabled).catch(recordError),
    setTime: (time) => savePreferences({ reminder: { ...reminder, time } }),
    openSystemSettings: () => void permission.openSettings().catch(recordError),
  };
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, ListRow, RowGroup, SwitchRow } from '../../components';
import { usePlatform } from '../../context';
import { useFormatter } from '../../i18n/use-formatter';
import { useReminderSettings } from './use-reminder-settings';

export function ReminderGroup(): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { DateTimePicker } = usePlatform();
  const reminder = useReminderSettings();
  const [isPickingTime, setIsPickingTime] = useState(false);
  return (
    <>
      <RowGroup title={t('settings.reminder.group')}>
        <SwitchRow
          icon="notifications-outline"
          title={t('settings.reminder.title')}
          subtitle={t('settings.reminder.hint')}
          value={reminder.isEnabled}
          disabled={reminder.isDenied}
          onChange={reminder.setEnabled}
        />
        {reminder.isEnabled && (
          <ListRow
            icon="time-outline"
            title={t('settings.reminder.time')}
            trailing={
              <AppText variant="title" color="primary">
                {formatTime(reminder.time)}
              </AppText>
            }
            onPress={() => setIsPickingTime(true)}
          />
        )}
        {reminder.isDenied && (
          <ListRow
            icon="notifications-off-outline"
            tone="warning"
            title={t('common.openSettings')}
            subtitle={t('settings.reminder.denied')}
            onPress={reminder.openSystemSettings}
          />
        )}
      </RowGroup>
      {isPickingTime && (
        <DateTimePicker
          mode="time"
          title={t('settings.reminder.time')}
          value={reminder.time}
          onCancel={() => setIsPickingTime(false)}
          onConfirm={(time) => {
            setIsPickingTime(false);
            reminder.setTime(time);
          }}
        />
      )}
    </>
  );
}

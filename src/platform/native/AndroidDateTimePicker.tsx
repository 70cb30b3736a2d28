import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from '..';
import { formatPickerValue, parseDateLimit, parsePickerValue } from './picker-value';

/** Opens the dialog once. The library's component resets the selection when a callback changes. */
export function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const { mode, value, minimumDate, maximumDate } = props;
  const confirmValue = useEffectEvent(props.onConfirm);
  const cancelPicker = useEffectEvent(props.onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: parsePickerValue(mode, value),
      minimumDate: parseDateLimit(minimumDate),
      maximumDate: parseDateLimit(maximumDate),
      is24Hour: getCalendars()[0].uses24hourClock ?? true,
      onValueChange: (_event, date) => confirmValue(formatPickerValue(mode, date)),
      onDismiss: () => cancelPicker(),
      onError: () => cancelPicker(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, value, minimumDate, maximumDate]);

  return null;
}

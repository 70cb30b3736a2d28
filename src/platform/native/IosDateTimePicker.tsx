import SystemPicker from '@react-native-community/datetimepicker';
import { useContext, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { DateTimePickerProps } from '..';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { ColorSchemeContext, useColors } from '../../theme';
import { formatPickerValue, parseDateLimit, parsePickerValue } from './picker-value';

/** iOS has only an inline picker, so the app presents it in a sheet. */
export function IosDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, title, minimumDate, maximumDate, onConfirm, onCancel } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const colorScheme = useContext(ColorSchemeContext);
  const [value, setValue] = useState(props.value);

  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label={t('common.done')} onPress={() => onConfirm(value)} />}
    >
      <SystemPicker
        testID="date-time-picker"
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={parsePickerValue(mode, value)}
        minimumDate={parseDateLimit(minimumDate)}
        maximumDate={parseDateLimit(maximumDate)}
        themeVariant={colorScheme}
        accentColor={colors.primary}
        onValueChange={(_event, date) => setValue(formatPickerValue(mode, date))}
        style={styles.picker}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });

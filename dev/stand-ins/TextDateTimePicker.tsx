import { useState, type ReactElement } from 'react';
import { Button, TextInput, View } from 'react-native';
import type { DateTimePickerProps } from '../../src/platform';

/** A picker for component tests: a text field labelled with `title`, and two buttons. */
export function TextDateTimePicker({
  title,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [text, setText] = useState(value);
  return (
    <View>
      <TextInput testID="date-time-picker" aria-label={title} value={text} onChangeText={setText} />
      <Button title="Cancel" onPress={onCancel} />
      <Button title="OK" onPress={() => onConfirm(text)} />
    </View>
  );
}

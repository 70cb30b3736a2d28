import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Field, useInputStyles, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldProps {
  /** The text of the current choice. */
  value: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** A field that opens a picker, such as an `OptionSheet` or the date picker. */
export function SelectField({
  value,
  placeholder = '',
  icon = 'chevron-down',
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const inputStyles = useInputStyles();
  const text = value ?? placeholder;
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text}`}
        onPress={onPress}
        style={[inputStyles.frame, styles.frame, Boolean(fieldProps.error) && inputStyles.invalid]}
      >
        <AppText color={value ? 'text' : 'textSecondary'} numberOfLines={1} style={styles.value}>
          {text}
        </AppText>
        <Icon name={icon} color="textSecondary" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  value: { flex: 1, fontSize: 16 },
});

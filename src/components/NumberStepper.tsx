import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { createThemedStyles, fonts, MAX_FONT_SCALE, radius, size, spacing } from '../theme';
import { IconButton } from './IconButton';

interface NumberStepperProps {
  /** What the number means. Read by screen readers; not shown. */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
}

/** An integer from `min` to `max`, changed with two buttons or typed. */
export function NumberStepper({
  label,
  value,
  min,
  max,
  step = 1,
  onChange,
}: NumberStepperProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  // Text below `min`, such as an empty field, is shown while typing and is not a value yet.
  const [incompleteText, setIncompleteText] = useState<string | null>(null);

  function changeValue(nextValue: number): void {
    setIncompleteText(null);
    onChange(Math.min(max, Math.max(min, nextValue)));
  }

  function handleText(text: string): void {
    const digits = text.replace(/\D/g, '');
    if (digits === '' || Number(digits) < min) setIncompleteText(digits);
    else changeValue(Number(digits));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        repeatable
        icon="remove"
        label={t('common.decrease', { label })}
        disabled={value <= min}
        onPress={() => changeValue(value - step)}
      />
      <TextInput
        aria-label={label}
        inputMode="numeric"
        selectTextOnFocus
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        value={incompleteText ?? String(value)}
        onChangeText={handleText}
        onBlur={() => setIncompleteText(null)}
        style={[styles.input, max > 999 && styles.wideInput]}
      />
      <IconButton
        repeatable
        icon="add"
        label={t('common.increase', { label })}
        disabled={value >= max}
        onPress={() => changeValue(value + step)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  input: {
    width: 64,
    minHeight: size.minTouchTarget,
    padding: 0,
    borderRadius: radius.sm,
    backgroundColor: colors.surfaceMuted,
    fontFamily: fonts.semiBold,
    fontSize: 18,
    textAlign: 'center',
    color: colors.text,
  },
  wideInput: { width: 104 },
}));

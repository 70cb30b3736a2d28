import { LIMITS, SHELF_LIFE_UNITS, type ShelfLife, type ShelfLifeUnit } from '@shelfround/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { MAX_FONT_SCALE, spacing, useColors } from '../theme';
import { Field, useInputStyles } from './Field';
import { SegmentedControl } from './SegmentedControl';

/** A shelf life as it is typed. An empty `amountText` means none. */
export interface ShelfLifeInput {
  amountText: string;
  unit: ShelfLifeUnit;
}

export function toShelfLifeInput(shelfLife: ShelfLife | null | undefined): ShelfLifeInput {
  return { amountText: String(shelfLife?.amount ?? ''), unit: shelfLife?.unit ?? 'days' };
}

/** Returns null when the amount is empty or invalid. */
export function parseShelfLifeInput({ amountText, unit }: ShelfLifeInput): ShelfLife | null {
  const amount = Number(amountText);
  const { min, max } = LIMITS.shelfLifeAmount;
  return Number.isInteger(amount) && amount >= min && amount <= max ? { amount, unit } : null;
}

export function isShelfLifeInputValid(input: ShelfLifeInput): boolean {
  return input.amountText === '' || parseShelfLifeInput(input) !== null;
}

export function isSameShelfLife(left?: ShelfLife | null, right?: ShelfLife | null): boolean {
  return left?.amount === right?.amount && left?.unit === right?.unit;
}

interface ShelfLifeFieldProps {
  value: ShelfLifeInput;
  hint: string;
  onChange: (value: ShelfLifeInput) => void;
}

export function ShelfLifeField({ value, hint, onChange }: ShelfLifeFieldProps): ReactElement {
  const { t } = useTranslation();
  const inputStyles = useInputStyles();
  const colors = useColors();
  const label = t('cardEdit.shelfLife.label');
  const isValid = isShelfLifeInputValid(value);
  const error = isValid ? undefined : t('cardEdit.shelfLife.invalid', LIMITS.shelfLifeAmount);
  const options = SHELF_LIFE_UNITS.map((unit) => ({
    value: unit,
    label: t(`cardEdit.shelfLife.${unit}`),
  }));

  return (
    <Field label={label} hint={hint} error={error}>
      <View style={styles.row}>
        <View style={[inputStyles.frame, styles.amount, !isValid && inputStyles.invalid]}>
          <TextInput
            aria-label={label}
            inputMode="numeric"
            placeholder="–"
            placeholderTextColor={colors.textSecondary}
            cursorColor={colors.primary}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            value={value.amountText}
            onChangeText={(amountText) => onChange({ ...value, amountText })}
            style={[inputStyles.input, styles.input]}
          />
        </View>
        <View style={styles.units}>
          <SegmentedControl
            options={options}
            value={value.unit}
            onChange={(unit) => onChange({ ...value, unit })}
          />
        </View>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  amount: { width: 72 },
  input: { paddingHorizontal: spacing.xs, textAlign: 'center' },
  units: { flexGrow: 1, maxWidth: '100%' },
});

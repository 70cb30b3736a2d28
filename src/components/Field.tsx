import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, radius, size, spacing, typography } from '../theme';
import { AppText } from './AppText';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

/** Puts a label above a control, and a hint or an error below it. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const note = error ?? hint;
  return (
    <View style={styles.field}>
      <AppText variant="captionStrong" color="textSecondary">
        {label}
      </AppText>
      {children}
      {note !== undefined && (
        <AppText
          role={error ? 'alert' : undefined}
          aria-live={error ? 'polite' : undefined}
          variant="caption"
          color={error ? 'danger' : 'textSecondary'}
        >
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });

export const useInputStyles = createThemedStyles((colors) => ({
  frame: {
    minHeight: size.buttonHeight,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.minTouchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: 16,
    color: colors.text,
  },
}));

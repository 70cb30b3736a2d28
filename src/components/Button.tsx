import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radius, size, spacing, useColors, type ColorName } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ButtonColors {
  foreground: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const COLORS_BY_VARIANT = {
  primary: { foreground: 'onAccent', background: 'accent' },
  outline: { foreground: 'primary', border: 'primary' },
  muted: { foreground: 'text', background: 'surfaceMuted' },
  text: { foreground: 'primary' },
  danger: { foreground: 'onDanger', background: 'danger' },
  dangerText: { foreground: 'danger' },
} satisfies Record<string, ButtonColors>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `primary` is amber, and a screen has at most one. */
  variant?: keyof typeof COLORS_BY_VARIANT;
  icon?: IconName;
  trailingIcon?: IconName;
  compact?: boolean;
  loading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  compact = false,
  loading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { foreground, background, border }: ButtonColors = COLORS_BY_VARIANT[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={onPress}
      style={[
        styles.button,
        !compact && styles.regular,
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1.5, borderColor: colors[border] },
        style,
      ]}
    >
      {loading && <ActivityIndicator color={colors[foreground]} />}
      {icon && !loading && <Icon name={icon} color={foreground} />}
      <AppText
        variant={compact ? 'bodyStrong' : 'button'}
        color={foreground}
        align="center"
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  regular: { minHeight: size.buttonHeight },
  label: { flexShrink: 1 },
});

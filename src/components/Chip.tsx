import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createThemedStyles, radius, spacing, tones, useColors, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Set it, true or false, on a chip that toggles. Such a chip has the checkbox role. */
  selected?: boolean;
  /** Tints the chip. A selected chip defaults to `primary`; an unselected one is never tinted. */
  tone?: Tone;
  icon?: IconName;
  trailingIcon?: IconName;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  selected,
  tone = selected ? 'primary' : undefined,
  icon,
  trailingIcon,
  disabled,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const tint = tone && selected !== false ? tones[tone] : undefined;
  const foreground = tint?.foreground ?? 'text';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          tint && { backgroundColor: colors[tint.background], borderColor: colors[foreground] },
        ]}
      >
        {icon && <Icon name={icon} size={16} color={foreground} />}
        <AppText variant="captionStrong" color={foreground} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={foreground} />}
      </View>
    </Touchable>
  );
}

interface ChipRowProps {
  children: ReactNode;
  /** Wraps onto several lines. Otherwise the row scrolls and extends to the screen's edges. */
  wrap?: boolean;
}

export function ChipRow({ children, wrap = false }: ChipRowProps): ReactElement {
  const styles = useStyles();
  if (wrap) return <View style={styles.wrappingRow}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollingRow}
      contentContainerStyle={styles.scrollingContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { justifyContent: 'center', maxWidth: 280 },
  chip: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scrollingRow: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollingContent: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
}));

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-label' | 'disabled'
> {
  title: string;
  /** A string, or nested `AppText` for mixed colors. */
  subtitle?: ReactNode;
  /** Truncates the subtitle, which otherwise wraps. */
  maxSubtitleLines?: number;
  /** Shown on a disc. Use `leading` for anything else, such as a thumbnail. */
  icon?: IconName;
  /** Tints the disc. `danger` also colors the title. */
  tone?: Tone;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; null shows nothing. Must not be a control. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  maxSubtitleLines,
  icon,
  tone,
  leading,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" color="textSecondary" />,
  ...touchableProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon ? <IconDisc icon={icon} tone={tone} /> : leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={tone === 'danger' ? tone : 'text'} numberOfLines={2}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="textSecondary" numberOfLines={maxSubtitleLines}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row} {...touchableProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: 2 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, tones, useColors, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** Makes the whole banner a button. */
  onPress?: () => void;
}

/** An inline message. With the tone `danger` it is announced as an alert. */
export function Banner({
  message,
  tone = 'neutral',
  icon = tone === 'danger' ? 'alert-circle-outline' : 'information-circle-outline',
  onPress,
}: BannerProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  const style = [styles.banner, { backgroundColor: colors[background] }];
  const content = (
    <>
      <Icon name={icon} color={foreground} />
      <AppText variant="captionStrong" style={styles.message}>
        {message}
      </AppText>
    </>
  );
  if (onPress) {
    return (
      <Touchable aria-live="polite" onPress={onPress} style={style}>
        {content}
        <Icon name="chevron-forward" size={16} color={foreground} />
      </Touchable>
    );
  }
  return (
    <View accessible role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite" style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.sm,
  },
  message: { flex: 1 },
});

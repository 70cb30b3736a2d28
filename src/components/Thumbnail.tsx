import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size as sizes, tones, useColors, type Tone } from '../theme';
import { AppText } from './AppText';

const INITIALS_TONES: Tone[] = ['primary', 'info', 'warning', 'purple', 'pink'];

/** Uses the words before the first number, so that "Strawberries 400 g" gives "S". */
function getInitials(name: string): string {
  const [leadingText = ''] = name.trim().split(/\s+\d/);
  const words = leadingText.split(/[\s"'«“(,.&/-]+/).filter(Boolean);
  const initials = words.slice(0, 2).map((word) => Array.from(word)[0]);
  return initials.join('').toUpperCase();
}

function getToneForName(name: string): Tone {
  const hash = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return INITIALS_TONES[hash % INITIALS_TONES.length] ?? 'primary';
}

interface ThumbnailProps {
  name: string;
  uri?: string | null;
  size?: number;
  /** A circle stands for a person. */
  shape?: 'square' | 'circle';
}

/** Shows the initials of `name` on a tint, covered by the image at `uri` once that has loaded. */
export function Thumbnail({
  name,
  uri,
  size = sizes.thumbnail,
  shape = 'square',
}: ThumbnailProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = tones[getToneForName(name)];
  const frameStyle = {
    width: size,
    height: size,
    borderRadius: shape === 'circle' ? radius.pill : radius.sm,
    backgroundColor: colors[background],
  };
  return (
    <View aria-hidden style={[styles.frame, frameStyle]}>
      <AppText
        variant="title"
        color={foreground}
        allowFontScaling={false}
        style={{ fontSize: size * 0.34, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </AppText>
      {uri ? (
        <Image source={uri} recyclingKey={uri} contentFit="cover" style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { createThemedStyles, radius, size, spacing, useColors } from '../../theme';
import { AppText } from '../AppText';

const HEIGHTS_BY_SHAPE = { barcode: 200, line: 120, square: 300 };

export type ViewfinderShape = keyof typeof HEIGHTS_BY_SHAPE;

/** Darkens the top and bottom of the camera picture, so that the controls stay readable. */
export function ViewfinderShade(): ReactElement {
  const { background } = useColors();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="shade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={background} stopOpacity={0.9} />
            <Stop offset="0.3" stopColor={background} stopOpacity={0} />
            <Stop offset="0.62" stopColor={background} stopOpacity={0} />
            <Stop offset="0.9" stopColor={background} stopOpacity={0.95} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#shade)" />
      </Svg>
    </View>
  );
}

interface ViewfinderProps {
  shape: ViewfinderShape;
  /** A text, or a control that replaces it. */
  hint: ReactNode;
}

/** The aiming frame over the camera picture. */
export function Viewfinder({ shape, hint }: ViewfinderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={[styles.frame, { height: HEIGHTS_BY_SHAPE[shape] }]} />
      <View style={styles.hintSlot}>
        {typeof hint === 'string' ? (
          <View style={styles.hint}>
            <AppText variant="captionStrong" align="center">
              {hint}
            </AppText>
          </View>
        ) : (
          hint
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  frame: {
    width: '84%',
    maxWidth: 300,
    flexShrink: 1,
    borderRadius: radius.lg,
    borderWidth: 3,
    borderColor: colors.primary,
    pointerEvents: 'none',
  },
  hintSlot: { minHeight: size.minTouchTarget, justifyContent: 'center' },
  hint: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
}));

import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createThemedStyles, radius, spacing } from '../theme';
import { RowGroup } from './RowGroup';

const PULSE_DURATION_MS = 800;

interface SkeletonListProps {
  rowCount?: number;
}

/** Placeholder rows for content that is loading. */
export function SkeletonList({ rowCount = 5 }: SkeletonListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={pulseStyle}
    >
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={[styles.block, styles.thumbnail]} />
            <View style={styles.lines}>
              <View style={[styles.block, styles.title]} />
              <View style={[styles.block, styles.subtitle]} />
            </View>
          </View>
        ))}
      </RowGroup>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
  block: { borderRadius: radius.sm, backgroundColor: colors.track },
  thumbnail: { width: 44, height: 44 },
  title: { width: '70%', height: 12 },
  subtitle: { width: '40%', height: 10 },
}));

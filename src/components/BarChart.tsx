import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../i18n/use-formatter';
import { MAX_FIXED_WIDTH_FONT_SCALE, spacing, useColors, type ColorName } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const MAX_BAR_HEIGHT = 72;
const MIN_BAR_HEIGHT = 4;

export interface Bar {
  key: string;
  label: string;
  value: number;
  color?: ColorName;
  accessibilityLabel: string;
  onPress?: () => void;
}

interface BarChartProps {
  bars: readonly Bar[];
}

export function BarChart({ bars }: BarChartProps): ReactElement {
  const colors = useColors();
  const { formatNumber } = useFormatter();
  const maxValue = Math.max(1, ...bars.map((bar) => bar.value));
  return (
    <View style={styles.chart}>
      {bars.map(({ key, label, value, color = 'primary', accessibilityLabel, onPress }) => {
        const barStyle = {
          height: Math.max(MIN_BAR_HEIGHT, (value / maxValue) * MAX_BAR_HEIGHT),
          backgroundColor: value === 0 ? colors.track : colors[color],
        };
        const content = (
          <>
            <AppText variant="label" align="center" numberOfLines={1} adjustsFontSizeToFit>
              {formatNumber(value)}
            </AppText>
            <View style={[styles.bar, barStyle]} />
            <AppText
              variant="caption"
              color="textSecondary"
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_FIXED_WIDTH_FONT_SCALE}
              style={styles.label}
            >
              {label}
            </AppText>
          </>
        );
        const columnProps = { 'aria-label': accessibilityLabel, style: styles.column };
        return onPress ? (
          <Touchable key={key} onPress={onPress} {...columnProps}>
            {content}
          </Touchable>
        ) : (
          <View key={key} accessible role="img" {...columnProps}>
            {content}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', marginHorizontal: -spacing.xs },
  column: { flex: 1, minWidth: 0, justifyContent: 'flex-end', gap: spacing.xs },
  bar: { marginHorizontal: spacing.xs, borderRadius: 8 },
  label: { fontSize: 11 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { ProgressBar } from './ProgressBar';

interface MeterRowProps {
  label: string;
  value: string;
  /** 0 to 1. */
  fraction: number;
  note?: string;
}

/** A row of a `RowGroup` that shows a figure as a part of a whole. */
export function MeterRow({ label, value, fraction, note }: MeterRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={2} style={styles.label}>
          {label}
        </AppText>
        <AppText variant="bodyStrong">{value}</AppText>
      </View>
      <ProgressBar label={label} fraction={fraction} />
      {note !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  texts: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
});

import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { NumberStepper } from './NumberStepper';

/** A row of a `RowGroup` with a visible label and a `NumberStepper`. */
export function StepperRow(props: ComponentProps<typeof NumberStepper>): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="bodyStrong" style={styles.label}>
        {props.label}
      </AppText>
      <NumberStepper {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  label: { flex: 1 },
});

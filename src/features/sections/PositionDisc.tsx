import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components';
import { createThemedStyles, radius } from '../../theme';

/** A section's 1-based position in the floor order. */
export function PositionDisc({ position }: { position: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.disc}>
      <AppText variant="captionStrong" color="primary">
        {position}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  disc: {
    minWidth: 36,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryContainer,
  },
}));

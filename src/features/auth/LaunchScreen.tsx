import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BrandMark } from '../../components';
import { createThemedStyles } from '../../theme';

/** Continues the native launch screen while the session and the cache load. */
export function LaunchScreen(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <BrandMark size={96} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));

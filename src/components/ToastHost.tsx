import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useServices } from '../context';
import { createThemedStyles, durationMs, radius, spacing } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

// Clears the tab bar, and a screen's footer with one row of buttons.
const BOTTOM_OFFSET = 76;

export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { toast, hideToast } = useStore(useServices().toasts);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.durationMs);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  if (!toast) return null;
  return (
    <Animated.View
      role="status"
      entering={FadeInDown.duration(durationMs.normal)}
      style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <AppText color="onInverseSurface" numberOfLines={3} style={styles.message}>
        {toast.message}
      </AppText>
      <View style={styles.actions}>
        {toast.actions?.map(({ label, onPress }) => (
          <Touchable
            key={label}
            onPress={() => {
              hideToast();
              onPress();
            }}
            style={styles.action}
          >
            <AppText variant="bodyStrong" color="onInverseSurface">
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radius.md,
    backgroundColor: colors.inverseSurface,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
  },
  message: { flexGrow: 1, flexBasis: 104, paddingVertical: spacing.md },
  actions: { flexDirection: 'row' },
  action: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.sm },
}));

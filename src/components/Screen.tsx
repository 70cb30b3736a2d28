import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, spacing } from '../theme';

// Keeps the hint or error below a focused field clear of the keyboard.
const FIELD_NOTE_CLEARANCE = 48;

interface ScreenProps {
  /** Fixed at the top: a banner, a `ScreenHeader` or `TabHeader`, and controls such as search. */
  header?: ReactNode;
  /** Fixed at the bottom, above the keyboard: the screen's actions. */
  footer?: ReactNode;
  /** Set to false when the content scrolls by itself, as a FlashList does. */
  scrollable?: boolean;
  children: ReactNode;
}

/** Lays out a screen inside the safe area and above the keyboard, with side margins and gaps. */
export function Screen({ header, footer, scrollable = true, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
      {header && (
        <View style={[styles.header, scrollable && styles.headerAboveScroll]}>{header}</View>
      )}
      {scrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + FIELD_NOTE_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fixedContent}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            style={styles.footer}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fixedContent: { flex: 1, paddingHorizontal: spacing.lg },
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  // The gap belongs to the header, so that scrolled content does not touch its buttons.
  headerAboveScroll: { paddingBottom: spacing.sm },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    backgroundColor: colors.background,
  },
}));

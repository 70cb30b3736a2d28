import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, durationMs, radius, spacing } from '../theme';
import { AppText } from './AppText';
import { DoubleTapOverlay } from './DoubleTapGuard';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Stays visible above the scrolling content, such as a search field. */
  header?: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

/**
 * A bottom sheet that is open while mounted. iOS presents one modal per parent, so render a
 * dialog or picker that opens over a sheet among that sheet's children, and never unmount the
 * two together.
 */
export function Sheet({
  title,
  subtitle,
  onClose,
  header,
  footer,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + spacing.xl }]}
      >
        <Touchable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View
          entering={FadeInDown.duration(durationMs.normal)}
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}
        >
          <View style={styles.titleRow}>
            <View style={styles.titles}>
              <AppText role="heading" variant="title" numberOfLines={3}>
                {title}
              </AppText>
              {subtitle !== undefined && (
                <AppText variant="caption" color="textSecondary">
                  {subtitle}
                </AppText>
              )}
            </View>
            <IconButton variant="plain" icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          {header && <View style={styles.content}>{header}</View>}
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
      <DoubleTapOverlay />
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    gap: spacing.md,
    paddingTop: spacing.md,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.background,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  titles: { flex: 1, gap: 2 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));

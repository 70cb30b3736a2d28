import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { createThemedStyles, radius, spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { DoubleTapOverlay } from './DoubleTapGuard';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** A question that is open while mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  loading,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  // A request that has been sent cannot be cancelled.
  function cancelUnlessLoading(): void {
    if (!loading) onCancel();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={cancelUnlessLoading}
    >
      <View style={styles.scrim}>
        <View onAccessibilityEscape={cancelUnlessLoading} style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.text}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            <AppText color="textSecondary">{message}</AppText>
          </ScrollView>
          <Button
            variant={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            loading={loading}
            onPress={onConfirm}
          />
          <Button
            variant="muted"
            label={cancelLabel ?? t('common.cancel')}
            disabled={loading}
            onPress={onCancel}
          />
        </View>
      </View>
      <DoubleTapOverlay />
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'center', padding: spacing.xl, backgroundColor: colors.scrim },
  dialog: {
    flexShrink: 1,
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  text: { gap: spacing.sm, paddingBottom: spacing.md },
}));

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, ErrorBanner } from '../../components';
import { spacing } from '../../theme';
import type { Recount } from './use-recount';

interface ItemActionsProps {
  recount: Recount;
  canRecount: boolean;
  onAddTerm: () => void;
}

export function ItemActions({ recount, canRecount, onAddTerm }: ItemActionsProps): ReactElement {
  const { t } = useTranslation();
  if (recount.isActive) {
    return (
      <>
        <ErrorBanner error={recount.error} />
        <View style={styles.buttons}>
          <Button
            variant="muted"
            label={t('common.cancel')}
            onPress={recount.cancelRecount}
            style={styles.button}
          />
          <Button
            label={t('common.save')}
            disabled={!recount.hasChanges}
            onPress={() => void recount.saveRecount()}
            style={styles.button}
          />
        </View>
      </>
    );
  }
  return (
    <View style={styles.buttons}>
      {canRecount && (
        <Button
          variant="outline"
          label={t('items.recount.start')}
          onPress={recount.startRecount}
          style={styles.button}
        />
      )}
      <Button label={t('items.detail.addTerm')} onPress={onAddTerm} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});

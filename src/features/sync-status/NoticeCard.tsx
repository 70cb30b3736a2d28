import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Card } from '../../components';
import { useOpenStore, useShowToast } from '../../context';
import { getErrorMessage, getReasonMessage } from '../../i18n/error-message';
import type { Notice } from '../../sync/types';
import { spacing } from '../../theme';
import { OperationRow } from './OperationRow';

/** Refusals that the same operation would get again. */
const PERMANENT_REASONS: readonly Notice['reason'][] = [
  'term_closed',
  'card_in_use',
  'photo_missing',
  'photo_invalid',
  'photo_too_large',
];

/** Returns a function that opens the form prefilled from `notice`, or null when it has none. */
function useOpenEditor({ operation, itemId, storeId }: Notice): (() => void) | null {
  const navigation = useNavigation();
  const { engine } = useOpenStore();
  const noticeId = operation.clientOpId;
  if (itemId === null || storeId !== engine.data.store.id) return null;

  const cardId = engine.resolveId(itemId);
  if (operation.type === 'createCard') return () => navigation.navigate('CardEdit', { noticeId });
  if (!engine.data.cards.has(cardId)) return null;
  switch (operation.type) {
    case 'createTerm':
    case 'editTerm':
      return () => navigation.navigate('TermEntry', { cardId, noticeId });
    case 'updateCard':
    case 'setCardPhoto':
      return () => navigation.navigate('CardEdit', { cardId, noticeId });
    default:
      return null;
  }
}

export function NoticeCard({ notice }: { notice: Notice }): ReactElement {
  const { t } = useTranslation();
  const { engine } = useOpenStore();
  const showToast = useShowToast();
  const openEditor = useOpenEditor(notice);
  const { clientOpId } = notice.operation;

  function showError(error: unknown): void {
    showToast({ message: getErrorMessage(t, error) });
  }

  return (
    <Card style={styles.card}>
      <OperationRow entry={notice} tone="danger" />
      <AppText variant="captionStrong" color="danger" style={styles.reason}>
        {getReasonMessage(t, notice.reason)}
      </AppText>
      <View style={styles.actions}>
        {openEditor && (
          <Button compact variant="outline" label={t('common.edit')} onPress={openEditor} />
        )}
        {!PERMANENT_REASONS.includes(notice.reason) && (
          <Button
            compact
            variant="outline"
            label={t('syncStatus.resend')}
            onPress={() => void engine.resendNotice(clientOpId).catch(showError)}
          />
        )}
        <Button
          compact
          variant="muted"
          label={t('syncStatus.dismiss')}
          onPress={() => void engine.dismissNotice(clientOpId).catch(showError)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, marginBottom: spacing.sm },
  reason: { paddingHorizontal: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, padding: spacing.md },
});

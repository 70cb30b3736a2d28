import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Card } from '../../api/types';
import { ConfirmDialog, ListRow, RowGroup, useLeaveScreen } from '../../components';
import { useClient, useOpenStore, useShowToast } from '../../context';
import { getErrorMessage } from '../../i18n/error-message';

interface DeleteItemRowProps {
  card: Card;
  openTermCount: number;
  hasClosedTerms: boolean;
}

/** Terms in other stores are unknown to this phone; the server refuses the deletion for them. */
export function DeleteItemRow({
  card,
  openTermCount,
  hasClosedTerms,
}: DeleteItemRowProps): ReactElement {
  const { t } = useTranslation();
  const client = useClient();
  const { engine } = useOpenStore();
  const showToast = useShowToast();
  const leaveScreen = useLeaveScreen();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteCard(): Promise<void> {
    setIsConfirming(false);
    try {
      await engine.enqueue({ type: 'deleteCard', clientOpId: client.createId(), id: card.id });
      showToast({ message: t('items.delete.deleted') });
      leaveScreen();
    } catch (error) {
      showToast({ message: getErrorMessage(t, error) });
    }
  }

  if (openTermCount > 0 || hasClosedTerms) {
    const reason =
      openTermCount > 0
        ? t('items.delete.hasOpenTerms', { count: openTermCount })
        : t('items.delete.hasClosedTerms');
    return (
      <RowGroup>
        <ListRow
          icon="lock-closed-outline"
          tone="neutral"
          title={t('items.delete.blocked')}
          subtitle={reason}
        />
      </RowGroup>
    );
  }
  return (
    <>
      <RowGroup>
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t('items.delete.action')}
          trailing={null}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      {isConfirming && (
        <ConfirmDialog
          destructive
          title={t('items.delete.question')}
          message={t('items.delete.message', { title: card.title })}
          confirmLabel={t('common.delete')}
          onConfirm={() => void deleteCard()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../context';
import { getErrorMessage } from '../i18n/error-message';
import { ConfirmDialog } from './ConfirmDialog';
import { ListRow } from './ListRow';
import { useLeaveScreen } from './use-leave-screen';

export interface DeleteRowProps {
  label: string;
  question: string;
  consequence: string;
  doneMessage: string;
  /** A rejection is shown in a toast, and the screen stays open. */
  onDelete: () => Promise<unknown>;
}

/** A row of a `RowGroup` that asks, deletes and then leaves the screen. */
export function DeleteRow({
  label,
  question,
  consequence,
  doneMessage,
  onDelete,
}: DeleteRowProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const leaveScreen = useLeaveScreen();
  const [phase, setPhase] = useState<'idle' | 'asking' | 'deleting'>('idle');

  async function confirmDeletion(): Promise<void> {
    setPhase('deleting');
    try {
      await onDelete();
      showToast({ message: doneMessage });
      leaveScreen();
    } catch (error) {
      showToast({ message: getErrorMessage(t, error) });
    }
    setPhase('idle');
  }

  return (
    <>
      <ListRow
        icon="trash-outline"
        tone="danger"
        title={label}
        trailing={null}
        onPress={() => setPhase('asking')}
      />
      {phase !== 'idle' && (
        <ConfirmDialog
          destructive
          title={question}
          message={consequence}
          confirmLabel={t('common.delete')}
          loading={phase === 'deleting'}
          onConfirm={() => void confirmDeletion()}
          onCancel={() => setPhase('idle')}
        />
      )}
    </>
  );
}

/** Stands in for a `DeleteRow` when deletion is not possible. */
export function BlockedDeleteRow({
  title,
  reason,
}: {
  title: string;
  reason: string;
}): ReactElement {
  return <ListRow icon="lock-closed-outline" tone="neutral" title={title} subtitle={reason} />;
}

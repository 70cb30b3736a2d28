import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../context';
import { getErrorMessage } from '../i18n/error-message';
import { ConfirmDialog } from './ConfirmDialog';
import { ListRow } from './ListRow';
import { useLeaveScreen } from './use-leave-screen';
import { useServerWrite, type SendWrite } from './use-server-write';

interface ServerDeleteRowProps<Result> {
  label: string;
  question: string;
  consequence: string;
  doneMessage: string;
  sendDelete: SendWrite<object, Result>;
  onDeleted?: (result: Result) => void;
}

/** A row of a `RowGroup` that asks, deletes on the server and then leaves the screen. */
export function ServerDeleteRow<Result>({
  label,
  question,
  consequence,
  doneMessage,
  sendDelete,
  onDeleted,
}: ServerDeleteRowProps<Result>): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const leaveScreen = useLeaveScreen();
  const deletion = useServerWrite(sendDelete);
  const [isAsking, setIsAsking] = useState(false);

  function handleSuccess(result: Result): void {
    onDeleted?.(result);
    showToast({ message: doneMessage });
    leaveScreen();
  }

  function confirmDeletion(): void {
    deletion.mutate(
      {},
      {
        onSuccess: handleSuccess,
        onError: (error) => showToast({ message: getErrorMessage(t, error) }),
        onSettled: () => setIsAsking(false),
      },
    );
  }

  return (
    <>
      <ListRow
        icon="trash-outline"
        tone="danger"
        title={label}
        trailing={null}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          destructive
          title={question}
          message={consequence}
          confirmLabel={t('common.delete')}
          loading={deletion.isPending}
          onConfirm={confirmDeletion}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

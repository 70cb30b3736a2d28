import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { User } from '../../api/types';
import { Banner, ConfirmDialog, ListRow, RowGroup, useLeaveScreen } from '../../components';
import { useServerWrite } from '../../components/use-server-write';
import { useCurrentUser, useShowToast } from '../../context';
import { getErrorMessage } from '../../i18n/error-message';
import { ResetPasswordSheet } from './ResetPasswordSheet';
import { useCacheUser } from './use-staff';

export function AccountActions({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const leaveScreen = useLeaveScreen();
  const cacheUser = useCacheUser();
  const currentUser = useCurrentUser();
  const [openAction, setOpenAction] = useState<'reset' | 'delete' | null>(null);
  const closeAction = (): void => setOpenAction(null);
  const deletion = useServerWrite<{ id: string }, User>((api, { id, clientOpId }) =>
    api.DELETE('/users/{id}', { params: { path: { id }, query: { clientOpId } } }),
  );
  const name = user.displayName;

  function deleteUser(): void {
    deletion.mutate(
      { id: user.id },
      {
        onSuccess(deletedUser) {
          cacheUser(deletedUser);
          showToast({ message: t('staff.delete.done', { name }) });
          leaveScreen();
        },
        onError: (error) => showToast({ message: getErrorMessage(t, error) }),
        onSettled: closeAction,
      },
    );
  }

  if (user.id === currentUser.id) return <Banner message={t('staff.ownAccount')} />;
  return (
    <>
      <RowGroup title={t('staff.accountGroup')}>
        <ListRow
          icon="key-outline"
          title={t('staff.reset.action')}
          onPress={() => setOpenAction('reset')}
        />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t('staff.delete.action')}
          trailing={null}
          onPress={() => setOpenAction('delete')}
        />
      </RowGroup>
      {openAction === 'reset' && <ResetPasswordSheet user={user} onClose={closeAction} />}
      {openAction === 'delete' && (
        <ConfirmDialog
          destructive
          title={t('staff.delete.title', { name })}
          message={t('staff.delete.message')}
          confirmLabel={t('common.delete')}
          loading={deletion.isPending}
          onConfirm={deleteUser}
          onCancel={closeAction}
        />
      )}
    </>
  );
}

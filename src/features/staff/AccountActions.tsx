import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { User } from '../../api/types';
import { Banner, ListRow, RowGroup, ServerDeleteRow } from '../../components';
import { useCurrentUser } from '../../context';
import { ResetPasswordSheet } from './ResetPasswordSheet';
import { useCacheUser } from './use-staff';

export function AccountActions({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const cacheUser = useCacheUser();
  const currentUser = useCurrentUser();
  const [isResetting, setIsResetting] = useState(false);
  const { id, displayName: name } = user;

  if (id === currentUser.id) return <Banner message={t('staff.ownAccount')} />;
  return (
    <>
      <RowGroup title={t('staff.accountGroup')}>
        <ListRow
          icon="key-outline"
          title={t('staff.reset.action')}
          onPress={() => setIsResetting(true)}
        />
        <ServerDeleteRow<User>
          label={t('staff.delete.action')}
          question={t('staff.delete.title', { name })}
          consequence={t('staff.delete.message')}
          doneMessage={t('staff.delete.done', { name })}
          sendDelete={(api, query) =>
            api.DELETE('/users/{id}', { params: { path: { id }, query } })
          }
          onDeleted={cacheUser}
        />
      </RowGroup>
      {isResetting && <ResetPasswordSheet user={user} onClose={() => setIsResetting(false)} />}
    </>
  );
}

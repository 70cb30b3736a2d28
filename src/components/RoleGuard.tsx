import { canManageStore } from '@shelfround/domain';
import type { ReactElement } from 'react';
import { useCurrentUser } from '../context';
import { NoPermissionState } from './ErrorState';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface RoleGuardProps {
  minimumRole: 'manager' | 'admin';
  children: ReactElement;
}

/** Replaces a screen that the user's role does not allow. The role can change while it is open. */
export function RoleGuard({ minimumRole, children }: RoleGuardProps): ReactElement {
  const { role } = useCurrentUser();
  const isAllowed = minimumRole === 'admin' ? role === 'admin' : canManageStore(role);
  if (isAllowed) return children;
  return (
    <Screen header={<ScreenHeader title="" />}>
      <NoPermissionState />
    </Screen>
  );
}

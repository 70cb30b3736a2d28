import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, ScreenHeader, useLeaveScreen } from '../../components';
import { CredentialsActions, CredentialsCard, type Credentials } from './CredentialsCard';

export function UserCreatedView(credentials: Credentials): ReactElement {
  const { t } = useTranslation();
  const leaveScreen = useLeaveScreen();
  return (
    <Screen
      header={<ScreenHeader title={t('staff.new')} />}
      footer={<CredentialsActions {...credentials} onDone={leaveScreen} />}
    >
      <EmptyState
        icon="checkmark"
        title={t('staff.credentials.createdTitle', { name: credentials.user.displayName })}
        message={t('staff.credentials.createdMessage')}
      />
      <CredentialsCard {...credentials} />
    </Screen>
  );
}

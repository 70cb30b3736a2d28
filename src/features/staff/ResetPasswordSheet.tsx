import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { User } from '../../api/types';
import { AppText, Button, ErrorBanner, Sheet, useServerWrite } from '../../components';
import { CredentialsActions, CredentialsCard } from './CredentialsCard';
import { generatePassword } from './generate-password';

interface ResetPasswordSheetProps {
  user: User;
  onClose: () => void;
}

export function ResetPasswordSheet({ user, onClose }: ResetPasswordSheetProps): ReactElement {
  const { t } = useTranslation();
  const [password] = useState(generatePassword);
  const write = useServerWrite<{ password: string }, User>((api, body) =>
    api.PATCH('/users/{id}', { params: { path: { id: user.id } }, body }),
  );

  return (
    <Sheet
      title={t(write.isSuccess ? 'staff.reset.doneTitle' : 'staff.reset.title')}
      subtitle={user.displayName}
      // Closing during the request would set a password that nobody has seen.
      onClose={() => !write.isPending && onClose()}
      footer={
        write.isSuccess ? (
          <CredentialsActions user={user} password={password} onDone={onClose} />
        ) : (
          <>
            <ErrorBanner error={write.error} />
            <Button
              label={t('staff.reset.confirm')}
              loading={write.isPending}
              onPress={() => write.mutate({ password })}
            />
          </>
        )
      }
    >
      {write.isSuccess ? (
        <CredentialsCard user={user} password={password} />
      ) : (
        <AppText color="textSecondary">{t('staff.reset.message')}</AppText>
      )}
    </Sheet>
  );
}

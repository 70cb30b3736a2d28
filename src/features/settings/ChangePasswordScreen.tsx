import { LIMITS } from '@shelfround/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, FormTextField, ServerFormScreen } from '../../components';
import { useChangePasswordForm } from './use-change-password-form';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const { form, submission } = useChangePasswordForm();
  return (
    <ServerFormScreen title={t('settings.password.title')} submission={submission}>
      <FormTextField
        control={form.control}
        name="currentPassword"
        label={t('settings.password.current')}
        secureTextEntry
        autoComplete="current-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormTextField
        control={form.control}
        name="newPassword"
        label={t('settings.password.new')}
        hint={t('auth.passwordHint', LIMITS.passwordLength)}
        secureTextEntry
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={submission.submitForm}
      />
      <Banner icon="phone-portrait-outline" message={t('settings.password.otherPhones')} />
    </ServerFormScreen>
  );
}

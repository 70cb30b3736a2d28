import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EMAIL_INPUT_PROPS, FormTextField, IconButton, ServerFormScreen } from '../../components';
import type { MainScreenProps } from '../../navigation/routes';
import { PlanLimitPrompt } from '../subscription/UpgradeDialog';
import { AccessFields } from './AccessFields';
import { AccountActions } from './AccountActions';
import { generatePassword } from './generate-password';
import { useStaffForm } from './use-staff-form';
import { UserCreatedView } from './UserCreatedView';

// The account is a colleague's, so the phone must not offer or store the admin's own details.
const NO_AUTOFILL_PROPS = { autoComplete: 'off', autoCorrect: false } as const;

export function StaffEditScreen({ route }: MainScreenProps<'StaffEdit'>): ReactElement {
  const { t } = useTranslation();
  const user = route.params?.user;
  const { form, submission, credentials } = useStaffForm(user);
  const { control, setFocus, setValue } = form;

  if (credentials) return <UserCreatedView {...credentials} />;
  return (
    <ServerFormScreen
      title={t(user ? 'staff.edit' : 'staff.new')}
      submitLabel={user ? undefined : t('staff.create')}
      submission={submission}
    >
      <FormTextField
        {...NO_AUTOFILL_PROPS}
        control={control}
        name="displayName"
        label={t('staff.name')}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        {...NO_AUTOFILL_PROPS}
        control={control}
        name="email"
        label={t('auth.email')}
      />
      <AccessFields control={control} />
      {user ? (
        <AccountActions user={user} />
      ) : (
        <FormTextField
          {...NO_AUTOFILL_PROPS}
          control={control}
          name="password"
          label={t('auth.password')}
          hint={t('staff.passwordHint')}
          autoCapitalize="none"
          trailing={
            <IconButton
              variant="plain"
              color="primary"
              icon="refresh"
              label={t('staff.proposePassword')}
              onPress={() => setValue('password', generatePassword(), { shouldValidate: true })}
            />
          }
        />
      )}
      <PlanLimitPrompt limit="activeUserCount" error={submission.error} />
    </ServerFormScreen>
  );
}

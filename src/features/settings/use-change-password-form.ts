import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { hasProblemCode } from '../../api/has-problem-code';
import { createNewPasswordSchema, useLeaveScreen, type FormSubmission } from '../../components';
import { useClient, useShowToast } from '../../context';

interface PasswordValues {
  currentPassword: string;
  newPassword: string;
}

interface ChangePasswordForm {
  form: UseFormReturn<PasswordValues>;
  submission: FormSubmission;
}

export function useChangePasswordForm(): ChangePasswordForm {
  const { t } = useTranslation();
  const client = useClient();
  const showToast = useShowToast();
  const leaveScreen = useLeaveScreen();
  const form = useForm<PasswordValues>({
    defaultValues: { currentPassword: '', newPassword: '' },
    resolver: zodResolver(
      z.object({
        currentPassword: z.string().min(1, t('validation.required')),
        newPassword: createNewPasswordSchema(t),
      }),
    ),
  });

  const change = useMutation({
    mutationFn: ({ currentPassword, newPassword }: PasswordValues) =>
      client.changePassword(currentPassword, newPassword),
    onSuccess() {
      showToast({ message: t('settings.password.changed') });
      leaveScreen();
    },
    onError(error) {
      if (!hasProblemCode(error, 'wrong_current_password')) return;
      const message = t('errors.wrong_current_password');
      form.setError('currentPassword', { message }, { shouldFocus: true });
    },
  });

  return {
    form,
    submission: {
      hasUnsavedInput: form.formState.isDirty,
      isSaving: change.isPending,
      error: hasProblemCode(change.error, 'wrong_current_password') ? null : change.error,
      submitForm: () => void form.handleSubmit((values) => change.mutate(values))(),
    },
  };
}

import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS, ROLES } from '@shelfround/domain';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { hasProblemCode } from '../../api/has-problem-code';
import type { User } from '../../api/types';
import {
  createEmailSchema,
  createNewPasswordSchema,
  createTextSchema,
  getChangedFields,
  useLeaveScreen,
  useServerWrite,
  type FormSubmission,
} from '../../components';
import { useClient, useCurrentStore, useShowToast } from '../../context';
import type { Credentials } from './CredentialsCard';
import { generatePassword } from './generate-password';
import { useCacheUser } from './use-staff';

export interface StaffValues extends Pick<User, 'displayName' | 'email' | 'role'> {
  /** Ignored for an admin. */
  storeId: string;
  /** Ignored for an existing user. */
  password: string;
}

interface StaffForm {
  form: UseFormReturn<StaffValues>;
  submission: FormSubmission;
  /** Set once a new user has been created. */
  credentials: Credentials | null;
}

/** Edits `user`, or adds a user when it is undefined. */
export function useStaffForm(user: User | undefined): StaffForm {
  const { t } = useTranslation();
  const client = useClient();
  const showToast = useShowToast();
  const leaveScreen = useLeaveScreen();
  const cacheUser = useCacheUser();
  const currentStore = useCurrentStore();
  const [id] = useState(() => user?.id ?? client.createId());
  const [proposedPassword] = useState(generatePassword);
  const form = useForm<StaffValues>({
    defaultValues: {
      displayName: user?.displayName ?? '',
      email: user?.email ?? '',
      role: user?.role ?? 'worker',
      storeId: user?.storeId ?? currentStore.id,
      password: proposedPassword,
    },
    resolver: zodResolver(
      z.object({
        displayName: createTextSchema(t, LIMITS.nameLength),
        email: createEmailSchema(t),
        role: z.enum(ROLES),
        storeId: z.string(),
        password: createNewPasswordSchema(t),
      }),
    ),
  });

  const write = useServerWrite<StaffValues, User>((api, { clientOpId, password, ...values }) => {
    const fields = { ...values, storeId: values.role === 'admin' ? null : values.storeId };
    return user
      ? api.PATCH('/users/{id}', {
          params: { path: { id } },
          body: { clientOpId, ...getChangedFields(fields, user) },
        })
      : api.POST('/users', { body: { clientOpId, id, password, ...fields } });
  });

  function saveUser(values: StaffValues): void {
    write.mutate(values, {
      onSuccess(savedUser) {
        cacheUser(savedUser);
        if (!user) return;
        showToast({ message: t('staff.saved', { name: savedUser.displayName }) });
        leaveScreen();
      },
      onError(error) {
        if (!hasProblemCode(error, 'email_in_use')) return;
        form.setError('email', { message: t('errors.email_in_use') }, { shouldFocus: true });
      },
    });
  }

  return {
    form,
    submission: {
      hasUnsavedInput: form.formState.isDirty,
      isSaving: write.isPending,
      error: hasProblemCode(write.error, 'email_in_use') ? null : write.error,
      submitForm: () => void form.handleSubmit(saveUser)(),
    },
    credentials:
      !user && write.isSuccess ? { user: write.data, password: write.variables.password } : null,
  };
}

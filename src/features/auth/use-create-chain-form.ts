import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS } from '@shelfround/domain';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ApiError } from '../../api/errors';
import type { ChainSignUp } from '../../auth/types';
import {
  createEmailSchema,
  createNewPasswordSchema,
  createTextSchema,
  useClientOpId,
} from '../../components';
import { useClient, usePlatform } from '../../context';

type CreateChainValues = Omit<ChainSignUp, 'clientOpId'>;

interface CreateChainForm {
  form: UseFormReturn<CreateChainValues>;
  /** A failure that belongs to no field. */
  error: unknown;
  submitForm: () => void;
}

export function useCreateChainForm(): CreateChainForm {
  const { t, i18n } = useTranslation();
  const client = useClient();
  const { locale } = usePlatform();
  const getClientOpId = useClientOpId();
  const [error, setError] = useState<unknown>(null);
  const nameSchema = createTextSchema(t, LIMITS.nameLength);
  const form = useForm<CreateChainValues>({
    defaultValues: {
      chainName: '',
      storeName: '',
      timezone: locale.getDeviceLocale().timeZone,
      displayName: '',
      email: '',
      password: '',
    },
    resolver: zodResolver(
      z.object({
        chainName: nameSchema,
        storeName: nameSchema,
        timezone: z.string(),
        displayName: nameSchema,
        email: createEmailSchema(t),
        password: createNewPasswordSchema(t),
      }),
    ),
  });

  async function createChain(values: CreateChainValues): Promise<void> {
    setError(null);
    try {
      await client.createChain({ ...values, clientOpId: getClientOpId(values) }, i18n.language);
    } catch (failure) {
      if (failure instanceof ApiError && failure.code === 'email_in_use') {
        form.setError('email', { message: t('errors.email_in_use') }, { shouldFocus: true });
      } else {
        setError(failure);
      }
    }
  }

  return { form, error, submitForm: () => void form.handleSubmit(createChain)() };
}

import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS } from '@shelfround/domain';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Store } from '../../api/types';
import {
  createTextSchema,
  getChangedFields,
  useLeaveScreen,
  useServerWrite,
  type FormSubmission,
} from '../../components';
import { useClient, useCurrentStore, useShowToast } from '../../context';

type StoreValues = Pick<Store, 'name' | 'timezone' | 'removalLeadDays'>;

interface StoreForm {
  control: Control<StoreValues>;
  submission: FormSubmission;
}

/** Edits `store`, or adds a store when it is undefined. */
export function useStoreForm(store: Store | undefined): StoreForm {
  const { t } = useTranslation();
  const client = useClient();
  const showToast = useShowToast();
  const leaveScreen = useLeaveScreen();
  const currentStore = useCurrentStore();
  const [id] = useState(() => store?.id ?? client.createId());
  const { control, formState, handleSubmit } = useForm<StoreValues>({
    defaultValues: {
      name: store?.name ?? '',
      timezone: store?.timezone ?? currentStore.timezone,
      removalLeadDays: store?.removalLeadDays ?? 0,
    },
    resolver: zodResolver(
      z.object({
        name: createTextSchema(t, LIMITS.nameLength),
        timezone: z.string(),
        removalLeadDays: z.number(),
      }),
    ),
  });

  const write = useServerWrite<StoreValues, Store>((api, { clientOpId, ...values }) =>
    store
      ? api.PATCH('/stores/{id}', {
          params: { path: { id } },
          body: { clientOpId, ...getChangedFields(values, store) },
        })
      : api.POST('/stores', { body: { clientOpId, id, ...values } }),
  );

  function saveStore(values: StoreValues): void {
    write.mutate(values, {
      onSuccess({ name }) {
        showToast({ message: t('stores.saved', { name }) });
        leaveScreen();
      },
    });
  }

  return {
    control,
    submission: {
      hasUnsavedInput: formState.isDirty,
      isSaving: write.isPending,
      error: write.error,
      submitForm: () => void handleSubmit(saveStore)(),
    },
  };
}

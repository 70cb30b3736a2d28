import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS } from '@shelfround/domain';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { hasProblemCode } from '../../api/has-problem-code';
import type { Section } from '../../api/types';
import {
  createTextSchema,
  getChangedFields,
  useLeaveScreen,
  useServerWrite,
  type FormSubmission,
} from '../../components';
import { useClient, useShowToast } from '../../context';

const PROPOSED_RULE = { discountDays: 3, discountPercent: 30 };
const NO_RULE = { discountDays: 0, discountPercent: 0 };

type SectionFields = Pick<Section, 'name' | 'discountDays' | 'discountPercent'>;

export interface SectionValues extends SectionFields {
  hasDiscount: boolean;
}

interface SectionForm {
  control: Control<SectionValues>;
  submission: FormSubmission;
}

function getInitialValues(section: Section | undefined): SectionValues {
  const hasDiscount = section !== undefined && section.discountDays > 0;
  const { discountDays, discountPercent } = hasDiscount ? section : PROPOSED_RULE;
  return { name: section?.name ?? '', hasDiscount, discountDays, discountPercent };
}

/** Edits `section`, or adds a section at the end of the floor order when it is undefined. */
export function useSectionForm(section: Section | undefined): SectionForm {
  const { t } = useTranslation();
  const client = useClient();
  const showToast = useShowToast();
  const leaveScreen = useLeaveScreen();
  const [id] = useState(() => section?.id ?? client.createId());
  const { control, formState, handleSubmit, setError } = useForm<SectionValues>({
    defaultValues: getInitialValues(section),
    resolver: zodResolver(
      z.object({
        name: createTextSchema(t, LIMITS.nameLength),
        hasDiscount: z.boolean(),
        discountDays: z.number(),
        discountPercent: z.number(),
      }),
    ),
  });

  const write = useServerWrite<SectionFields, Section>((api, { clientOpId, ...fields }) =>
    section
      ? api.PATCH('/sections/{id}', {
          params: { path: { id } },
          body: { clientOpId, ...getChangedFields(fields, section) },
        })
      : api.POST('/sections', { body: { clientOpId, id, ...fields } }),
  );

  function saveSection({ hasDiscount, ...fields }: SectionValues): void {
    write.mutate(hasDiscount ? fields : { ...fields, ...NO_RULE }, {
      onSuccess({ name }) {
        showToast({ message: t('sections.saved', { name }) });
        leaveScreen();
      },
      onError(error) {
        if (!hasProblemCode(error, 'name_in_use')) return;
        setError('name', { message: t('errors.name_in_use') }, { shouldFocus: true });
      },
    });
  }

  return {
    control,
    submission: {
      hasUnsavedInput: formState.isDirty,
      isSaving: write.isPending,
      error: hasProblemCode(write.error, 'name_in_use') ? null : write.error,
      submitForm: () => void handleSubmit(saveSection)(),
    },
  };
}

import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS, TAG_COLORS } from '@shelfround/domain';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Tag } from '../../api/types';
import { createTextSchema, getChangedFields, useClientOpId } from '../../components';
import { useClient, useOpenStore, useShelfQuery } from '../../context';
import type { TagFields, TagWrite } from '../../sync/types';

interface TagForm {
  control: Control<TagFields>;
  error: unknown;
  saveTag(): Promise<void>;
  deleteTag(): Promise<void>;
}

/** Edits `tag`, or creates a tag when it is undefined. */
export function useTagForm(tag: Tag | undefined, onDone: () => void): TagForm {
  const { t } = useTranslation();
  const client = useClient();
  const { engine } = useOpenStore();
  const getClientOpId = useClientOpId();
  const [id] = useState(() => tag?.id ?? client.createId());
  const [error, setError] = useState<unknown>(null);
  const otherTags = useShelfQuery((shelf) =>
    shelf.getTags().filter((other) => other.id !== engine.resolveId(id)),
  );

  const isNameFree = (name: string) =>
    otherTags.every((other) => other.name.toLowerCase() !== name.toLowerCase());
  const unusedColor = TAG_COLORS.find((color) => otherTags.every((other) => other.color !== color));
  const { control, handleSubmit } = useForm<TagFields>({
    defaultValues: { name: tag?.name ?? '', color: tag?.color ?? unusedColor ?? TAG_COLORS[0] },
    resolver: zodResolver(
      z.object({
        name: createTextSchema(t, LIMITS.tagNameLength).refine(isNameFree, t('tags.nameInUse')),
        color: z.enum(TAG_COLORS),
      }),
    ),
  });

  /** An update carries only the changed fields, which keeps a colleague's edit of the other. */
  function createSaveOperation(fields: TagFields): TagWrite {
    const base = { clientOpId: getClientOpId(fields), id };
    return tag
      ? { ...base, type: 'updateTag', fields: getChangedFields(fields, tag) }
      : { ...base, type: 'createTag', fields };
  }

  function enqueueOperation(operation: TagWrite): Promise<void> {
    return engine.enqueue(operation).then(onDone, setError);
  }

  return {
    control,
    error,
    saveTag: handleSubmit((fields) => enqueueOperation(createSaveOperation(fields))),
    deleteTag: () => enqueueOperation({ type: 'deleteTag', clientOpId: client.createId(), id }),
  };
}

import { useState, type ReactElement } from 'react';
import { Controller, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Tag } from '../../api/types';
import { Button, ConfirmDialog, ErrorBanner, FormTextField, Sheet } from '../../components';
import { useShelfQuery } from '../../context';
import { TagColorPicker } from './TagColorPicker';
import { useTagForm } from './use-tag-form';

interface TagSheetProps {
  /** Undefined for a new tag. */
  tag: Tag | undefined;
  onClose: () => void;
}

export function TagSheet({ tag, onClose }: TagSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, error, saveTag, deleteTag } = useTagForm(tag, onClose);
  const { dirtyFields } = useFormState({ control });
  const [question, setQuestion] = useState<'delete' | 'discard' | null>(null);
  const termCount = useShelfQuery((shelf) => (tag ? shelf.countOpenTerms({ tagId: tag.id }) : 0));

  const footer = (
    <>
      <ErrorBanner error={error} />
      <Button label={t('common.save')} onPress={() => void saveTag()} />
      {tag && (
        <Button
          compact
          variant="dangerText"
          label={t('tags.delete.action')}
          onPress={() => setQuestion('delete')}
        />
      )}
    </>
  );

  return (
    <Sheet
      title={t(tag ? 'tags.editTitle' : 'tags.new')}
      footer={footer}
      onClose={dirtyFields.name ? () => setQuestion('discard') : onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('tags.name')}
        placeholder={t('tags.namePlaceholder')}
        autoFocus={!tag}
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="color"
        render={({ field }) => <TagColorPicker value={field.value} onChange={field.onChange} />}
      />
      {question === 'delete' && (
        <ConfirmDialog
          destructive
          title={t('tags.delete.question', { name: tag?.name })}
          message={
            termCount > 0 ? t('tags.delete.inUse', { count: termCount }) : t('tags.delete.unused')
          }
          confirmLabel={t('common.delete')}
          onConfirm={() => {
            setQuestion(null);
            void deleteTag();
          }}
          onCancel={() => setQuestion(null)}
        />
      )}
      {question === 'discard' && (
        <ConfirmDialog
          destructive
          title={t('common.discard.title')}
          message={t('common.discard.message')}
          confirmLabel={t('common.discard.confirm')}
          cancelLabel={t('common.discard.cancel')}
          onConfirm={onClose}
          onCancel={() => setQuestion(null)}
        />
      )}
    </Sheet>
  );
}

import { useState, type ReactElement } from 'react';
import { Controller, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Tag } from '../../api/types';
import { AppText, Button, ErrorBanner, FormTextField, Sheet } from '../../components';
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

  // A question replaces the form. On iOS, a dialog above the sheet could not close together with it.
  if (question) {
    const isDeleting = question === 'delete';
    const usage =
      termCount > 0 ? t('tags.delete.inUse', { count: termCount }) : t('tags.delete.unused');
    const showForm = (): void => setQuestion(null);
    return (
      <Sheet
        title={
          isDeleting ? t('tags.delete.question', { name: tag?.name }) : t('common.discard.title')
        }
        onClose={showForm}
        footer={
          <>
            <ErrorBanner error={error} />
            <Button
              variant="danger"
              label={t(isDeleting ? 'common.delete' : 'common.discard.confirm')}
              onPress={isDeleting ? () => void deleteTag() : onClose}
            />
            <Button
              variant="muted"
              label={t(isDeleting ? 'common.cancel' : 'common.discard.cancel')}
              onPress={showForm}
            />
          </>
        }
      >
        <AppText color="textSecondary">{isDeleting ? usage : t('common.discard.message')}</AppText>
      </Sheet>
    );
  }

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
    </Sheet>
  );
}

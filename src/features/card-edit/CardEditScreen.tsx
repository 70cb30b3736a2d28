import { useState, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  ConfirmDialog,
  DeletedCardScreen,
  DiscardGuard,
  ErrorBanner,
  FormTextField,
  Screen,
  ScreenHeader,
  ShelfLifeField,
} from '../../components';
import { useClient, useOpenStore } from '../../context';
import type { CardEditParams } from '../../navigation/entry-screens';
import type { MainScreenProps } from '../../navigation/routes';
import { BarcodeField } from './BarcodeField';
import { createCardDraft, type CardDraft } from './card-draft';
import { PhotoField } from './PhotoField';
import { SectionField } from './SectionField';
import { SoldByWeightField } from './SoldByWeightField';
import { useCardForm } from './use-card-form';

const LOOKUP_BANNERS = {
  pending: { tone: 'neutral', icon: 'search-outline' },
  found: { tone: 'primary', icon: 'checkmark-circle-outline' },
  notFound: { tone: 'neutral', icon: 'barcode-outline' },
} as const;

function CardForm({ draft, params }: { draft: CardDraft; params: CardEditParams }): ReactElement {
  const { t } = useTranslation();
  const cardForm = useCardForm(draft, params);
  const { form, lookupStatus, duplicateCard } = cardForm;
  const { control } = form;

  return (
    <Screen
      header={
        <ScreenHeader title={t(draft.original ? 'cardEdit.editTitle' : 'cardEdit.newTitle')} />
      }
      footer={
        <>
          <ErrorBanner error={cardForm.error} />
          <Button label={t('common.save')} onPress={cardForm.submitForm} />
        </>
      }
    >
      {lookupStatus && (
        <Banner {...LOOKUP_BANNERS[lookupStatus]} message={t(`cardEdit.lookup.${lookupStatus}`)} />
      )}
      <PhotoField form={form} />
      <FormTextField
        control={control}
        name="title"
        label={t('cardEdit.title')}
        placeholder={t('cardEdit.titlePlaceholder')}
        autoCapitalize="sentences"
        returnKeyType="done"
      />
      <SectionField control={control} />
      <BarcodeField form={form} duplicateCard={duplicateCard} />
      <SoldByWeightField control={control} />
      <FormTextField
        control={control}
        name="plu"
        label={t('cardEdit.plu')}
        placeholder={t('cardEdit.optional')}
        autoCapitalize="characters"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
      />
      <Controller
        control={control}
        name="shelfLife"
        render={({ field }) => (
          <ShelfLifeField
            value={field.value}
            hint={t('cardEdit.shelfLife.hint')}
            onChange={field.onChange}
          />
        )}
      />
      {cardForm.isAskingAboutDuplicate && duplicateCard && (
        <ConfirmDialog
          title={t('cardEdit.duplicate.title')}
          message={t('cardEdit.duplicate.message', { title: duplicateCard.title })}
          confirmLabel={t('cardEdit.duplicate.open')}
          cancelLabel={t('cardEdit.duplicate.change')}
          onConfirm={cardForm.openDuplicateCard}
          onCancel={cardForm.dismissDuplicate}
        />
      )}
      <DiscardGuard hasUnsavedInput={form.formState.isDirty} />
    </Screen>
  );
}

export function CardEditScreen({ route }: MainScreenProps<'CardEdit'>): ReactElement {
  const { t } = useTranslation();
  const client = useClient();
  const openStore = useOpenStore();
  const params = route.params ?? {};
  const [draft] = useState(() => createCardDraft(params, openStore, client.createId));
  if (!draft) return <DeletedCardScreen title={t('cardEdit.editTitle')} />;
  return <CardForm draft={draft} params={params} />;
}

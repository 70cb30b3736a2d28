import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Card } from '../../api/types';
import { useLeaveScreen, useSaveOperations } from '../../components';
import { useOpenStore, usePlatform, useShelfQuery, useShowToast } from '../../context';
import type { CardEditParams } from '../../navigation/entry-screens';
import type { MainScreenProps } from '../../navigation/routes';
import { findDuplicateCard, getCardOperations, type CardDraft } from './card-draft';
import { createCardSchema, type CardValues } from './card-values';
import { useProductLookup, type LookupStatus } from './use-product-lookup';

interface CardForm {
  form: UseFormReturn<CardValues>;
  lookupStatus: LookupStatus | null;
  /** The other card that has the barcode in the form. */
  duplicateCard: Card | undefined;
  /** True after Save was pressed with a duplicate barcode, until the user has answered. */
  isAskingAboutDuplicate: boolean;
  error: unknown;
  submitForm(): void;
  openDuplicateCard(): void;
  dismissDuplicate(): void;
}

export function useCardForm(draft: CardDraft, params: CardEditParams): CardForm {
  const { t } = useTranslation();
  const navigation = useNavigation<MainScreenProps<'CardEdit'>['navigation']>();
  const leaveScreen = useLeaveScreen();
  const showToast = useShowToast();
  const openStore = useOpenStore();
  const { photos, crashReporter } = usePlatform();
  const { error, saveOperations } = useSaveOperations();
  const [isAskingAboutDuplicate, setIsAskingAboutDuplicate] = useState(false);
  const form = useForm<CardValues>({
    defaultValues: draft.initialValues,
    resolver: zodResolver(createCardSchema(t)),
  });
  const lookupStatus = useProductLookup(params.barcode, form);
  const [barcode, prefixLength, photoId] = useWatch({
    control: form.control,
    name: ['barcode', 'prefixLength', 'photoId'],
  });
  const duplicateCard = useShelfQuery(() =>
    findDuplicateCard(openStore, draft.cardId, { barcode, prefixLength }),
  );

  // The queue takes over a saved photo. One that is replaced or abandoned is deleted here.
  const isSaved = useRef(false);
  useEffect(() => {
    if (!photoId) return;
    return () => {
      if (!isSaved.current) photos.deletePhoto(photoId).catch(crashReporter.recordError);
    };
  }, [photoId, photos, crashReporter]);

  function openTermEntry(cardId: string): void {
    navigation.replace('TermEntry', { cardId, scannedDates: params.scannedDates });
  }

  function finishSave(): void {
    isSaved.current = true;
    if (draft.original || params.noticeId) {
      showToast({ message: t('cardEdit.saved') });
      leaveScreen();
    } else {
      openTermEntry(draft.cardId);
    }
  }

  function saveCard(values: CardValues): void {
    if (duplicateCard) {
      setIsAskingAboutDuplicate(true);
      return;
    }
    const operations = getCardOperations(draft, values);
    saveOperations(operations, finishSave, { replacesNotice: params.noticeId });
  }

  return {
    form,
    lookupStatus: barcode === params.barcode ? lookupStatus : null,
    duplicateCard,
    isAskingAboutDuplicate,
    error,
    submitForm: () => void form.handleSubmit(saveCard)(),
    openDuplicateCard() {
      setIsAskingAboutDuplicate(false);
      if (!duplicateCard) return;
      if (draft.original) navigation.replace('ItemDetail', { cardId: duplicateCard.id });
      else openTermEntry(duplicateCard.id);
    },
    dismissDuplicate: () => setIsAskingAboutDuplicate(false),
  };
}

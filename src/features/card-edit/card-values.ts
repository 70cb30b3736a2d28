import { getVariableMeasurePrefix, LIMITS } from '@shelfround/domain';
import type { TFunction } from 'i18next';
import { z } from 'zod';
import {
  createOptionalTextSchema,
  createTextSchema,
  isShelfLifeInputValid,
  parseShelfLifeInput,
  toShelfLifeInput,
  type ShelfLifeInput,
} from '../../components';
import type { PhotoId } from '../../platform';
import type { CardFields } from '../../sync/types';

export interface CardValues {
  title: string;
  barcode: string;
  plu: string;
  sectionId: string;
  shelfLife: ShelfLifeInput;
  /** Null unless the item is sold by weight. */
  prefixLength: number | null;
  /** The card's photo or the lookup's. */
  photoUrl: string | null;
  /** A new photo on this phone, which replaces `photoUrl` once it is uploaded. */
  photoId: PhotoId | null;
}

export function createCardSchema(t: TFunction): z.ZodType<CardValues, CardValues> {
  return z.object({
    title: createTextSchema(t, LIMITS.titleLength),
    barcode: createOptionalTextSchema(t, LIMITS.barcodeLength),
    plu: createOptionalTextSchema(t, LIMITS.pluLength),
    sectionId: z.string(),
    shelfLife: z.custom<ShelfLifeInput>().refine(isShelfLifeInputValid),
    prefixLength: z.number().nullable(),
    photoUrl: z.string().nullable(),
    photoId: z.string().nullable(),
  });
}

export function toCardValues(fields: Partial<CardFields>): CardValues {
  return {
    title: fields.title ?? '',
    barcode: fields.barcode ?? '',
    plu: fields.plu ?? '',
    sectionId: fields.sectionId ?? '',
    shelfLife: toShelfLifeInput(fields.shelfLife),
    prefixLength: fields.variableMeasurePrefix?.length ?? null,
    photoUrl: fields.photoUrl ?? null,
    photoId: null,
  };
}

export function toCardFields(values: CardValues): CardFields {
  const { barcode, prefixLength } = values;
  return {
    title: values.title,
    barcode: barcode || null,
    plu: values.plu || null,
    sectionId: values.sectionId,
    photoUrl: values.photoUrl,
    shelfLife: parseShelfLifeInput(values.shelfLife),
    variableMeasurePrefix:
      prefixLength === null ? null : getVariableMeasurePrefix(barcode, prefixLength),
  };
}

import {
  getBarcodeKey,
  getVariableMeasurePrefix,
  isVariableMeasurePrefixOf,
  type ShelfLife,
} from '@shelfround/domain';
import type { CardRow } from '../../db/schema';
import { ProblemError } from '../../problem-error';

/** An absent field keeps its value, and null clears it. */
export interface CardFields {
  title?: string;
  barcode?: string | null;
  plu?: string | null;
  sectionId?: string;
  photoUrl?: string | null;
  shelfLife?: ShelfLife | null;
  variableMeasurePrefix?: string | null;
}

export type BarcodeColumns = Pick<CardRow, 'barcode' | 'barcodeKey' | 'variableMeasurePrefix'>;

function resolvePrefix(barcode: string | null, fields: CardFields, card?: CardRow): string | null {
  const prefix = fields.variableMeasurePrefix;
  if (prefix === undefined) {
    // A card that is sold by weight stays so if its new barcode is a scale label too.
    const length = card?.variableMeasurePrefix?.length;
    return barcode && length ? getVariableMeasurePrefix(barcode, length) : null;
  }
  if (prefix !== null && !(barcode && isVariableMeasurePrefixOf(prefix, barcode))) {
    throw new ProblemError(
      'validation_failed',
      `variableMeasurePrefix ${prefix} is not the start of the card's scale label`,
    );
  }
  return prefix;
}

/** Applies `fields` to the barcode columns of `card`, or of a new card. */
export function getBarcodeColumns(fields: CardFields, card?: CardRow): BarcodeColumns {
  const barcode = fields.barcode === undefined ? (card?.barcode ?? null) : fields.barcode;
  return {
    barcode,
    barcodeKey: barcode === null ? null : getBarcodeKey(barcode),
    variableMeasurePrefix: resolvePrefix(barcode, fields, card),
  };
}

/** Returns the columns other than the barcode's and the section's. Drizzle skips undefined ones. */
export function getDetailColumns({
  title,
  plu,
  photoUrl,
  shelfLife,
}: CardFields): Partial<CardRow> {
  return {
    title,
    plu,
    photoUrl,
    shelfLifeAmount: shelfLife && shelfLife.amount,
    shelfLifeUnit: shelfLife && shelfLife.unit,
  };
}

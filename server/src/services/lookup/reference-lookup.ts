import { getBarcodeKey } from '@shelfround/domain';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { referenceProducts } from '../../db/schema';
import type { ProductLookup } from './product-lookup';

/** Reads the table that `npm run import-products` fills. */
export function createReferenceLookup(db: Queryable): ProductLookup {
  const { barcodeKey, title, plu, photoUrl } = referenceProducts;
  return {
    async findProduct(barcode) {
      const [product] = await db
        .select({ title, plu, photoUrl })
        .from(referenceProducts)
        .where(eq(barcodeKey, getBarcodeKey(barcode)));
      return product ?? null;
    },
  };
}

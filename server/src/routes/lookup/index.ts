import { LIMITS } from '@shelfround/domain';
import { z } from 'zod';
import { requireFound } from '../../problem-error';
import { createTextSchema } from '../../schemas/fields';
import type { RoutePlugin } from '../route-plugin';

const productSchema = z
  .object({ title: z.string(), plu: z.string().nullable(), photoUrl: z.string().nullable() })
  .meta({ id: 'Product' });

export const lookupRoutes: RoutePlugin = async (app) => {
  const { productLookup } = app.dependencies;

  app.get(
    '/lookup/:barcode',
    {
      schema: {
        summary: "Finds a product in the operator's reference list, to prefill a new card",
        params: z.object({ barcode: createTextSchema(LIMITS.barcodeLength) }),
        response: { 200: productSchema },
      },
    },
    async ({ params: { barcode } }) =>
      requireFound(await productLookup.findProduct(barcode), `Product ${barcode}`),
  );
};

import { z } from 'zod';
import { chainSchema } from '../../schemas/entities';
import { createTextSchema, operationSchema } from '../../schemas/fields';
import { BILLING_PLATFORMS } from '../../services/subscription/receipt-verifier';
import { submitReceipt } from '../../services/subscription/submit-receipt';
import type { RoutePlugin } from '../route-plugin';

const receiptSchema = operationSchema.extend({
  platform: z.enum(BILLING_PLATFORMS),
  receipt: createTextSchema({ max: 2_048 }).describe(
    'A StoreKit transaction id, or a Play Billing purchase token.',
  ),
});

export const subscriptionRoutes: RoutePlugin = async (app) => {
  app.post(
    '/subscription/receipts',
    {
      config: { access: 'admin' },
      schema: {
        summary: "Verifies a purchase with its store and updates the chain's plan",
        body: receiptSchema,
        response: { 200: chainSchema },
      },
    },
    (request) =>
      submitReceipt({ ...app.dependencies, logger: request.log }, request.user, request.body),
  );
};

import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import { LIMITS } from '@shelfround/domain';
import { z } from 'zod';
import { syncPageSchema } from '../../schemas/entities';
import { idSchema } from '../../schemas/fields';
import { readSyncPage } from '../../services/sync/read-sync-page';
import type { RoutePlugin } from '../route-plugin';

const MIN_COMPRESSED_BYTES = 8 * 1024;

const syncQuerySchema = z.object({
  storeId: idSchema.optional().describe("Defaults to the caller's store, or the chain's first."),
  since: z.string().max(4096).optional().describe('The `cursor` of the previous page.'),
  pendingOpId: z
    .union([idSchema, z.array(idSchema).max(LIMITS.operationsPerBatch.max)])
    .optional()
    .describe('The `clientOpId` of a write with unknown outcome. Repeat it for a batch.'),
});

export const syncRoutes: RoutePlugin = async (app) => {
  await app.register(compress, {
    encodings: ['gzip', 'identity'],
    threshold: MIN_COMPRESSED_BYTES,
    zlibOptions: { level: constants.Z_BEST_SPEED },
    globalDecompression: false,
  });

  app.get(
    '/sync',
    {
      schema: {
        summary: "Returns the next page of a store's changes",
        querystring: syncQuerySchema,
        response: { 200: syncPageSchema },
      },
    },
    (request, reply) => {
      reply.header('cache-control', 'no-store');
      return readSyncPage(app.dependencies, request.authentication, request.query);
    },
  );
};

import { LIMITS } from '@shelfround/domain';
import { z } from 'zod';
import { idParamsSchema, operationSchema } from '../../schemas/fields';
import { PHOTO_CONTENT_TYPE } from '../../services/media/encode-photo';
import { readPhoto, savePhoto } from '../../services/media/photos';
import type { RoutePlugin } from '../route-plugin';
import { createUploadQueue } from '../upload-queue';

// Decoding a progressive JPEG at the pixel limit takes about 200 MB.
const MAX_CONCURRENT_ENCODINGS = 2;

const savedPhotoSchema = z.object({ url: z.string().describe('A path on this server.') });

const PHOTO_RESPONSE = {
  description: 'A JPEG image',
  content: {
    [PHOTO_CONTENT_TYPE]: {
      schema: z.instanceof(Buffer).meta({ type: 'string', format: 'binary' }),
    },
  },
};

export const mediaRoutes: RoutePlugin = async (app) => {
  const { dependencies } = app;
  const enqueueUpload = createUploadQueue({
    maxFileBytes: LIMITS.photoBytes,
    tooLargeCode: 'photo_too_large',
    concurrency: MAX_CONCURRENT_ENCODINGS,
  });

  app.post(
    '/media',
    {
      schema: {
        summary: 'Stores an item photo',
        description:
          'The body is multipart/form-data with a JPEG, PNG or WebP in the field `file`.',
        querystring: operationSchema,
        response: { 200: savedPhotoSchema, 201: savedPhotoSchema },
      },
    },
    async (request, reply) => {
      const { clientOpId } = request.query;
      const { url, isCreated } = await enqueueUpload(request, (bytes) =>
        savePhoto(dependencies, request.user, { clientOpId, bytes }),
      );
      return reply.code(isCreated ? 201 : 200).send({ url });
    },
  );

  app.get(
    '/media/:id',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Returns a photo or its thumbnail',
        params: idParamsSchema,
        querystring: z.object({ size: z.literal('thumbnail').optional() }),
        response: { 200: PHOTO_RESPONSE },
      },
    },
    async ({ params, query }, reply) => {
      const bytes = await readPhoto(dependencies.db, params.id, query.size);
      return reply
        .type(PHOTO_CONTENT_TYPE)
        .header('cache-control', 'public, max-age=31536000, immutable')
        .header('cross-origin-resource-policy', 'cross-origin')
        .send(bytes);
    },
  );
};

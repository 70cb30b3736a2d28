import { tagSchema, tombstoneSchema } from '../../schemas/entities';
import { idParamsSchema, operationSchema } from '../../schemas/fields';
import { createTag, deleteTag, updateTag } from '../../services/tags/tag-commands';
import type { RoutePlugin } from '../route-plugin';
import { createTagSchema, updateTagSchema } from './schemas';

export const tagRoutes: RoutePlugin = async (app) => {
  const { dependencies } = app;

  app.post(
    '/tags',
    {
      schema: {
        summary: "Creates a tag, or returns the store's tag with the same name",
        description: 'Answers 201 for a new tag, and 200 for an existing one or a repeat.',
        body: createTagSchema,
        response: { 200: tagSchema, 201: tagSchema },
      },
    },
    async (request, reply) => {
      const { tag, isCreated } = await createTag(dependencies, request.user, request.body);
      return reply.code(isCreated ? 201 : 200).send(tag);
    },
  );

  app.patch(
    '/tags/:id',
    {
      schema: {
        summary: 'Renames or recolors a tag',
        params: idParamsSchema,
        body: updateTagSchema,
        response: { 200: tagSchema },
      },
    },
    ({ user, params, body }) => updateTag(dependencies, user, params.id, body),
  );

  app.delete(
    '/tags/:id',
    {
      schema: {
        summary: 'Deletes a tag and removes it from its terms',
        params: idParamsSchema,
        querystring: operationSchema,
        response: { 200: tombstoneSchema },
      },
    },
    ({ user, params, query }) => deleteTag(dependencies, user, params.id, query.clientOpId),
  );
};

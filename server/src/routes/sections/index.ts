import { sectionSchema, tombstoneSchema } from '../../schemas/entities';
import { idParamsSchema, operationSchema } from '../../schemas/fields';
import { reorderSections } from '../../services/sections/reorder-sections';
import {
  createSection,
  deleteSection,
  updateSection,
} from '../../services/sections/section-commands';
import type { RoutePlugin } from '../route-plugin';
import {
  createSectionSchema,
  sectionListSchema,
  sectionOrderSchema,
  updateSectionSchema,
} from './schemas';

export const sectionRoutes: RoutePlugin = async (app) => {
  const { dependencies } = app;

  app.post(
    '/sections',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Creates a section, by default last in order and with no discount',
        body: createSectionSchema,
        response: { 200: sectionSchema, 201: sectionSchema },
      },
    },
    async (request, reply) => {
      const { section, isCreated } = await createSection(dependencies, request.user, request.body);
      return reply.code(isCreated ? 201 : 200).send(section);
    },
  );

  app.put(
    '/sections/order',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Puts the sections in floor order',
        body: sectionOrderSchema,
        response: { 200: sectionListSchema },
      },
    },
    async ({ user, body }) => ({ sections: await reorderSections(dependencies, user, body) }),
  );

  app.patch(
    '/sections/:id',
    {
      schema: {
        summary: "Changes a section's name, position or discount rule",
        params: idParamsSchema,
        body: updateSectionSchema,
        response: { 200: sectionSchema },
      },
    },
    ({ user, params, body }) => updateSection(dependencies, user, params.id, body),
  );

  app.delete(
    '/sections/:id',
    {
      schema: {
        summary: 'Deletes a section that no card uses',
        params: idParamsSchema,
        querystring: operationSchema,
        response: { 200: tombstoneSchema },
      },
    },
    ({ user, params, query }) => deleteSection(dependencies, user, params.id, query.clientOpId),
  );
};

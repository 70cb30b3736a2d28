import { termSchema, tombstoneSchema } from '../../schemas/entities';
import { idParamsSchema } from '../../schemas/fields';
import { toTombstone } from '../../services/entities';
import { listClosedTerms } from '../../services/terms/list-closed-terms';
import { applyTermBatch, changeTerm, createTerm } from '../../services/terms/term-commands';
import type { RoutePlugin } from '../route-plugin';
import {
  changeTermSchema,
  closedTermPageSchema,
  closedTermQuerySchema,
  createTermSchema,
  deleteTermSchema,
  termBatchResultSchema,
  termBatchSchema,
} from './schemas';

export const termRoutes: RoutePlugin = async (app) => {
  const { dependencies } = app;

  app.get(
    '/terms',
    {
      schema: {
        summary: "Lists a store's closed terms, the most recently closed first",
        querystring: closedTermQuerySchema,
        response: { 200: closedTermPageSchema },
      },
    },
    (request) => listClosedTerms(dependencies.db, request.user, request.query),
  );

  app.post(
    '/terms',
    {
      schema: {
        summary: 'Creates a term, or adds to the open term with the same item and date',
        description: 'Answers 201 for a new term, and 200 for a merge or a repeat.',
        body: createTermSchema,
        response: { 200: termSchema, 201: termSchema },
      },
    },
    async (request, reply) => {
      const { term, isRepeat } = await createTerm(dependencies, request.user, request.body);
      const isCreated = !isRepeat && term.id === request.body.id;
      return reply.code(isCreated ? 201 : 200).send(term);
    },
  );

  app.post(
    '/terms/batch',
    {
      schema: {
        summary: 'Applies several term writes in order, up to the first that is refused',
        description: 'Answers with a problem only if it refuses the first operation.',
        body: termBatchSchema,
        response: { 200: termBatchResultSchema },
      },
    },
    async (request) => ({
      terms: await applyTermBatch(dependencies, request.user, request.body.operations),
    }),
  );

  app.patch(
    '/terms/:id',
    {
      schema: {
        summary: 'Edits or closes a term, or confirms its price tag',
        params: idParamsSchema,
        body: changeTermSchema,
        response: { 200: termSchema },
      },
    },
    (request) => changeTerm(dependencies, request.user, request.params.id, request.body),
  );

  app.delete(
    '/terms/:id',
    {
      schema: {
        summary: 'Deletes an open term that was entered by mistake',
        params: idParamsSchema,
        querystring: deleteTermSchema,
        response: { 200: tombstoneSchema },
      },
    },
    async (request) => {
      const change = { ...request.query, action: 'delete' } as const;
      return toTombstone(await changeTerm(dependencies, request.user, request.params.id, change));
    },
  );
};

import { cardSchema, tombstoneSchema } from '../../schemas/entities';
import { idParamsSchema, operationSchema } from '../../schemas/fields';
import { createCard, deleteCard, updateCard } from '../../services/cards/card-commands';
import type { RoutePlugin } from '../route-plugin';
import { createCardSchema, updateCardSchema } from './schemas';

export const cardRoutes: RoutePlugin = async (app) => {
  const { dependencies } = app;

  app.post(
    '/cards',
    {
      schema: {
        summary: "Creates a card, or returns the chain's card with the same barcode",
        description: 'Answers 201 for a new card, and 200 for an existing one or a repeat.',
        body: createCardSchema,
        response: { 200: cardSchema, 201: cardSchema },
      },
    },
    async (request, reply) => {
      const { card, isCreated } = await createCard(dependencies, request.user, request.body);
      return reply.code(isCreated ? 201 : 200).send(card);
    },
  );

  app.patch(
    '/cards/:id',
    {
      schema: {
        summary: 'Changes the given fields of a card; null clears a field',
        params: idParamsSchema,
        body: updateCardSchema,
        response: { 200: cardSchema },
      },
    },
    ({ user, params, body }) => updateCard(dependencies, user, params.id, body),
  );

  app.delete(
    '/cards/:id',
    {
      schema: {
        summary: 'Deletes a card that no term references',
        params: idParamsSchema,
        querystring: operationSchema,
        response: { 200: tombstoneSchema },
      },
    },
    ({ user, params, query }) => deleteCard(dependencies, user, params.id, query.clientOpId),
  );
};

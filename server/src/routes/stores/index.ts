import { storeSchema } from '../../schemas/entities';
import { idParamsSchema } from '../../schemas/fields';
import { listStoreCounters } from '../../services/stores/list-store-counters';
import { createStore, updateStore } from '../../services/stores/store-commands';
import type { RoutePlugin } from '../route-plugin';
import { createStoreSchema, storeCountersListSchema, updateStoreSchema } from './schemas';

export const storeRoutes: RoutePlugin = async (app) => {
  const { dependencies } = app;

  app.get(
    '/stores/counters',
    {
      config: { access: 'admin' },
      schema: {
        summary: "Returns Home's four counters for every store of the chain",
        response: { 200: storeCountersListSchema },
      },
    },
    async ({ user }) => ({ stores: await listStoreCounters(dependencies, user) }),
  );

  app.post(
    '/stores',
    {
      config: { access: 'admin' },
      schema: {
        summary: "Creates a store, within the plan's limit",
        body: createStoreSchema,
        response: { 200: storeSchema, 201: storeSchema },
      },
    },
    async (request, reply) => {
      const { store, isCreated } = await createStore(dependencies, request.user, request.body);
      return reply.code(isCreated ? 201 : 200).send(store);
    },
  );

  app.patch(
    '/stores/:id',
    {
      schema: {
        summary: 'Changes a store; a manager may send only `removalLeadDays`',
        params: idParamsSchema,
        body: updateStoreSchema,
        response: { 200: storeSchema },
      },
    },
    ({ user, params, body }) => updateStore(dependencies, user, params.id, body),
  );
};

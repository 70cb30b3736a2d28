import { userSchema } from '../../schemas/entities';
import { idParamsSchema, operationSchema } from '../../schemas/fields';
import {
  createUser,
  deactivateUser,
  listActiveUsers,
  updateUser,
} from '../../services/users/user-commands';
import type { RoutePlugin } from '../route-plugin';
import { createUserSchema, updateUserSchema, userListSchema } from './schemas';

export const userRoutes: RoutePlugin = async (app) => {
  const { dependencies } = app;

  app.get(
    '/users',
    {
      config: { access: 'admin' },
      schema: { summary: "Lists the chain's active users", response: { 200: userListSchema } },
    },
    async ({ user }) => ({ users: await listActiveUsers(dependencies.db, user.chainId) }),
  );

  app.post(
    '/users',
    {
      config: { access: 'admin' },
      schema: {
        summary: "Creates a user, within the plan's limit",
        body: createUserSchema,
        response: { 200: userSchema, 201: userSchema },
      },
    },
    async (request, reply) => {
      const { user, isCreated } = await createUser(dependencies, request.user, request.body);
      return reply.code(isCreated ? 201 : 200).send(user);
    },
  );

  app.patch(
    '/users/:id',
    {
      schema: {
        summary: "Changes a user's name, email, role, store or password",
        params: idParamsSchema,
        body: updateUserSchema,
        response: { 200: userSchema },
      },
    },
    ({ authentication, params, body }) => updateUser(dependencies, authentication, params.id, body),
  );

  app.delete(
    '/users/:id',
    {
      schema: {
        summary: 'Deactivates a user, and keeps their log entries',
        params: idParamsSchema,
        querystring: operationSchema,
        response: { 200: userSchema },
      },
    },
    ({ user, params, query }) => deactivateUser(dependencies, user, params.id, query.clientOpId),
  );
};

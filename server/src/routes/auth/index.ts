import { randomUUID } from 'node:crypto';
import { LIMITS } from '@shelfround/domain';
import { z } from 'zod';
import { sessionSchema } from '../../schemas/entities';
import { createTextSchema, idSchema, passwordSchema } from '../../schemas/fields';
import { changePassword } from '../../services/auth/change-password';
import { logIn } from '../../services/auth/login';
import { endSession, refreshSession } from '../../services/auth/sessions';
import type { RoutePlugin } from '../route-plugin';

// A typed value that no account could have is wrong, and not malformed.
const typedPasswordSchema = z.string().max(LIMITS.passwordLength.max);
const loginSchema = z.object({
  email: createTextSchema(LIMITS.emailLength).toLowerCase(),
  password: typedPasswordSchema,
});
const refreshTokenSchema = z.object({ refreshToken: z.string().max(1024) });
const passwordChangeSchema = z.object({
  clientOpId: idSchema.optional().describe('With it, a repeated request succeeds.'),
  currentPassword: typedPasswordSchema,
  newPassword: passwordSchema,
});
const noContentSchema = z.null().describe('Done');

export const authRoutes: RoutePlugin = async (app) => {
  const { dependencies } = app;

  app.post(
    '/auth/login',
    {
      config: { access: 'public' },
      schema: { summary: 'Signs a user in', body: loginSchema, response: { 200: sessionSchema } },
    },
    (request) => logIn(dependencies, { ...request.body, address: request.ip }),
  );

  app.post(
    '/auth/refresh',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Exchanges a refresh token for new tokens',
        description: 'The request can be repeated until the new refresh token is used.',
        body: refreshTokenSchema,
        response: { 200: sessionSchema },
      },
    },
    (request) => refreshSession(dependencies, request.body.refreshToken),
  );

  app.post(
    '/auth/logout',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Revokes the session of a refresh token',
        body: refreshTokenSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await endSession(dependencies, request.body.refreshToken);
      return reply.code(204).send(null);
    },
  );

  app.post(
    '/auth/password',
    {
      schema: {
        summary: "Changes the caller's password and revokes their other sessions",
        body: passwordChangeSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      const { clientOpId = randomUUID(), ...passwords } = request.body;
      await changePassword(dependencies, request.authentication, {
        ...passwords,
        clientOpId,
        address: request.ip,
      });
      return reply.code(204).send(null);
    },
  );
};

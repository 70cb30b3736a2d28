import { selectLanguage } from '../../language';
import { sessionSchema } from '../../schemas/entities';
import {
  emailSchema,
  nameSchema,
  operationSchema,
  passwordSchema,
  timezoneSchema,
} from '../../schemas/fields';
import { signUp } from '../../services/chains/create-chain';
import { throttleSignUp } from '../../services/chains/sign-up-throttle';
import type { RoutePlugin } from '../route-plugin';

const signUpSchema = operationSchema.extend({
  chainName: nameSchema,
  storeName: nameSchema,
  timezone: timezoneSchema,
  displayName: nameSchema,
  email: emailSchema,
  password: passwordSchema,
});

export const chainRoutes: RoutePlugin = async (app) => {
  app.post(
    '/chains',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Creates a chain with its owner and first store',
        description: 'The starter sections are named in the language of `Accept-Language`.',
        body: signUpSchema,
        response: { 201: sessionSchema },
      },
    },
    async (request, reply) => {
      await throttleSignUp(app.dependencies, request.ip, app.dependencies.signUpLimit);
      const language = selectLanguage(request.headers['accept-language']);
      const session = await signUp(app.dependencies, {
        ...request.body,
        language,
        address: request.ip,
      });
      return reply.code(201).send(session);
    },
  );
};

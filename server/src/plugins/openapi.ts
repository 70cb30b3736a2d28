import swagger, { type SwaggerTransform, type SwaggerTransformObject } from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { problemSchema } from '../schemas/entities';
import { PROBLEM_CONTENT_TYPE } from './problem-details';

const PROBLEM_RESPONSE = {
  description: 'RFC 9457 problem details',
  content: { [PROBLEM_CONTENT_TYPE]: { schema: problemSchema } },
};

const describeRoute: SwaggerTransform = (document) => {
  const { schema, route } = document;
  const response = { ...(schema?.response as object), default: PROBLEM_RESPONSE };
  const security = route.config?.access === 'public' ? { security: [] } : {};
  return jsonSchemaTransform({ ...document, schema: { ...schema, ...security, response } });
};

/** The type provider emits an input variant of each named schema, whether it is used or not. */
const describeComponents: SwaggerTransformObject = (input) => {
  const document = jsonSchemaTransformObject(input);
  if (!('components' in document) || !document.components?.schemas) return document;

  const { schemas } = document.components;
  const pathsJson = JSON.stringify(document.paths);
  for (const name of Object.keys(schemas)) {
    if (name.endsWith('Input') && !pathsJson.includes(`/${name}"`)) delete schemas[name];
  }
  return document;
};

/** Collects the routes' schemas for `app.swagger()`. It serves no route. */
export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Shelfround API', version: '1.0.0' },
      components: { securitySchemes: { bearerAuth: { type: 'http', scheme: 'bearer' } } },
      security: [{ bearerAuth: [] }],
    },
    transform: describeRoute,
    transformObject: describeComponents,
  });
}

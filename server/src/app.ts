import multipart from '@fastify/multipart';
import websocket from '@fastify/websocket';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { AppDependencies } from './dependencies';
import { registerAuthentication } from './plugins/authentication';
import { registerConnectionDraining } from './plugins/connection-draining';
import { registerOpenApi } from './plugins/openapi';
import { registerProblemDetails, sendProblem } from './plugins/problem-details';
import { RequestLogController } from './plugins/request-logging';
import { registerSecurityHeaders } from './plugins/security-headers';
import { handleSocketError } from './realtime/hub-connection';
import { MAX_HUB_MESSAGE_BYTES } from './realtime/protocol';
import { ROUTE_PLUGINS } from './routes';

declare module 'fastify' {
  interface FastifyInstance {
    dependencies: AppDependencies;
  }
}

const MAX_JSON_BODY_BYTES = 1024 * 1024;
const REQUEST_TIMEOUT_MS = 5 * 60_000;
/** Without `closeTimeout`, an unreachable phone delays a shutdown by 30 s. */
const SOCKET_OPTIONS = { maxPayload: MAX_HUB_MESSAGE_BYTES, closeTimeout: 2000 };
/** Fits a percent-encoded barcode of the maximum length. */
const MAX_PATH_PARAMETER_LENGTH = 2048;

export interface AppOptions {
  /** Comma-separated addresses or subnets whose `X-Forwarded-For` header is believed. */
  trustedProxies?: string;
  /** Registers more plugins ahead of authentication and the routes. */
  extendApp?: (app: FastifyInstance) => Promise<void>;
}

/** Builds the app without listening. Closing it leaves `dependencies` open. */
export async function buildApp(
  dependencies: AppDependencies,
  options: AppOptions = {},
): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: dependencies.logger as FastifyBaseLogger,
    logController: new RequestLogController(),
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    routerOptions: { maxParamLength: MAX_PATH_PARAMETER_LENGTH },
    trustProxy: options.trustedProxies ?? false,
    frameworkErrors: sendProblem,
    // Fastify's own 503 is not problem details. Requests on open connections are served instead.
    return503OnClosing: false,
  });
  app.decorate('dependencies', dependencies);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  registerProblemDetails(app);
  registerConnectionDraining(app);

  await options.extendApp?.(app);
  await registerOpenApi(app);
  registerSecurityHeaders(app);
  await app.register(multipart);
  await app.register(websocket, {
    options: SOCKET_OPTIONS,
    errorHandler: handleSocketError,
    // The hub closes its sockets itself, with a message that lets the clients reconnect.
    preClose: (done) => done(),
  });
  registerAuthentication(app);

  for (const plugin of ROUTE_PLUGINS) await app.register(plugin);
  return app;
}

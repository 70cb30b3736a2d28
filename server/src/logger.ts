import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type Logger } from 'pino';
import type { Config } from './config';
import { unwrapQueryError } from './db/errors';

/** Keeps a fixed set of fields, because database errors carry row values in their other ones. */
function serializeError(thrown: unknown): Record<string, unknown> {
  const error = unwrapQueryError(thrown);
  if (!(error instanceof Error)) return { message: String(error) };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    message: error.message,
    stack: error.stack,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Omits the query string, in which browsers send the hub's access token. */
function serializeRequest(request: FastifyRequest): Record<string, unknown> {
  return { method: request.method, path: request.url.split('?')[0], address: request.ip };
}

/** Log errors as `logger.error({ err }, 'Message')`, so that they pass through the serializer. */
export function createLogger(level: Config['LOG_LEVEL'], destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError, req: serializeRequest } }, destination);
}

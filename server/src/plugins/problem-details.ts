import { STATUS_CODES } from 'node:http';
import type { ProblemCode } from '@shelfround/domain';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { getViolatedUniqueKey, isDatabaseUnavailable } from '../db/errors';
import { ProblemError } from '../problem-error';
import type { Problem } from '../schemas/entities';

export const PROBLEM_CONTENT_TYPE = 'application/problem+json';

const MAX_DETAIL_LENGTH = 500;

/** Every other unique key is on an id. */
const PROBLEMS_BY_UNIQUE_KEY: Record<string, [ProblemCode, string]> = {
  users_email_key: ['email_in_use', 'An active user already has this email'],
  cards_barcode_key: ['barcode_in_use', 'Another card already has this barcode'],
  sections_name_key: ['name_in_use', 'Another section already has this name'],
  tags_name_key: ['name_in_use', 'Another tag already has this name'],
};

function toProblemError(error: FastifyError, request: FastifyRequest): ProblemError {
  if (error instanceof ProblemError) return error;

  const uniqueKey = getViolatedUniqueKey(error);
  if (uniqueKey) {
    const [code, detail] = PROBLEMS_BY_UNIQUE_KEY[uniqueKey] ?? [
      'id_in_use',
      'Another row already has this id or clientOpId',
    ];
    return new ProblemError(code, detail);
  }
  if (isDatabaseUnavailable(error)) {
    return new ProblemError('service_unavailable', 'The database is unavailable');
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new ProblemError(
      'payload_too_large',
      `The body exceeds ${request.routeOptions.bodyLimit} bytes`,
    );
  }

  const status = error.statusCode ?? 500;
  if (status === 413) return new ProblemError('payload_too_large', error.message);
  if (status === 415) return new ProblemError('unsupported_media_type', error.message);
  if (status >= 400 && status < 500) return new ProblemError('validation_failed', error.message);
  return new ProblemError('internal_error', 'The server failed to process the request');
}

export function sendProblem(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, status, message, retryAfterSeconds } = toProblemError(error, request);
  // The pool ends after the last connection has closed, so only abandoned requests fail on that.
  const isAbandoned = request.server.dependencies.db.$client.ending;
  if (status >= 500 && !isAbandoned) request.log.error({ err: error }, 'Request failed');
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);

  const problem: Problem = {
    type: 'about:blank',
    title: STATUS_CODES[status] ?? 'Error',
    status,
    code,
    detail: message.slice(0, MAX_DETAIL_LENGTH),
  };
  reply.code(status).type(PROBLEM_CONTENT_TYPE).send(JSON.stringify(problem));
}

/** Answers every error, and every unknown route, with RFC 9457 problem details. */
export function registerProblemDetails(app: FastifyInstance): void {
  app.setErrorHandler(sendProblem);
  app.setNotFoundHandler((request) => {
    throw new ProblemError('not_found', `No ${request.method} route matches this path`);
  });
}

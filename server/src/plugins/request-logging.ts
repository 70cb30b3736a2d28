import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

const SLOW_REQUEST_MS = 1000;

/** Writes one line per request: at `info` if it was refused or slow, and otherwise at `debug`. */
export class RequestLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    err: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const { statusCode, elapsedTime } = reply;
    const isNotable = Boolean(err) || statusCode >= 400 || elapsedTime >= SLOW_REQUEST_MS;
    const fields = {
      req: request,
      statusCode,
      elapsedMs: Math.round(elapsedTime),
      err: err ?? undefined,
    };
    request.log[isNotable ? 'info' : 'debug'](fields, 'Request completed');
  }
}

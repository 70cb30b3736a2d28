import type { ProblemCode } from '@shelfround/domain';

/** The API answered with problem details. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;
  readonly code: ProblemCode;

  constructor(status: number, code: ProblemCode) {
    super(`The API answered with status ${status} and code "${code}".`);
    this.status = status;
    this.code = code;
  }
}

/** No answer came from the API: a failed connection, a timeout, or another host's response. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
}

function parseProblemCode(bodyText: string): ProblemCode | null {
  try {
    const { code, title } = JSON.parse(bodyText) as { code?: unknown; title?: unknown };
    return typeof code === 'string' && typeof title === 'string' ? (code as ProblemCode) : null;
  } catch {
    return null;
  }
}

/** Returns the error that a response with the non-2xx `status` stands for. */
export function createResponseError(status: number, bodyText: string): ApiError | NetworkError {
  const code = parseProblemCode(bodyText);
  return code
    ? new ApiError(status, code)
    : new NetworkError(`The response with status ${status} has no problem details.`);
}

/** True when the API refused a request, so that repeating it unchanged cannot succeed. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status < 500 && ![408, 429].includes(error.status);
}

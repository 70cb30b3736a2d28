import type { ProblemCode } from '@shelfround/domain';
import { ApiError } from './errors';

export function hasProblemCode(error: unknown, code: ProblemCode): boolean {
  return error instanceof ApiError && error.code === code;
}

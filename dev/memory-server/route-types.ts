import type { User } from '../../src/api/types';
import type { MemoryDatabase } from './database';

export interface RouteRequest<Input> {
  database: MemoryDatabase;
  /** The query, the JSON body and the path's `id` in one object. */
  input: Input;
  /** Throws a 401 problem without a valid access token. */
  getUser(): User;
}

/** Returns the response's JSON body, or throws a `ProblemError`. Its input is not validated. */
export type RouteHandler<Input = never> = (request: RouteRequest<Input>) => unknown;

/** By method and path, such as `PATCH /terms/:id`. */
export type Routes = Record<string, RouteHandler>;

export interface WriteInput {
  clientOpId: string;
  id: string;
}

export interface Tombstone {
  id: string;
  version: number;
}

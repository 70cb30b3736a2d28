import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

const UNIQUE_VIOLATION = '23505';
// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57)/;
const NETWORK_ERROR_PATTERN = /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NOTFOUND)$/;
// The driver's own errors for a lost connection or an exhausted pool have no code.
const DRIVER_MESSAGE_PATTERN =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;

/** Returns the driver's error. Drizzle's wrapper has the query parameters in its message. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** Returns the name of the unique constraint or index that `error` reports as violated. */
export function getViolatedUniqueKey(error: unknown): string | undefined {
  const cause = unwrapQueryError(error);
  const isViolation = cause instanceof pg.DatabaseError && cause.code === UNIQUE_VIOLATION;
  return isViolation ? cause.constraint : undefined;
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (!(cause instanceof Error)) return false;
  if (!('code' in cause)) return DRIVER_MESSAGE_PATTERN.test(cause.message);
  const pattern =
    cause instanceof pg.DatabaseError ? UNAVAILABLE_SQLSTATE_PATTERN : NETWORK_ERROR_PATTERN;
  return pattern.test(String(cause.code));
}

import { loadEnvironment, parseDatabaseUrl } from '../config';
import { createDatabase, type Database } from '../db/database';
import { unwrapQueryError } from '../db/errors';

/** Prints `thrown` as one line and sets a failing exit code. */
export function reportFailure(thrown: unknown): void {
  const error = unwrapQueryError(thrown);
  // Node reports a host name with several unreachable addresses as an AggregateError.
  const errors: unknown[] = error instanceof AggregateError ? error.errors : [error];
  console.error(errors.map((item) => (item instanceof Error ? item.message : item)).join('; '));
  process.exitCode = 1;
}

/** Runs an operator command against `DATABASE_URL` and prints the text that it returns. */
export async function runCommand(
  command: (db: Database, databaseUrl: string) => Promise<string>,
): Promise<void> {
  let db: Database | undefined;
  try {
    const databaseUrl = parseDatabaseUrl(loadEnvironment());
    db = createDatabase(databaseUrl);
    console.log(await command(db, databaseUrl));
  } catch (error) {
    reportFailure(error);
  } finally {
    await db?.$client.end();
  }
}

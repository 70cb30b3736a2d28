import type { Queryable } from '../db/database';
import { unwrapQueryError } from '../db/errors';
import { databaseEpoch } from '../db/schema';

const UNDEFINED_TABLE = '42P01';

/** Rejects unless the database answers and has been migrated. */
export async function checkDatabase(db: Queryable): Promise<void> {
  try {
    await db.select().from(databaseEpoch);
  } catch (error) {
    const cause = unwrapQueryError(error);
    if (cause instanceof Error && 'code' in cause && cause.code === UNDEFINED_TABLE) {
      throw new Error('The database has no schema. Run `npm run db:migrate`.', { cause });
    }
    throw error;
  }
}

import { randomUUID } from 'node:crypto';
import type { Queryable } from '../../db/database';
import { databaseEpoch } from '../../db/schema';

/**
 * Invalidates every sync cursor. A restore sets the version counters back, and later writes reuse
 * versions that phones have already passed, so those phones would otherwise skip them.
 */
export async function renewEpoch(db: Queryable): Promise<void> {
  await db.update(databaseEpoch).set({ epoch: randomUUID() });
}

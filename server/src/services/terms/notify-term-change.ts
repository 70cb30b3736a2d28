import type { Database } from '../../db/database';
import { CHANGE_CHANNEL, type ChangeEvent } from '../versions';

interface NotificationQueue {
  /** The events of the query that has not started yet. */
  nextBatch?: ChangeEvent[];
  /** Resolves when the newest batch has been sent. */
  lastSent: Promise<void>;
}

const queuesByDatabase = new WeakMap<Database, NotificationQueue>();

async function sendEvents(db: Database, events: ChangeEvent[]): Promise<void> {
  await db.$client
    .query({
      name: 'notify_term_changes',
      text: `select pg_notify('${CHANGE_CHANNEL}', payload) from unnest($1::text[]) as payload`,
      values: [events.map((event) => JSON.stringify(event))],
    })
    // The write is committed, so it must not fail. The hub's version poll replaces a lost event.
    .catch(() => undefined);
}

/**
 * Announces a committed term write. A NOTIFY inside the write would hold a cluster-wide lock during
 * the commit's disk flush, and so serialize the commits of all stores. Events that arrive while a
 * query is in flight share the next one.
 */
export function notifyTermChange(db: Database, event: ChangeEvent): Promise<void> {
  const queue = queuesByDatabase.get(db) ?? { lastSent: Promise.resolve() };
  queuesByDatabase.set(db, queue);

  if (!queue.nextBatch) {
    const events: ChangeEvent[] = [];
    queue.lastSent = queue.lastSent.then(() => {
      queue.nextBatch = undefined;
      return sendEvents(db, events);
    });
    queue.nextBatch = events;
  }
  queue.nextBatch.push(event);
  return queue.lastSent;
}

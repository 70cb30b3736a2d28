import { defineBatchedQuery } from '../../db/batched-query';
import type { Database } from '../../db/database';
import { CHANGE_CHANNEL, type ChangeEvent } from '../versions';

/**
 * Announces a committed term write. A NOTIFY inside the write would hold a cluster-wide lock during
 * the commit's disk flush, and so serialize the commits of all stores.
 */
export const notifyTermChange = defineBatchedQuery(async (db: Database, events: ChangeEvent[]) => {
  await db.$client
    .query({
      name: 'notify_term_changes',
      text: `select pg_notify('${CHANGE_CHANNEL}', payload) from unnest($1::text[]) as payload`,
      values: [events.map((event) => JSON.stringify(event))],
    })
    // The write is committed, so it must not fail. The hub's version poll replaces a lost event.
    .catch(() => undefined);
});

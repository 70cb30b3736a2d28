import { setTimeout as delay } from 'node:timers/promises';
import { deleteUnusedPhotos } from '../services/media/photo-retention';
import { recomputeDueStores } from '../services/recomputation/recompute-stores';
import { recheckSubscriptions } from '../services/subscription/recheck-subscriptions';
import type { SubscriptionContext } from '../services/subscription/save-purchase';
import { runExclusively } from './run-exclusively';

const RECOMPUTATION_INTERVAL_MS = 1_000;
const SUBSCRIPTION_INTERVAL_MS = 3_600_000;
const PHOTO_CLEANUP_INTERVAL_MS = 86_400_000;

export interface Jobs {
  /** Resolves when the running jobs have finished their current step. */
  stop(): Promise<void>;
}

/**
 * Polls for due work. What is due is recorded in the database, so every process runs these loops,
 * and work that was interrupted or missed during downtime is still due afterwards.
 */
export function startJobs(context: SubscriptionContext): Jobs {
  const controller = new AbortController();
  const { signal } = controller;

  async function repeatJob(
    jobName: string,
    intervalMs: number,
    run: () => Promise<unknown>,
  ): Promise<void> {
    while (!signal.aborted) {
      await run().catch((err: unknown) => context.logger.error({ err, jobName }, 'Job failed'));
      // The delay rejects only when `signal` aborts.
      await delay(intervalMs, undefined, { signal }).catch(() => undefined);
    }
  }

  const loops = [
    repeatJob('recompute_statuses', RECOMPUTATION_INTERVAL_MS, () =>
      recomputeDueStores(context, signal),
    ),
    repeatJob('recheck_subscriptions', SUBSCRIPTION_INTERVAL_MS, () =>
      runExclusively(context.db, 'recheck_subscriptions', () =>
        recheckSubscriptions(context, signal),
      ),
    ),
    repeatJob('delete_unused_photos', PHOTO_CLEANUP_INTERVAL_MS, () => deleteUnusedPhotos(context)),
  ];

  return {
    async stop() {
      controller.abort();
      await Promise.all(loops);
    },
  };
}

import { getStoreToday, type IsoDate } from '@shelfround/domain';
import { and, eq, isNull, lt, ne, or, sql, type SQL } from 'drizzle-orm';
import type { BaseLogger } from 'pino';
import { runTransaction, type Transaction } from '../../db/database';
import { cards, isOpenTerm, sections, stores, terms, type StoreRow } from '../../db/schema';
import type { ServiceContext } from '../context';
import { incrementVersion, notifyChange } from '../versions';
import { buildStatusExpression } from './status-expression';

/** The daily recomputation is due at 00:05 store time. */
const DAILY_DELAY_MS = 5 * 60_000;

export interface RecomputationContext extends ServiceContext {
  logger: Pick<BaseLogger, 'error'>;
}

function isDueInTimezone(timezone: string, now: Date): SQL | undefined {
  const dueDate = getStoreToday(new Date(now.getTime() - DAILY_DELAY_MS), timezone);
  return and(
    eq(stores.timezone, timezone),
    or(isNull(stores.lastRecomputedDate), lt(stores.lastRecomputedDate, dueDate)),
  );
}

async function updateStatuses(tx: Transaction, store: StoreRow, today: IsoDate): Promise<void> {
  // Incrementing also makes a concurrent term write, which may have read the old rule, start over.
  const scope = { type: 'store', id: store.id } as const;
  const version = await incrementVersion(tx, scope);
  const status = buildStatusExpression(sql.param(today), sql.param(store.removalLeadDays));
  const { rowCount } = await tx
    .update(terms)
    .set({ status, version })
    .from(cards)
    .innerJoin(sections, eq(sections.id, cards.sectionId))
    .where(
      and(
        eq(terms.storeId, store.id),
        isOpenTerm,
        eq(cards.id, terms.itemId),
        ne(terms.status, status),
      ),
    );
  if (rowCount) await notifyChange(tx, { ...scope, version });
}

/** Returns false if another process is recomputing the store, or has just done so. */
export function recomputeStoreIfDue(
  { db, clock }: ServiceContext,
  { id, timezone }: Pick<StoreRow, 'id' | 'timezone'>,
): Promise<boolean> {
  return runTransaction(db, async (tx) => {
    const now = clock();
    const [store] = await tx
      .select()
      .from(stores)
      .where(and(eq(stores.id, id), isDueInTimezone(timezone, now)))
      .for('no key update', { skipLocked: true });
    if (!store) return false;

    const today = getStoreToday(now, timezone);
    await updateStatuses(tx, store, today);
    await tx.update(stores).set({ lastRecomputedDate: today }).where(eq(stores.id, id));
    return true;
  });
}

/**
 * Recomputes the stored status of the open terms in every store whose rules or date have changed,
 * one transaction per store, until `signal` aborts. Returns the number of recomputed stores.
 */
export async function recomputeDueStores(
  context: RecomputationContext,
  signal?: AbortSignal,
): Promise<number> {
  const { db, clock, logger } = context;
  const zones = await db.selectDistinct({ timezone: stores.timezone }).from(stores);
  const dueStores = await db
    .select({ id: stores.id, timezone: stores.timezone })
    .from(stores)
    .where(or(...zones.map(({ timezone }) => isDueInTimezone(timezone, clock()))));

  let storeCount = 0;
  for (const store of dueStores) {
    if (signal?.aborted) break;
    try {
      if (await recomputeStoreIfDue(context, store)) storeCount += 1;
    } catch (error) {
      logger.error({ err: error, storeId: store.id }, 'Status recomputation failed');
    }
  }
  return storeCount;
}

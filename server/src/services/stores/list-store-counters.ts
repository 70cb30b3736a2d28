import { EXPIRING_SOON_DAYS, getStoreToday, LIMITS } from '@shelfround/domain';
import { and, eq, lte, sql, type SQL } from 'drizzle-orm';
import { cards, isOpenTerm, sections, stores, terms } from '../../db/schema';
import type { User } from '../../schemas/entities';
import { isVisibleStore } from '../access';
import type { ServiceContext } from '../context';
import { buildStatusExpression } from '../recomputation/status-expression';

/** A term with more days left is in no counter. */
const MAX_COUNTED_DAYS = Math.max(LIMITS.discountDays.max, LIMITS.removalLeadDays.max);

export interface StoreCounters {
  storeId: string;
  expiredCount: number;
  toRemoveCount: number;
  discountCount: number;
  expiringSoonCount: number;
}

function countWhere(condition: SQL): SQL<number> {
  return sql`count(*) filter (where ${condition})`.mapWith(Number);
}

/** Derives each status like the app does, so the counters equal Home's at any time of day. */
export async function listStoreCounters(
  { db, clock }: ServiceContext,
  user: User,
): Promise<StoreCounters[]> {
  const storeRows = await db
    .select()
    .from(stores)
    .where(isVisibleStore(user))
    .orderBy(stores.createdAt, stores.id);
  const now = clock();
  const todayByTimezone = Object.fromEntries(
    storeRows.map(({ timezone }) => [timezone, getStoreToday(now, timezone)]),
  );
  const today = sql`(${JSON.stringify(todayByTimezone)}::jsonb ->> ${stores.timezone})::date`;
  const daysLeft = sql`(${terms.expiryDate} - ${today})`;
  const status = buildStatusExpression(today, stores.removalLeadDays);

  const counters = db
    .select({
      expiredCount: countWhere(sql`${daysLeft} < 0`).as('expired_count'),
      toRemoveCount: countWhere(sql`${status} = 'to_remove'`).as('to_remove_count'),
      discountCount: countWhere(sql`${status} = 'discount'`).as('discount_count'),
      expiringSoonCount: countWhere(sql`${daysLeft} between 0 and ${EXPIRING_SOON_DAYS}`).as(
        'expiring_soon_count',
      ),
    })
    .from(terms)
    .innerJoin(cards, eq(cards.id, terms.itemId))
    .innerJoin(sections, eq(sections.id, cards.sectionId))
    .where(
      and(
        eq(terms.storeId, stores.id),
        isOpenTerm,
        lte(terms.expiryDate, sql`${today} + ${MAX_COUNTED_DAYS}::integer`),
      ),
    )
    .as('counters');

  return db
    .select({
      storeId: stores.id,
      expiredCount: counters.expiredCount,
      toRemoveCount: counters.toRemoveCount,
      discountCount: counters.discountCount,
      expiringSoonCount: counters.expiringSoonCount,
    })
    .from(stores)
    .crossJoinLateral(counters)
    .where(isVisibleStore(user))
    .orderBy(stores.createdAt, stores.id);
}

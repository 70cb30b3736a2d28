import { EXPIRING_SOON_DAYS, getStoreToday } from '@shelfround/domain';
import { and, eq, lte, sql } from 'drizzle-orm';
import { countWhere } from '../../db/aggregates';
import { cards, isOpenTerm, sections, stores, terms } from '../../db/schema';
import type { User } from '../../schemas/entities';
import { isVisibleStore } from '../access';
import type { ServiceContext } from '../context';
import { buildStatusExpression } from '../recomputation/status-expression';
import { listSections } from '../sections/find-section';

export interface StoreCounters {
  storeId: string;
  expiredCount: number;
  toRemoveCount: number;
  discountCount: number;
  expiringSoonCount: number;
}

/** Derives each status like the app does, so the counters equal Home's at any time of day. */
export async function listStoreCounters(
  { db, clock }: ServiceContext,
  user: User,
): Promise<StoreCounters[]> {
  const zoneRows = await db
    .selectDistinct({ timezone: stores.timezone })
    .from(stores)
    .where(isVisibleStore(user));
  const localDates = zoneRows.map(({ timezone }) => ({
    timezone,
    today: getStoreToday(clock(), timezone),
  }));
  const localDateTable = sql`json_to_recordset(${JSON.stringify(localDates)}) as local_dates (timezone text, today date)`;
  const today = sql`local_dates.today`;

  // Terms with more days left are in no counter, and the index on the expiry date skips them.
  const discountDays = (await listSections(db, user.chainId)).map(
    (section) => section.discountDays,
  );
  const lastCountedDate = sql`${today} + greatest(${stores.removalLeadDays}, ${Math.max(EXPIRING_SOON_DAYS, ...discountDays)})`;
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
    .where(and(eq(terms.storeId, stores.id), isOpenTerm, lte(terms.expiryDate, lastCountedDate)))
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
    .innerJoin(localDateTable, sql`local_dates.timezone = ${stores.timezone}`)
    .crossJoinLateral(counters)
    .where(isVisibleStore(user))
    .orderBy(stores.createdAt, stores.id);
}

import { addDays } from '@shelfround/domain';
import { and, between, eq, isNull, or, sql, type SQL } from 'drizzle-orm';
import { countWhere } from '../../db/aggregates';
import { getOnlyRow, type Queryable } from '../../db/database';
import { stores, terms } from '../../db/schema';
import type { Statistics } from '../../schemas/statistics';
import { toLocalDate, type Period } from '../period';

const RANKING_LENGTH = 10;

/** The terms closed during `period` in the stores that `isSelectedStore` matches. */
export interface TermSelection {
  isSelectedStore: SQL;
  period: Period;
}

export interface WeekTotals {
  /** Counts 7-day spans from the start of the period. */
  weekIndex: number;
  writtenOffQuantity: number;
  removedTermCount: number;
  removedAfterExpiryCount: number;
  discountedTermCount: number;
  discountedSoldOutCount: number;
}

type Rankings = Pick<Statistics, 'topItems' | 'topSections'>;

const isRemoved = sql`${terms.status} = 'removed'`;
const hasPriceTag = sql`${terms.discountAppliedAt} is not null`;
const closedDate = toLocalDate(terms.closedAt, stores.timezone);

/** True when the term was closed in `period`, taken in UTC and widened by `marginDays` each way. */
function isClosedInUtcPeriod({ from, to }: Period, marginDays: number): SQL {
  const start = `${addDays(from, -marginDays)} 00:00Z`;
  const end = `${addDays(to, 1 + marginDays)} 00:00Z`;
  return sql`(${terms.closedAt} >= ${start} and ${terms.closedAt} < ${end})`;
}

function isSelected({ isSelectedStore, period }: TermSelection): SQL | undefined {
  return and(
    isSelectedStore,
    isNull(terms.deletedAt),
    // Converting to local time is slow, and matters only within a day of the period's ends.
    isClosedInUtcPeriod(period, 1),
    or(isClosedInUtcPeriod(period, -1), between(closedDate, period.from, period.to)),
  );
}

export function selectWeekTotals(db: Queryable, selection: TermSelection): Promise<WeekTotals[]> {
  return db
    .select({
      weekIndex: sql<number>`(${closedDate} - ${selection.period.from}::date) / 7`.as('week_index'),
      writtenOffQuantity:
        sql`coalesce(sum(${terms.quantity}) filter (where ${isRemoved}), 0)`.mapWith(Number),
      removedTermCount: countWhere(isRemoved),
      removedAfterExpiryCount: countWhere(
        sql`${isRemoved} and ${closedDate} > ${terms.expiryDate}`,
      ),
      discountedTermCount: countWhere(hasPriceTag),
      discountedSoldOutCount: countWhere(sql`${hasPriceTag} and ${terms.status} = 'sold_out'`),
    })
    .from(stores)
    .innerJoin(terms, eq(terms.storeId, stores.id))
    .where(and(isSelected(selection), sql`(${isRemoved} or ${hasPriceTag})`))
    .groupBy(({ weekIndex }) => weekIndex);
}

/** Both rankings come from one pass over the removed terms. */
export async function selectRankings(db: Queryable, selection: TermSelection): Promise<Rankings> {
  const { rows } = await db.execute<Rankings>(sql`
    with losses as (
      select cards.id as "itemId", cards.title, cards.section_id as "sectionId",
        cards.photo_url as "photoUrl", totals.quantity, totals."termCount"
      from (
        select terms.item_id, sum(terms.quantity) as quantity, count(*) as "termCount"
        from stores join terms on terms.store_id = stores.id
        where ${and(isSelected(selection), isRemoved)}
        group by terms.item_id
      ) totals
      join cards on cards.id = totals.item_id
    ), top_items as (
      select * from losses order by quantity desc, title, "itemId" limit ${RANKING_LENGTH}
    ), top_sections as (
      select sections.id as "sectionId", sections.name,
        sum(quantity) as quantity, sum("termCount") as "termCount"
      from losses join sections on sections.id = losses."sectionId"
      group by sections.id
      order by sum(quantity) desc, sections.sort_order
      limit ${RANKING_LENGTH}
    )
    select
      (select coalesce(json_agg(top_items), '[]') from top_items) as "topItems",
      (select coalesce(json_agg(top_sections), '[]') from top_sections) as "topSections"
  `);
  return getOnlyRow(rows);
}

import { addDays } from '@shelfround/domain';
import { and, count, desc, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { cards, sections, stores, terms } from '../../db/schema';
import type { SectionLoss, ItemLoss } from '../../schemas/statistics';
import { isInPeriod, toLocalDate, type Period } from '../period';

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

const isRemoved = sql`${terms.status} = 'removed'`;
const hasPriceTag = sql`${terms.discountAppliedAt} is not null`;
const closedDate = toLocalDate(terms.closedAt, stores.timezone);

function isSelected({ isSelectedStore, period }: TermSelection): SQL | undefined {
  return and(
    isSelectedStore,
    isNull(terms.deletedAt),
    // Constant bounds that hold in every time zone spare the exact test for most of the history.
    isInPeriod(
      terms.closedAt,
      { from: addDays(period.from, -1), to: addDays(period.to, 1) },
      'UTC',
    ),
    isInPeriod(terms.closedAt, period, stores.timezone),
  );
}

function countWhere(condition: SQL): SQL<number> {
  return sql`count(*) filter (where ${condition})`.mapWith(Number);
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

function selectLossesByItem(db: Queryable, selection: TermSelection) {
  return db
    .select({
      itemId: terms.itemId,
      quantity: sql`sum(${terms.quantity})`.mapWith(Number).as('lost_quantity'),
      termCount: count().as('term_count'),
    })
    .from(stores)
    .innerJoin(terms, eq(terms.storeId, stores.id))
    .where(and(isSelected(selection), isRemoved))
    .groupBy(terms.itemId)
    .as('losses');
}

export function selectTopItems(db: Queryable, selection: TermSelection): Promise<ItemLoss[]> {
  const losses = selectLossesByItem(db, selection);
  return db
    .select({
      itemId: cards.id,
      title: cards.title,
      sectionId: cards.sectionId,
      photoUrl: cards.photoUrl,
      quantity: losses.quantity,
      termCount: losses.termCount,
    })
    .from(losses)
    .innerJoin(cards, eq(cards.id, losses.itemId))
    .orderBy(desc(losses.quantity), cards.title, cards.id)
    .limit(RANKING_LENGTH);
}

export function selectTopSections(db: Queryable, selection: TermSelection): Promise<SectionLoss[]> {
  const losses = selectLossesByItem(db, selection);
  const quantity = sql`sum(${losses.quantity})`.mapWith(Number);
  return db
    .select({
      sectionId: sections.id,
      name: sections.name,
      quantity,
      termCount: sql`sum(${losses.termCount})`.mapWith(Number),
    })
    .from(losses)
    .innerJoin(cards, eq(cards.id, losses.itemId))
    .innerJoin(sections, eq(sections.id, cards.sectionId))
    .groupBy(sections.id)
    .orderBy(desc(quantity), sections.sortOrder)
    .limit(RANKING_LENGTH);
}

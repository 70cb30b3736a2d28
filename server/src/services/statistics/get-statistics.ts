import { addDays } from '@shelfround/domain';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { stores } from '../../db/schema';
import type { User } from '../../schemas/entities';
import type { Statistics } from '../../schemas/statistics';
import { isVisibleStore, requireRole, requireStore } from '../access';
import { getDayCount, type Period } from '../period';
import { selectRankings, selectWeekTotals, type WeekTotals } from './statistics-queries';

function sumWeeks(weeks: WeekTotals[], field: keyof WeekTotals): number {
  return weeks.reduce((sum, week) => sum + week[field], 0);
}

function getWeekQuantity(weeks: WeekTotals[], weekIndex: number): number {
  return weeks.find((week) => week.weekIndex === weekIndex)?.writtenOffQuantity ?? 0;
}

/** Summarizes one store, or without `storeId` every store that `user` may see. */
export async function getStatistics(
  db: Queryable,
  user: User,
  { storeId, ...period }: Period & { storeId?: string },
): Promise<Statistics> {
  if (storeId) await requireStore(db, user, storeId);
  requireRole(user, 'manager');

  const isSelectedStore = storeId ? eq(stores.id, storeId) : isVisibleStore(user);
  const dayCount = getDayCount(period);
  const previousPeriod = { from: addDays(period.from, -dayCount), to: addDays(period.from, -1) };
  const [weeks, previousWeeks, rankings] = await Promise.all([
    selectWeekTotals(db, { isSelectedStore, period }),
    selectWeekTotals(db, { isSelectedStore, period: previousPeriod }),
    selectRankings(db, { isSelectedStore, period }),
  ]);

  return {
    writtenOffQuantity: sumWeeks(weeks, 'writtenOffQuantity'),
    previousWrittenOffQuantity: sumWeeks(previousWeeks, 'writtenOffQuantity'),
    weeks: Array.from({ length: Math.ceil(dayCount / 7) }, (_, weekIndex) => ({
      startDate: addDays(period.from, weekIndex * 7),
      quantity: getWeekQuantity(weeks, weekIndex),
      previousQuantity: getWeekQuantity(previousWeeks, weekIndex),
    })),
    ...rankings,
    discountedTermCount: sumWeeks(weeks, 'discountedTermCount'),
    discountedSoldOutCount: sumWeeks(weeks, 'discountedSoldOutCount'),
    removedTermCount: sumWeeks(weeks, 'removedTermCount'),
    removedAfterExpiryCount: sumWeeks(weeks, 'removedAfterExpiryCount'),
  };
}

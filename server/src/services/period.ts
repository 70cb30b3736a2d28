import { getDaysLeft, type IsoDate } from '@shelfround/domain';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** Calendar days in a store's time zone. Both ends are included. */
export interface Period {
  from: IsoDate;
  to: IsoDate;
}

export function getDayCount({ from, to }: Period): number {
  return getDaysLeft(to, from) + 1;
}

/**
 * Selects the first instant of `date`. PostgreSQL resolves an ambiguous local time to its later
 * instant, so where 00:00 occurs twice, the start is derived from the end of the previous day.
 */
function selectDayStart(date: SQL, timezone: string): SQL {
  return sql`least(
    ${date}::timestamp at time zone ${timezone},
    (${date} - interval '1 ms') at time zone ${timezone} + interval '1 ms')`;
}

/** Compares `instant` with precomputed bounds, so that an index on it applies. */
export function isInPeriod(instant: SQLWrapper, { from, to }: Period, timezone: string): SQL {
  const start = selectDayStart(sql`${from}::date`, timezone);
  const end = selectDayStart(sql`(${to}::date + 1)`, timezone);
  return sql`(${instant} >= ${start} and ${instant} < ${end})`;
}

export function toLocalDate(instant: SQLWrapper, timezone: SQLWrapper): SQL<IsoDate> {
  return sql`(${instant} at time zone ${timezone})::date`;
}

/** Selects the wall-clock time of `instant` as `YYYY-MM-DDTHH:mm:ss`. */
export function toLocalDateTime(instant: SQLWrapper, timezone: string): SQL<string> {
  return sql`to_char(${instant} at time zone ${timezone}, 'YYYY-MM-DD"T"HH24:MI:SS')`;
}

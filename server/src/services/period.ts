import { getDaysLeft, type IsoDate } from '@shelfround/domain';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** Calendar days in a store's time zone. Both ends are included. */
export interface Period {
  from: IsoDate;
  to: IsoDate;
}

type Timezone = string | SQLWrapper;

export function getDayCount({ from, to }: Period): number {
  return getDaysLeft(to, from) + 1;
}

/** Compares `instant` with precomputed bounds, so that an index on it applies. */
export function isInPeriod(instant: SQLWrapper, { from, to }: Period, timezone: Timezone): SQL {
  return sql`(${instant} >= ${from}::timestamp at time zone ${timezone}
    and ${instant} < (${to}::date + 1)::timestamp at time zone ${timezone})`;
}

export function toLocalDate(instant: SQLWrapper, timezone: Timezone): SQL<IsoDate> {
  return sql`(${instant} at time zone ${timezone})::date`;
}

/** Selects the wall-clock time of `instant` as `YYYY-MM-DDTHH:mm:ss`. */
export function toLocalDateTime(instant: SQLWrapper, timezone: Timezone): SQL<string> {
  return sql`to_char(${instant} at time zone ${timezone}, 'YYYY-MM-DD"T"HH24:MI:SS')`;
}

import { getDaysLeft, getStoreToday, toUtcMidnight, type IsoDate } from '@shelfround/domain';

const MAX_UTC_OFFSET_MS = 14 * 3_600_000;
// Every time zone's offset is a multiple of 15 minutes.
const OFFSET_STEP_MS = 15 * 60_000;

/** Returns the first instant of `date` in `timezone`, as an ISO string. */
function getDayStart(date: IsoDate, timezone: string): string {
  let time = toUtcMidnight(date).getTime() - MAX_UTC_OFFSET_MS;
  while (getStoreToday(new Date(time), timezone) < date) time += OFFSET_STEP_MS;
  return new Date(time).toISOString();
}

/** The store's current day. It caches the date arithmetic that thousands of terms share. */
export class StoreDay {
  private readonly startInstant: string;
  private readonly daysLeftByDate = new Map<IsoDate, number>();

  constructor(
    readonly date: IsoDate,
    timezone: string,
  ) {
    this.startInstant = getDayStart(date, timezone);
  }

  getDaysLeft(expiryDate: IsoDate): number {
    let daysLeft = this.daysLeftByDate.get(expiryDate);
    if (daysLeft === undefined) {
      daysLeft = getDaysLeft(expiryDate, this.date);
      this.daysLeftByDate.set(expiryDate, daysLeft);
    }
    return daysLeft;
  }

  /** True when the past UTC instant `instant` lies in this day. */
  includesInstant(instant: string | null): boolean {
    return instant !== null && instant >= this.startInstant;
  }
}

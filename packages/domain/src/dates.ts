import { LIMITS } from './limits';

/** A calendar date as `YYYY-MM-DD`. Such strings sort in date order. */
export type IsoDate = string;

export type DateOrder = 'DMY' | 'MDY';

export interface DateParts {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
}

const MS_PER_DAY = 86_400_000;
const MIN_YEAR = 1900;
const MAX_YEAR = 9999;
const ISO_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

// Constructing an Intl.DateTimeFormat costs far more than using one.
const formatsByTimezone = new Map<string, Intl.DateTimeFormat>();

export function getDaysInMonth(year: number, month: number): number {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

export function splitIsoDate(date: IsoDate): DateParts {
  const [year = NaN, month = NaN, day = NaN] = date.split('-').map(Number);
  return { year, month, day };
}

function joinDateParts({ year, month, day }: DateParts): IsoDate {
  return `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

/** Returns null unless `parts` names an existing day of the years 1900 to 9999. */
export function createIsoDate(parts: DateParts): IsoDate | null {
  const { year, month, day } = parts;
  const isValid =
    year >= MIN_YEAR &&
    year <= MAX_YEAR &&
    month >= 1 &&
    month <= 12 &&
    day >= 1 &&
    day <= getDaysInMonth(year, month);
  return isValid ? joinDateParts(parts) : null;
}

export function isIsoDate(text: string): boolean {
  return ISO_DATE_PATTERN.test(text) && createIsoDate(splitIsoDate(text)) !== null;
}

/** Returns 00:00 UTC of `date`. Format the result only with `timeZone: 'UTC'`. */
export function toUtcMidnight(date: IsoDate): Date {
  const { year, month, day } = splitIsoDate(date);
  return new Date(Date.UTC(year, month - 1, day));
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  const result = new Date(toUtcMidnight(date).getTime() + dayCount * MS_PER_DAY);
  return joinDateParts({
    year: result.getUTCFullYear(),
    month: result.getUTCMonth() + 1,
    day: result.getUTCDate(),
  });
}

/** A day that the target month lacks becomes that month's last day. */
export function addMonths(date: IsoDate, monthCount: number): IsoDate {
  const start = splitIsoDate(date);
  const monthIndex = start.year * 12 + start.month - 1 + monthCount;
  const year = Math.floor(monthIndex / 12);
  const month = (monthIndex % 12) + 1;
  return joinDateParts({ year, month, day: Math.min(start.day, getDaysInMonth(year, month)) });
}

export function getDaysLeft(expiryDate: IsoDate, today: IsoDate): number {
  return (toUtcMidnight(expiryDate).getTime() - toUtcMidnight(today).getTime()) / MS_PER_DAY;
}

export function getMaxExpiryDate(today: IsoDate): IsoDate {
  return addMonths(today, LIMITS.expiryYearsAhead * 12);
}

function getDateFormat(timezone: string): Intl.DateTimeFormat {
  let format = formatsByTimezone.get(timezone);
  if (!format) {
    format = new Intl.DateTimeFormat('en-US', {
      timeZone: getSupportedTimeZone(timezone),
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
    });
    formatsByTimezone.set(timezone, format);
  }
  return format;
}

/** Returns the calendar date of the instant `now` in the IANA zone `timezone`. */
export function getStoreToday(now: Date, timezone: string): IsoDate {
  const text = getDateFormat(timezone).format(now);
  const [month = NaN, day = NaN, year = NaN] = text.split('/').map(Number);
  return joinDateParts({ year, month, day });
}

/** Accepts IANA zone names. Offsets such as `+02:00` are rejected: they ignore daylight saving. */
export function isTimeZone(timezone: string): boolean {
  if (!/^[A-Za-z]/.test(timezone)) return false;
  try {
    new Intl.DateTimeFormat('en-US', { timeZone: timezone });
    return true;
  } catch {
    return false;
  }
}

/**
 * Returns the `timeZone` option of an Intl format. It is undefined, which selects the device's zone,
 * when the device's database lacks `timezone`, as those of older phones lack `Europe/Kyiv`.
 */
export function getSupportedTimeZone(timezone: string): string | undefined {
  return isTimeZone(timezone) ? timezone : undefined;
}

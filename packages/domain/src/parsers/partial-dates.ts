import {
  addDays,
  addMonths,
  createIsoDate,
  getDaysInMonth,
  splitIsoDate,
  type DateOrder,
  type DateParts,
  type IsoDate,
} from '../dates';

export interface DateParseContext {
  today: IsoDate;
  dateOrder: DateOrder;
}

const DAY_LOOKBACK_DAYS = 7;
const DAY_AND_MONTH_LOOKBACK_DAYS = 30;
const TWO_DIGIT_YEAR_LOOKBACK_YEARS = 49;
const MAX_YEARS_BETWEEN_LEAP_DAYS = 8;

/** A two-digit year lies from 49 years before `today` to 50 after it, as GS1 specifies. */
export function expandYear(digits: string, today: IsoDate): number {
  if (digits.length !== 2) return Number(digits);
  const firstYear = splitIsoDate(today).year - TWO_DIGIT_YEAR_LOOKBACK_YEARS;
  return firstYear + ((Number(digits) - (firstYear % 100) + 100) % 100);
}

export function getMonthEnd(year: number, month: number): IsoDate | null {
  return createIsoDate({ year, month, day: getDaysInMonth(year, month) });
}

/** Like `createIsoDate`, but day 0 means the last day of the month. */
export function createDateOrMonthEnd(parts: DateParts): IsoDate | null {
  return parts.day === 0 ? getMonthEnd(parts.year, parts.month) : createIsoDate(parts);
}

/** Returns the first date with the day of month `day`, from 7 days before `today`. */
export function inferMonthAndYear(day: number, today: IsoDate): IsoDate | null {
  const startDate = addDays(today, -DAY_LOOKBACK_DAYS);
  for (const monthOffset of [0, 1, 2]) {
    const date = createIsoDate({ ...splitIsoDate(addMonths(startDate, monthOffset)), day });
    if (date && date >= startDate) return date;
  }
  return null;
}

/** Returns the first date with `day` and `month`, from 30 days before `today`. */
export function inferYear(day: number, month: number, today: IsoDate): IsoDate | null {
  const startDate = addDays(today, -DAY_AND_MONTH_LOOKBACK_DAYS);
  const startYear = splitIsoDate(startDate).year;
  for (let year = startYear; year <= startYear + MAX_YEARS_BETWEEN_LEAP_DAYS; year += 1) {
    const date = createIsoDate({ year, month, day });
    if (date && date >= startDate) return date;
  }
  return null;
}

/** Assigns the first two numbers of a written date to day and month. */
export function getDayAndMonth(
  first: string,
  second: string,
  dateOrder: DateOrder,
): Pick<DateParts, 'day' | 'month'> {
  return dateOrder === 'DMY'
    ? { day: Number(first), month: Number(second) }
    : { day: Number(second), month: Number(first) };
}

import type { DateOrder, IsoDate } from '../dates';
import {
  createDateOrMonthEnd,
  expandYear,
  getDayAndMonth,
  inferMonthAndYear,
  inferYear,
  type DateParseContext,
} from './partial-dates';

export const MAX_TYPED_DATE_LENGTH = 8;

/** A year in which every valid day and month exists. */
const LEAP_YEAR = '2028';

/** `incomplete` means that more digits can give a date, and `impossible` that one is wrong. */
export type TypedDateProblem = 'empty' | 'incomplete' | 'impossible';

/** One of the eight digit positions of a displayed date. */
export interface DateDigit {
  /** Null while the position is neither typed nor inferred. */
  value: string | null;
  isTyped: boolean;
}

/** Returns the eight digits that type `date` in full. */
export function toTypedDigits(date: IsoDate, dateOrder: DateOrder): string {
  const [year, month, day] = date.split('-');
  return dateOrder === 'DMY' ? `${day}${month}${year}` : `${month}${day}${year}`;
}

/**
 * Resolves keypad input: 1 or 2 digits are a day, 4 a day and month, and 6 or 8 a full date, in
 * which day 00 is the month's last day. Inference looks back first, so that an expired package is
 * not moved into the future.
 */
export function parseTypedDate(
  digits: string,
  { today, dateOrder }: DateParseContext,
): IsoDate | null {
  if (!/^\d+$/.test(digits)) return null;
  if (digits.length <= 2) return inferMonthAndYear(Number(digits), today);

  const { day, month } = getDayAndMonth(digits.slice(0, 2), digits.slice(2, 4), dateOrder);
  if (digits.length === 4) return inferYear(day, month, today);
  if (digits.length !== 6 && digits.length !== MAX_TYPED_DATE_LENGTH) return null;
  return createDateOrMonthEnd({ year: expandYear(digits.slice(4), today), month, day });
}

function canBeCompleted(digits: string, context: DateParseContext): boolean {
  if (parseTypedDate(digits, context)) return true;
  if (digits.length === 6 || digits.length >= MAX_TYPED_DATE_LENGTH) return false;
  if (digits.length >= 4) return parseTypedDate(digits.slice(0, 4) + LEAP_YEAR, context) !== null;
  return [...'0123456789'].some((digit) => canBeCompleted(digits + digit, context));
}

/** Returns why `digits` resolve to no date, or null when they resolve to one. */
export function getTypedDateProblem(
  digits: string,
  context: DateParseContext,
): TypedDateProblem | null {
  if (digits === '') return 'empty';
  if (parseTypedDate(digits, context)) return null;
  return canBeCompleted(digits, context) ? 'incomplete' : 'impossible';
}

/** Spreads resolvable `digits` over the eight positions, with a space where a digit is inferred. */
function alignTypedDigits(digits: string, dateOrder: DateOrder): string {
  const dayIndex = dateOrder === 'DMY' ? 0 : 2;
  if (digits.length <= 2) return digits.padStart(dayIndex + 2);

  const isMonthEnd = digits.startsWith('00', dayIndex);
  const dayAndMonth = isMonthEnd
    ? `${digits.slice(0, dayIndex)}  ${digits.slice(dayIndex + 2, 4)}`
    : digits.slice(0, 4);
  return dayAndMonth + digits.slice(4).padStart(4);
}

/** Returns the eight digits to display, in `dateOrder`, marking those that the user typed. */
export function getDateDigits(digits: string, context: DateParseContext): DateDigit[] {
  const date = parseTypedDate(digits, context);
  const values = date ? toTypedDigits(date, context.dateOrder) : digits;
  const typedDigits = date ? alignTypedDigits(digits, context.dateOrder) : digits;
  return Array.from({ length: MAX_TYPED_DATE_LENGTH }, (_, index) => ({
    value: values[index] ?? null,
    isTyped: /\d/.test(typedDigits.charAt(index)),
  }));
}

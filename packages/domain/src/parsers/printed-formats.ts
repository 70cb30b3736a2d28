import { createIsoDate, type IsoDate } from '../dates';
import {
  expandYear,
  getDayAndMonth,
  getMonthEnd,
  inferYear,
  type DateParseContext,
} from './partial-dates';
import { getMonthNumber, MONTH_SPELLINGS } from './printed-vocabulary';

type Readings = (IsoDate | null)[];
type Fields = [string, string, string];

export interface PrintedDateFormat {
  /** A sticky pattern for normalized text, with up to three capture groups. */
  pattern: RegExp;
  /** Returns the possible meanings of the captured fields, most likely first. */
  getReadings(fields: Fields, context: DateParseContext): Readings;
  /** Used only when `getReadings` gives no plausible date. */
  getFallbackReadings?(fields: Fields, context: DateParseContext): Readings;
  /** The format also fits prices and weights, so it counts only after an expiry label. */
  requiresLabel?: boolean;
}

export const LETTER = '[a-zа-я]';

const NUMBER = '(\\d{1,2})';
const TWO_DIGITS = '(\\d\\d)';
const FULL_YEAR = '(20\\d\\d)';
const YEAR = '(\\d{4}|\\d\\d)';
const DAY = `${NUMBER}(?:st|nd|rd|th|er)?`;
const MONTH_NAME = `(${MONTH_SPELLINGS.join('|')})(?!${LETTER})`;
const PUNCTUATION = ' ?[./-] ?';
const NAME_SEPARATOR = '(?: del? |[ .,/-]{0,3})';
/** A number that continues with a digit or as a time is not a date field. */
const END = '(?!:?\\d)';

function createPattern(fields: string[], separator: string): RegExp {
  return new RegExp(fields.join(separator) + END, 'y');
}

function createDate(year: string, month: number, day: string, today: IsoDate): IsoDate | null {
  return createIsoDate({ year: expandYear(year, today), month, day: Number(day) });
}

function readYearFirst([year, month, day]: Fields, { today }: DateParseContext): Readings {
  return [createDate(year, Number(month), day, today)];
}

function readYearLast([first, second, year]: Fields, context: DateParseContext): Readings {
  const { day, month } = getDayAndMonth(first, second, context.dateOrder);
  const fullYear = expandYear(year, context.today);
  return [
    createIsoDate({ year: fullYear, month, day }),
    createIsoDate({ year: fullYear, month: day, day: month }),
  ];
}

/** `03/27` and `MAR 27` are a day where the month comes first, and a year elsewhere. */
function readMonthAndNumber(month: number, number: string, context: DateParseContext): Readings {
  const asDay = inferYear(Number(number), month, context.today);
  const asYear = getMonthEnd(expandYear(number, context.today), month);
  return context.dateOrder === 'MDY' ? [asDay, asYear] : [asYear, asDay];
}

function readTwoNumbers([first, second]: Fields, context: DateParseContext): Readings {
  const dayFirst = inferYear(Number(first), Number(second), context.today);
  const monthFirst = readMonthAndNumber(Number(first), second, context);
  return context.dateOrder === 'DMY' ? [dayFirst, ...monthFirst] : [...monthFirst, dayFirst];
}

const NUMERIC_FULL_FORMATS = [PUNCTUATION, ' '].flatMap((separator): PrintedDateFormat[] => [
  { pattern: createPattern([FULL_YEAR, NUMBER, NUMBER], separator), getReadings: readYearFirst },
  {
    pattern: createPattern([NUMBER, NUMBER, YEAR], separator),
    getReadings: readYearLast,
    getFallbackReadings: readYearFirst,
  },
]);

const COMPACT_FORMATS: PrintedDateFormat[] = [
  {
    pattern: createPattern([FULL_YEAR, '(0\\d|1[0-2])', TWO_DIGITS], ''),
    getReadings: readYearFirst,
  },
  {
    pattern: createPattern([TWO_DIGITS, TWO_DIGITS, YEAR], ''),
    getReadings: readYearLast,
    getFallbackReadings: readYearFirst,
  },
];

const MONTH_NAME_FORMATS: PrintedDateFormat[] = [
  {
    pattern: createPattern([FULL_YEAR, MONTH_NAME, NUMBER], NAME_SEPARATOR),
    getReadings: ([year, name, day], { today }) => [
      createDate(year, getMonthNumber(name), day, today),
    ],
  },
  {
    pattern: createPattern([DAY, MONTH_NAME, YEAR], NAME_SEPARATOR),
    getReadings: ([day, name, year], { today }) => [
      createDate(year, getMonthNumber(name), day, today),
    ],
    getFallbackReadings: ([year, name, day], { today }) => [
      createDate(year, getMonthNumber(name), day, today),
    ],
  },
  {
    pattern: createPattern([MONTH_NAME, FULL_YEAR], NAME_SEPARATOR),
    getReadings: ([name, year]) => [getMonthEnd(Number(year), getMonthNumber(name))],
  },
  {
    pattern: createPattern([MONTH_NAME, DAY, YEAR], NAME_SEPARATOR),
    getReadings: ([name, day, year], { today }) => [
      createDate(year, getMonthNumber(name), day, today),
    ],
  },
  {
    pattern: createPattern([DAY, MONTH_NAME], NAME_SEPARATOR),
    getReadings: ([day, name], { today }) => [inferYear(Number(day), getMonthNumber(name), today)],
  },
  {
    pattern: createPattern([MONTH_NAME, DAY], NAME_SEPARATOR),
    getReadings: ([name, number], context) =>
      readMonthAndNumber(getMonthNumber(name), number, context),
  },
];

const NUMERIC_PARTIAL_FORMATS: PrintedDateFormat[] = [
  {
    pattern: createPattern([NUMBER, FULL_YEAR], `(?:${PUNCTUATION}| )`),
    getReadings: ([month, year]) => [getMonthEnd(Number(year), Number(month))],
  },
  {
    pattern: createPattern([FULL_YEAR, TWO_DIGITS], PUNCTUATION),
    getReadings: ([year, month]) => [getMonthEnd(Number(year), Number(month))],
  },
  {
    pattern: createPattern([NUMBER, TWO_DIGITS], PUNCTUATION),
    getReadings: readTwoNumbers,
    requiresLabel: true,
  },
];

/** The first format that matches wins, so longer forms precede their prefixes. */
export const PRINTED_DATE_FORMATS = [
  ...NUMERIC_FULL_FORMATS,
  ...COMPACT_FORMATS,
  ...MONTH_NAME_FORMATS,
  ...NUMERIC_PARTIAL_FORMATS,
];

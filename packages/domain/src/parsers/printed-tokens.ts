import { addMonths, getMaxExpiryDate, type IsoDate } from '../dates';
import { normalizeSearchText } from '../search';
import type { DateParseContext } from './partial-dates';
import { LETTER, PRINTED_DATE_FORMATS, type PrintedDateFormat } from './printed-formats';
import {
  CONNECTING_WORDS,
  EXPIRY_LABELS,
  LOT_LABELS,
  PRODUCTION_LABELS,
} from './printed-vocabulary';

export type DateLabel = 'expiry' | 'production';

export interface DateToken {
  type: 'date';
  /** The plausible meanings, most likely first. Empty for an impossible date. */
  readings: IsoDate[];
  requiresLabel: boolean;
}

/** A `word` is unrelated text, which separates a label from later dates. */
export type PrintedToken = DateToken | { type: 'label'; label: DateLabel } | { type: 'word' };

interface TokenRule {
  pattern: RegExp;
  /** A rule without this function skips the text that it matches. */
  createToken?(match: RegExpExecArray, context: DateParseContext): PrintedToken | null;
}

const PLAUSIBLE_LOOKBACK_MONTHS = 24;

/** Recognizers often read a dot-matrix zero as the Latin or Cyrillic letter O. */
const MISREAD_ZERO_PATTERN = new RegExp(`(?<!${LETTER})[oо](?=\\d)|(?<=\\d)[oо](?!${LETTER})`, 'g');

function toAlternation(labels: string[]): string {
  const sources = labels.map((label) =>
    label.replaceAll('*', `${LETTER}*`).replaceAll(' ', '[\\s.-]*'),
  );
  return `(?:${sources.join('|')})(?!${LETTER})`;
}

function createLabelRule(labels: string[], label: DateLabel): TokenRule {
  return {
    pattern: new RegExp(toAlternation(labels), 'y'),
    createToken: () => ({ type: 'label', label }),
  };
}

function filterPlausibleDates(dates: (IsoDate | null)[], today: IsoDate): IsoDate[] {
  const minDate = addMonths(today, -PLAUSIBLE_LOOKBACK_MONTHS);
  const maxDate = getMaxExpiryDate(today);
  return dates.filter((date): date is IsoDate => !!date && date >= minDate && date <= maxDate);
}

function createDateRule(format: PrintedDateFormat): TokenRule {
  return {
    pattern: format.pattern,
    createToken([, first = '', second = '', third = ''], context) {
      const [readings = [], fallbackReadings = []] = [
        format.getReadings([first, second, third], context),
        format.getFallbackReadings?.([first, second, third], context) ?? [],
      ].map((dates) => filterPlausibleDates(dates, context.today));
      return {
        type: 'date',
        readings: readings.length > 0 ? readings : fallbackReadings,
        requiresLabel: format.requiresLabel ?? false,
      };
    },
  };
}

const TIME_RULE = { pattern: /\d{1,2}:\d\d(?::\d\d)?/y };
const LOT_NUMBER_RULE = {
  pattern: new RegExp(`${toAlternation(LOT_LABELS)}(?:[ .:#-]|n[or°])*[a-z]*\\d\\S*`, 'y'),
};
/** `L` is also the liter, so it marks a lot only before an unbroken number. */
const SHORT_LOT_NUMBER_RULE = { pattern: /l[ .:]{1,2}\d{5,}/y };
/** Letters with attached digits, such as `C22`, unless the digits begin a separated date. */
const LINE_CODE_RULE = { pattern: new RegExp(`${LETTER}+\\d+(?![./-]?\\d)`, 'y') };
const WORD_RULE: TokenRule = {
  pattern: new RegExp(`${LETTER}+`, 'y'),
  createToken: ([word]) =>
    word.length === 1 || CONNECTING_WORDS.has(word) ? null : { type: 'word' },
};
const NUMBER_RULE = { pattern: /\d+/y };

const TOKEN_RULES: TokenRule[] = [
  TIME_RULE,
  LOT_NUMBER_RULE,
  SHORT_LOT_NUMBER_RULE,
  createLabelRule(EXPIRY_LABELS, 'expiry'),
  createLabelRule(PRODUCTION_LABELS, 'production'),
  ...PRINTED_DATE_FORMATS.map(createDateRule),
  LINE_CODE_RULE,
  WORD_RULE,
  NUMBER_RULE,
];

function readToken(
  text: string,
  index: number,
  context: DateParseContext,
): { token: PrintedToken | null; length: number } {
  for (const { pattern, createToken } of TOKEN_RULES) {
    pattern.lastIndex = index;
    const match = pattern.exec(text);
    if (match) return { token: createToken?.(match, context) ?? null, length: match[0].length };
  }
  return { token: null, length: 1 };
}

/** Splits package text into dates, labels and other words. Times and lot numbers are dropped. */
export function tokenizePrintedText(text: string, context: DateParseContext): PrintedToken[] {
  const normalizedText = normalizeSearchText(text)
    .replace(/[ \t]+/g, ' ')
    .replace(MISREAD_ZERO_PATTERN, '0');
  const tokens: PrintedToken[] = [];
  for (let index = 0; index < normalizedText.length;) {
    const { token, length } = readToken(normalizedText, index, context);
    if (token) tokens.push(token);
    index += length;
  }
  return tokens;
}

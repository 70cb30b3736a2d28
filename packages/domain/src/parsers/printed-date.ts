import { getDaysLeft, type IsoDate } from '../dates';
import type { DateParseContext } from './partial-dates';
import {
  tokenizePrintedText,
  type DateLabel,
  type DateToken,
  type PrintedToken,
} from './printed-tokens';

/** Consecutive labels and the consecutive dates that follow them. */
interface DateGroup {
  labels: DateLabel[];
  dates: DateToken[];
}

type LabeledDate = DateToken & { label: DateLabel | undefined };

function groupTokens(tokens: PrintedToken[]): DateGroup[] {
  let group: DateGroup = { labels: [], dates: [] };
  const groups = [group];
  for (const token of tokens) {
    if (token.type === 'word' || (token.type === 'label' && group.dates.length > 0)) {
      group = { labels: [], dates: [] };
      groups.push(group);
    }
    if (token.type === 'date') group.dates.push(token);
    if (token.type === 'label' && token.label !== group.labels.at(-1)) {
      group.labels.push(token.label);
    }
  }
  return groups;
}

/** Labels pair with dates in order, which also covers a heading such as `MFG / EXP` above both. */
function assignLabels({ labels, dates }: DateGroup): LabeledDate[] {
  const nearestLabels = labels.slice(-dates.length);
  return dates.map((date, index) => ({ ...date, label: nearestLabels[index] }));
}

/** Of several dates, the latest is the most likely expiry date. Alternative readings come last. */
function rankReadings(dates: LabeledDate[]): IsoDate[] {
  const primaryReadings = dates
    .flatMap(({ readings }) => readings.slice(0, 1))
    .sort((left, right) => getDaysLeft(right, left));
  return [...primaryReadings, ...dates.flatMap(({ readings }) => readings.slice(1))];
}

/**
 * Returns the expiry date candidates in text recognized on a package, best first. Production
 * dates, times and lot numbers are excluded, as are dates over 2 years back or 10 years ahead.
 */
export function parsePrintedDate(text: string, context: DateParseContext): IsoDate[] {
  const dates = groupTokens(tokenizePrintedText(text, context)).flatMap(assignLabels);
  const expiryDates = dates.filter(({ label }) => label === 'expiry');
  const unlabeledDates = dates.filter(({ label, requiresLabel }) => !label && !requiresLabel);
  return [...new Set([...rankReadings(expiryDates), ...rankReadings(unlabeledDates)])];
}

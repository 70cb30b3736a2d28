import {
  getSupportedTimeZone,
  toUtcMidnight,
  type DateOrder,
  type IsoDate,
} from '@shelfround/domain';
import type { Language } from './languages';

export interface Formatter {
  dateOrder: DateOrder;
  /** `1,284` */
  formatNumber(value: number): string;
  /** `13 Jan`, with the year when it differs from that of `today`. */
  formatShortDate(date: IsoDate, today: IsoDate): string;
  /** `Wednesday, 13 January`, with the year when it differs from that of `today`. */
  formatLongDate(date: IsoDate, today: IsoDate): string;
  /** `Wed` */
  formatWeekday(date: IsoDate): string;
  /** `13 Jan, 08:05` for an ISO instant, in the zone `timeZone`. */
  formatInstant(instant: string, timeZone: string): string;
  /** `08:05` or `8:05 AM` for `HH:mm`. */
  formatTime(time: string): string;
}

function getLocale(language: Language, dateOrder: DateOrder): string {
  if (language === 'ru') return 'ru-RU';
  return dateOrder === 'MDY' ? 'en-US' : 'en-GB';
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function createFormatter(language: Language, dateOrder: DateOrder): Formatter {
  const locale = getLocale(language, dateOrder);
  const numberFormat = new Intl.NumberFormat(locale);
  // Constructing a format crosses into native code on Hermes, so each is built once, on first use.
  const formatsByOptions = new Map<string, Intl.DateTimeFormat>();

  function formatDateTime(value: Date, options: Intl.DateTimeFormatOptions): string {
    const key = JSON.stringify(options);
    const format =
      formatsByOptions.get(key) ?? new Intl.DateTimeFormat(locale, { timeZone: 'UTC', ...options });
    formatsByOptions.set(key, format);
    return format.format(value);
  }

  function formatDay(date: IsoDate, today: IsoDate, month: 'short' | 'long'): string {
    const year = date.slice(0, 4) === today.slice(0, 4) ? undefined : 'numeric';
    return formatDateTime(toUtcMidnight(date), { day: 'numeric', month, year });
  }

  function formatWeekday(date: IsoDate, weekday: 'short' | 'long'): string {
    return capitalizeText(formatDateTime(toUtcMidnight(date), { weekday }));
  }

  const timeOptions = { hour: 'numeric', minute: '2-digit' } as const;
  return {
    dateOrder,
    formatNumber: (value) => numberFormat.format(value),
    formatShortDate: (date, today) => formatDay(date, today, 'short'),
    formatLongDate: (date, today) =>
      `${formatWeekday(date, 'long')}, ${formatDay(date, today, 'long')}`,
    formatWeekday: (date) => formatWeekday(date, 'short'),
    formatInstant: (instant, timeZone) =>
      formatDateTime(new Date(instant), {
        day: 'numeric',
        month: 'short',
        ...timeOptions,
        timeZone: getSupportedTimeZone(timeZone),
      }),
    formatTime: (time) => formatDateTime(new Date(`2000-01-01T${time}:00Z`), timeOptions),
  };
}

import { getDaysLeft, type IsoDate } from '@shelfround/domain';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../context';
import { useFormatter } from '../../i18n/use-formatter';

interface TermTexts {
  /** `in 3 days` */
  formatRelativeDate(date: IsoDate): string;
  /** `Wednesday, 13 January · in 3 days` */
  formatDateInWords(date: IsoDate): string;
  /** `13 Jan · 8 pcs` */
  formatTerm(date: IsoDate, quantity: number): string;
}

export function useTermTexts(): TermTexts {
  const { t } = useTranslation();
  const { formatLongDate, formatShortDate } = useFormatter();
  const today = useToday();

  function formatRelativeDate(date: IsoDate): string {
    const daysLeft = getDaysLeft(date, today);
    if (daysLeft === -1) return t('termEntry.date.yesterday');
    if (daysLeft === 0) return t('termEntry.date.today');
    if (daysLeft === 1) return t('termEntry.date.tomorrow');
    const key = daysLeft > 0 ? 'termEntry.date.inDays' : 'termEntry.date.daysAgo';
    return t(key, { count: Math.abs(daysLeft) });
  }

  return {
    formatRelativeDate,
    formatDateInWords: (date) => `${formatLongDate(date, today)} · ${formatRelativeDate(date)}`,
    formatTerm: (date, quantity) =>
      `${formatShortDate(date, today)} · ${t('common.pieces', { count: quantity })}`,
  };
}

import { addDays, addMonths, type IsoDate } from '@shelfround/domain';

export const REPORT_TYPES = ['expiring', 'write_off', 'employee'] as const;

export type ReportType = (typeof REPORT_TYPES)[number];

/** Both dates are inclusive. */
export interface Period {
  from: IsoDate;
  to: IsoDate;
}

export interface ReportRequest extends Period {
  type: ReportType;
  storeId: string;
}

function getMonthStart(date: IsoDate): IsoDate {
  return `${date.slice(0, 8)}01`;
}

// `next7Days` matches Home's counter "Expiring within 7 days", which includes today.
const PERIOD_PRESETS = {
  today: (today) => ({ from: today, to: today }),
  next7Days: (today) => ({ from: today, to: addDays(today, 7) }),
  next30Days: (today) => ({ from: today, to: addDays(today, 30) }),
  last7Days: (today) => ({ from: addDays(today, -6), to: today }),
  thisMonth: (today) => ({ from: getMonthStart(today), to: today }),
  lastMonth: (today) => ({
    from: addMonths(getMonthStart(today), -1),
    to: addDays(getMonthStart(today), -1),
  }),
} satisfies Record<string, (today: IsoDate) => Period>;

export type PeriodPreset = keyof typeof PERIOD_PRESETS;

const FUTURE_PRESETS = ['next7Days', 'next30Days', 'today'] as const;
const PAST_PRESETS = ['last7Days', 'thisMonth', 'lastMonth', 'today'] as const;

/** Returns the presets that suit `type`. The first is its default. */
export function getPresets(type: ReportType): readonly [PeriodPreset, ...PeriodPreset[]] {
  return type === 'expiring' ? FUTURE_PRESETS : PAST_PRESETS;
}

export function getPresetPeriod(preset: PeriodPreset, today: IsoDate): Period {
  return PERIOD_PRESETS[preset](today);
}

const OPEN_STATUSES = ['active', 'discount', 'to_remove'] as const;
export const CLOSED_STATUSES = ['removed', 'sold_out'] as const;
export const TERM_STATUSES = [...OPEN_STATUSES, ...CLOSED_STATUSES] as const;

export type OpenStatus = (typeof OPEN_STATUSES)[number];
export type ClosedStatus = (typeof CLOSED_STATUSES)[number];
export type TermStatus = OpenStatus | ClosedStatus;

/** The upper bound of `daysLeft` for the "Expiring within 7 days" counter. */
export const EXPIRING_SOON_DAYS = 7;

export interface TermStatusInput {
  daysLeft: number;
  removalLeadDays: number;
  discountDays: number;
}

export function getTermStatus({
  daysLeft,
  removalLeadDays,
  discountDays,
}: TermStatusInput): OpenStatus {
  if (daysLeft <= removalLeadDays) return 'to_remove';
  if (discountDays > 0 && daysLeft <= discountDays) return 'discount';
  return 'active';
}

export function isOpenStatus(status: TermStatus): status is OpenStatus {
  return status !== 'removed' && status !== 'sold_out';
}

export interface PriceTagState {
  discountAppliedAt: string | null;
  discountPercent: number | null;
}

/** True when a term has no price tag, or one whose percent differs from `sectionPercent`. */
export function needsPriceTag(term: PriceTagState, sectionPercent: number): boolean {
  return term.discountAppliedAt === null || term.discountPercent !== sectionPercent;
}

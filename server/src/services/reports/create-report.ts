import type { Readable } from 'node:stream';
import type { Database } from '../../db/database';
import type { User } from '../../schemas/entities';
import { requireRole, requireStore } from '../access';
import type { Language } from '../../language';
import type { Period } from '../period';
import { createWorkbookStream } from '../spreadsheet/write-workbook';
import { createEmployeeSheets } from './employee-report';
import { createExpiringSheets } from './expiring-report';
import { REPORT_TEXTS } from './texts';
import { createWriteOffSheets } from './write-off-report';

export const REPORT_TYPES = ['expiring', 'employee', 'write_off'] as const;

export interface ReportParameters extends Period {
  type: (typeof REPORT_TYPES)[number];
  storeId: string;
  language: Language;
}

export const SHEET_FACTORIES = {
  expiring: createExpiringSheets,
  employee: createEmployeeSheets,
  write_off: createWriteOffSheets,
};

/** Checks access, and returns the workbook's bytes. Rows are queried as the stream is read. */
export async function createReport(
  db: Database,
  user: User,
  { type, storeId, language, ...period }: ReportParameters,
): Promise<Readable> {
  const store = await requireStore(db, user, storeId);
  requireRole(user, 'manager');
  const sheets = SHEET_FACTORIES[type]({ db, store, period, texts: REPORT_TEXTS[language] });
  return createWorkbookStream(sheets, { language });
}

import { and, eq, isNull } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { cards, sections, terms, users } from '../../db/schema';
import { isInPeriod, toLocalDateTime } from '../period';
import type { Sheet } from '../spreadsheet/write-workbook';
import {
  getTermCells,
  getTermColumns,
  isAfter,
  readInBatches,
  REPORT_BATCH_SIZE,
  selectUnparsed,
  TERM_FIELDS,
  type ReportRequest,
  type TermValues,
} from './report-query';

interface RemovedTerm extends TermValues {
  id: string;
  barcode: string | null;
  closedAt: string;
  localTime: string;
  userName: string;
}

const SORT_COLUMNS = [terms.closedAt, terms.id];

function selectPage(
  tx: Queryable,
  { store, period }: ReportRequest,
  last: RemovedTerm | undefined,
): Promise<RemovedTerm[]> {
  return tx
    .select({
      ...TERM_FIELDS,
      id: terms.id,
      quantity: terms.quantity,
      barcode: cards.barcode,
      closedAt: selectUnparsed(terms.closedAt),
      localTime: toLocalDateTime(terms.closedAt, store.timezone),
      userName: users.displayName,
    })
    .from(terms)
    .innerJoin(cards, eq(cards.id, terms.itemId))
    .innerJoin(sections, eq(sections.id, cards.sectionId))
    .innerJoin(users, eq(users.id, terms.closedBy))
    .where(
      and(
        eq(terms.storeId, store.id),
        eq(terms.status, 'removed'),
        isNull(terms.deletedAt),
        isInPeriod(terms.closedAt, period, store.timezone),
        last && isAfter(SORT_COLUMNS, [last.closedAt, last.id]),
      ),
    )
    .orderBy(...SORT_COLUMNS)
    .limit(REPORT_BATCH_SIZE);
}

/** The terms removed from the store's shelves in the period, oldest first. */
export function createWriteOffSheets(request: ReportRequest): Sheet[] {
  const { texts } = request;
  return [
    {
      name: texts.sheets.writeOff,
      columns: [
        { header: texts.headers.removedAt, width: 20, type: 'dateTime' },
        { header: texts.headers.removedBy, width: 26, type: 'text' },
        ...getTermColumns(texts),
        { header: texts.headers.barcode, width: 19, type: 'text' },
      ],
      rowBatches: readInBatches<RemovedTerm>(
        request.db,
        (tx, last) => selectPage(tx, request, last),
        (term) => [term.localTime, term.userName, ...getTermCells(term), term.barcode],
      ),
    },
  ];
}

import { and, between, eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { cards, isOpenTerm, sections, terms, users } from '../../db/schema';
import type { Sheet } from '../spreadsheet/write-workbook';
import {
  getTermCells,
  getTermColumns,
  isAfter,
  readInBatches,
  REPORT_BATCH_SIZE,
  TERM_FIELDS,
  type ReportRequest,
  type TermValues,
} from './report-query';

interface ExpiringTerm extends TermValues {
  id: string;
  sortOrder: number;
  userName: string;
}

const SORT_COLUMNS = [terms.expiryDate, sections.sortOrder, cards.title, terms.id];

function selectPage(
  tx: Queryable,
  { store, period }: ReportRequest,
  last: ExpiringTerm | undefined,
): Promise<ExpiringTerm[]> {
  return tx
    .select({
      ...TERM_FIELDS,
      id: terms.id,
      quantity: terms.quantity,
      sortOrder: sections.sortOrder,
      userName: users.displayName,
    })
    .from(terms)
    .innerJoin(cards, eq(cards.id, terms.itemId))
    .innerJoin(sections, eq(sections.id, cards.sectionId))
    .innerJoin(users, eq(users.id, terms.createdBy))
    .where(
      and(
        eq(terms.storeId, store.id),
        isOpenTerm,
        between(terms.expiryDate, last?.expiryDate ?? period.from, period.to),
        last && isAfter(SORT_COLUMNS, [last.expiryDate, last.sortOrder, last.title, last.id]),
      ),
    )
    .orderBy(...SORT_COLUMNS)
    .limit(REPORT_BATCH_SIZE);
}

/** The store's open terms that expire in the period, by date and then in floor order. */
export function createExpiringSheets(request: ReportRequest): Sheet[] {
  const { texts } = request;
  return [
    {
      name: texts.sheets.expiring,
      columns: [
        ...getTermColumns(texts),
        { header: texts.headers.addedBy, width: 26, type: 'text' },
      ],
      rowBatches: readInBatches<ExpiringTerm>(
        request.db,
        (tx, last) => selectPage(tx, request, last),
        (term) => [...getTermCells(term), term.userName],
      ),
    },
  ];
}

import { and, count, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { actionLogs, cards, sections, terms, users } from '../../db/schema';
import { isInPeriod, toLocalDateTime } from '../period';
import type { Column, Sheet, SheetRow } from '../spreadsheet/write-workbook';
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

type Action = typeof actionLogs.$inferSelect.action;

interface LoggedAction extends TermValues {
  id: number;
  at: string;
  action: Action;
  localTime: string;
  userName: string;
}

const SUMMARY_ACTIONS: Action[] = [
  'create',
  'edit',
  'delete',
  'discount_applied',
  'sold_out',
  'remove',
];
const SORT_COLUMNS = [actionLogs.at, actionLogs.id];

function isReportedAction({ store, period }: ReportRequest): SQL | undefined {
  return and(eq(actionLogs.storeId, store.id), isInPeriod(actionLogs.at, period, store.timezone));
}

/** One row for each person who acted in the period, and for each current employee who did not. */
async function* readSummary(request: ReportRequest): AsyncGenerator<SheetRow[]> {
  const { db, store, texts } = request;
  const totals = await db
    .select({
      userId: actionLogs.userId,
      action: actionLogs.action,
      actionCount: count(),
      quantity: sql`sum(${actionLogs.quantity})`.mapWith(Number),
    })
    .from(actionLogs)
    .where(isReportedAction(request))
    .groupBy(actionLogs.userId, actionLogs.action);
  const actingUserIds = [...new Set(totals.map(({ userId }) => userId))];
  const isCurrentEmployee = and(eq(users.storeId, store.id), eq(users.active, true));
  const employees = await db
    .select({ id: users.id, name: users.displayName, role: users.role, active: users.active })
    .from(users)
    .where(
      and(
        eq(users.chainId, store.chainId),
        or(isCurrentEmployee, inArray(users.id, actingUserIds)),
      ),
    )
    .orderBy(users.displayName, users.id);

  const totalsByKey = new Map(totals.map((total) => [`${total.userId}:${total.action}`, total]));
  yield employees.map(({ id, name, role, active }) => {
    const counts = SUMMARY_ACTIONS.map(
      (action) => totalsByKey.get(`${id}:${action}`)?.actionCount ?? 0,
    );
    return [
      name,
      texts.roles[role],
      active ? texts.accounts.active : texts.accounts.deactivated,
      counts.reduce((sum, actionCount) => sum + actionCount),
      ...counts,
      totalsByKey.get(`${id}:remove`)?.quantity ?? 0,
    ];
  });
}

function selectPage(
  tx: Queryable,
  request: ReportRequest,
  last: LoggedAction | undefined,
): Promise<LoggedAction[]> {
  return tx
    .select({
      ...TERM_FIELDS,
      id: actionLogs.id,
      at: selectUnparsed(actionLogs.at),
      action: actionLogs.action,
      quantity: actionLogs.quantity,
      localTime: toLocalDateTime(actionLogs.at, request.store.timezone),
      userName: users.displayName,
    })
    .from(actionLogs)
    .innerJoin(terms, eq(terms.id, actionLogs.termId))
    .innerJoin(cards, eq(cards.id, terms.itemId))
    .innerJoin(sections, eq(sections.id, cards.sectionId))
    .innerJoin(users, eq(users.id, actionLogs.userId))
    .where(and(isReportedAction(request), last && isAfter(SORT_COLUMNS, [last.at, last.id])))
    .orderBy(...SORT_COLUMNS)
    .limit(REPORT_BATCH_SIZE);
}

function createCountColumn(header: string): Column {
  return { header, width: header.length + 7, type: 'number' };
}

/** A summary per person, and every action in the store during the period, oldest first. */
export function createEmployeeSheets(request: ReportRequest): Sheet[] {
  const { texts } = request;
  const employeeColumn: Column = { header: texts.headers.employee, width: 26, type: 'text' };
  return [
    {
      name: texts.sheets.summary,
      columns: [
        employeeColumn,
        { header: texts.headers.role, width: 22, type: 'text' },
        { header: texts.headers.account, width: 20, type: 'text' },
        createCountColumn(texts.headers.actionCount),
        ...SUMMARY_ACTIONS.map((action) => createCountColumn(texts.actions[action])),
        createCountColumn(texts.headers.writtenOffQuantity),
      ],
      rowBatches: readSummary(request),
    },
    {
      name: texts.sheets.actions,
      columns: [
        { header: texts.headers.time, width: 20, type: 'dateTime' },
        employeeColumn,
        { header: texts.headers.action, width: 20, type: 'text' },
        ...getTermColumns(texts),
      ],
      rowBatches: readInBatches<LoggedAction>(
        request.db,
        (tx, last) => selectPage(tx, request, last),
        (row) => [row.localTime, row.userName, texts.actions[row.action], ...getTermCells(row)],
      ),
    },
  ];
}

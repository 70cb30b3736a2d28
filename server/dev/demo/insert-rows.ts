import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Transaction } from '../../src/db/database';

/**
 * Sends `rows` as one JSON parameter, which takes a fraction of the query builder's time for
 * thousands of rows. The first row's keys name the columns.
 */
export async function insertRows<Table extends PgTable>(
  tx: Transaction,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  const keys = Object.keys(rows[0] ?? {});
  const columnNames = keys.map(toSnakeCase);
  const records = rows.map((row: Record<string, unknown>) =>
    Object.fromEntries(keys.map((key, index) => [columnNames[index], row[key]])),
  );
  const columns = sql.join(columnNames.map(sql.identifier), sql`, `);
  await tx.execute(sql`
    insert into ${table} (${columns})
    select ${columns} from json_populate_recordset(null::${table}, ${JSON.stringify(records)})`);
}

import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';

/** The pool, or the connection of a transaction. */
export type Queryable = NodePgDatabase;
export type Database = Queryable & { $client: pg.Pool };
export type Transaction = Queryable & { $client: pg.PoolClient };

export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;
export const CONNECTION_OPTIONS = { connectionTimeoutMillis: 10_000, keepAlive: true } as const;

// Prepared queries belong to a Drizzle instance, so each connection keeps the same one.
const transactionsByClient = new WeakMap<pg.PoolClient, Transaction>();

/** Connects lazily. Close it with `db.$client.end()`. */
export function createDatabase(databaseUrl: string, poolSize = 10): Database {
  const pool = new pg.Pool({
    ...CONNECTION_OPTIONS,
    connectionString: databaseUrl,
    max: poolSize,
    // Releases the locks of a process whose host vanished inside a transaction.
    idle_in_transaction_session_timeout: 120_000,
  });
  // A lost connection rejects its queries and leaves the pool. It also emits 'error', which would
  // terminate the process without a listener.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return drizzle(pool, DRIZZLE_OPTIONS);
}

async function runOnConnection<Result>(
  db: Database,
  beginStatement: string,
  run: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect();
  const tx = transactionsByClient.get(client) ?? drizzle(client, DRIZZLE_OPTIONS);
  transactionsByClient.set(client, tx);

  let isBroken = false;
  try {
    await client.query(beginStatement);
    const result = await run(tx);
    await client.query('commit');
    return result;
  } catch (error) {
    await client.query('rollback').catch(() => (isBroken = true));
    throw error;
  } finally {
    client.release(isBroken);
  }
}

/** Use this instead of `db.transaction`, which leaks its connection when BEGIN fails. */
export function runTransaction<Result>(
  db: Database,
  run: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  return runOnConnection(db, 'begin', run);
}

/** Runs read-only queries that all see the same snapshot. */
export function readSnapshot<Result>(
  db: Database,
  run: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  return runOnConnection(db, 'begin isolation level repeatable read read only', run);
}

/** Returns an accessor that calls `prepare` once per pool or connection. */
export function definePreparedQuery<Query>(
  prepare: (db: Queryable) => Query,
): (db: Queryable) => Query {
  const queries = new WeakMap<Queryable, Query>();
  return (db) => {
    const query = queries.get(db) ?? prepare(db);
    queries.set(db, query);
    return query;
  };
}

/** Returns the row of a query that always yields one, such as `INSERT … RETURNING`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected exactly 1 row, received ${rows.length}`);
  }
  return row;
}

import { and, eq, type SQL } from 'drizzle-orm';
import { runTransaction, type Database, type Queryable, type Transaction } from '../db/database';
import { runSequentially } from '../db/run-sequentially';
import { operations } from '../db/schema';
import { ProblemError } from '../problem-error';
import type { User } from '../schemas/entities';
import { writeVersioned, type VersionScope } from './versions';

export interface Operation {
  user: Pick<User, 'id' | 'chainId'>;
  clientOpId: string;
  /** Names the kind of resource that the write returns, such as `card`. */
  kind: string;
}

export interface OperationResult<Summary = undefined> {
  resultId: string;
  /** JSON that a repeat answers with. It must not contain a password or a token. */
  summary?: Summary;
}

export interface OperationOutcome<Summary = undefined> extends OperationResult<Summary> {
  isRepeat: boolean;
}

function matchOperation({ user, clientOpId }: Operation): SQL | undefined {
  return and(eq(operations.userId, user.id), eq(operations.clientOpId, clientOpId));
}

/** Returns the recorded result if `operation` has already been applied. */
export async function findOperationResult<Summary = undefined>(
  db: Queryable,
  operation: Operation,
): Promise<OperationResult<Summary> | undefined> {
  const [record] = await db.select().from(operations).where(matchOperation(operation));
  if (!record?.resultId) return undefined;
  if (record.kind !== operation.kind) {
    throw new ProblemError(
      'id_in_use',
      `clientOpId ${operation.clientOpId} already identifies a write of kind ${record.kind}`,
    );
  }
  return { resultId: record.resultId, summary: (record.summary ?? undefined) as Summary };
}

/**
 * Calls `apply` in a transaction, unless the operation has been applied before. A concurrent repeat
 * waits for the first attempt. If `apply` throws, nothing is recorded.
 */
export function runOnce<Summary = undefined>(
  db: Database,
  operation: Operation,
  apply: (tx: Transaction) => Promise<OperationResult<Summary>>,
): Promise<OperationOutcome<Summary>> {
  const { user, clientOpId, kind } = operation;
  return runTransaction(db, async (tx) => {
    const { rowCount } = await tx
      .insert(operations)
      .values({ userId: user.id, chainId: user.chainId, clientOpId, kind })
      .onConflictDoNothing();
    const recorded = rowCount === 0 ? await findOperationResult<Summary>(tx, operation) : undefined;
    if (recorded) return { ...recorded, isRepeat: true };

    const { resultId, summary } = await apply(tx);
    await tx.update(operations).set({ resultId, summary }).where(matchOperation(operation));
    return { resultId, summary, isRepeat: false };
  });
}

/**
 * Like `runOnce`, for rows that `/sync` delivers. `apply` runs while the counter of `scope` is
 * locked, and stamps every row that it changes with `version`. The writes of a scope queue in the
 * process, because those that wait behind an import would otherwise exhaust the connection pool.
 */
export function writeOnce<Summary = undefined>(
  db: Database,
  operation: Operation & { scope: VersionScope },
  apply: (tx: Transaction, version: number) => Promise<OperationResult<Summary>>,
): Promise<OperationOutcome<Summary>> {
  const { scope } = operation;
  return runSequentially(db, scope.id, () =>
    runOnce(db, operation, (tx) => writeVersioned(tx, scope, (version) => apply(tx, version))),
  );
}

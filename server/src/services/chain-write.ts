import type { Database, Transaction } from '../db/database';
import { writeOnce, type Operation, type OperationOutcome } from './operations';

/** Like `writeOnce`, under the counter of the user's chain. `apply` returns the result's id. */
export function writeChainOnce(
  db: Database,
  operation: Operation,
  apply: (tx: Transaction, version: number) => Promise<string>,
): Promise<OperationOutcome> {
  const scope = { type: 'chain', id: operation.user.chainId } as const;
  return writeOnce(db, { ...operation, scope }, async (tx, version) => ({
    resultId: await apply(tx, version),
  }));
}

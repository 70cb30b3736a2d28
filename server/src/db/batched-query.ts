import { setImmediate as waitForNextIteration } from 'node:timers/promises';
import type { Queryable } from './database';

interface Batch<Input, Result> {
  inputs: Input[];
  result: Promise<Result>;
}

/**
 * Returns a function whose calls within one event loop iteration share a single call of `run`, and
 * its result. An idle server runs one query per call, and a busy one saves most round trips. The
 * query starts after every call that it serves, so no caller sees stale data.
 */
export function defineBatchedQuery<Db extends Queryable, Input, Result>(
  run: (db: Db, inputs: Input[]) => Promise<Result>,
): (db: Db, input: Input) => Promise<Result> {
  const openBatches = new WeakMap<Db, Batch<Input, Result>>();

  function openBatch(db: Db): Batch<Input, Result> {
    const inputs: Input[] = [];
    const result = waitForNextIteration().then(() => {
      openBatches.delete(db);
      return run(db, inputs);
    });
    const batch = { inputs, result };
    openBatches.set(db, batch);
    return batch;
  }

  return (db, input) => {
    const batch = openBatches.get(db) ?? openBatch(db);
    batch.inputs.push(input);
    return batch.result;
  };
}

import type { components } from '../../api/schema';

export type ImportResult = components['schemas']['ImportResult'];

export type RowProblem = ImportResult['rowErrors' | 'rowWarnings'][number];

export function getChangeCount({ createdCount, updatedCount }: ImportResult): number {
  return createdCount + updatedCount;
}

import { EnqueueError } from '../enqueue-error';
import type { CardWrite, Operation, QueuedOperation, TagWrite, TermWrite } from '../types';
import type { OptimisticView } from '../view/optimistic-view';
import { getOpId, isCardWrite, isTermWrite } from './operation-kinds';

type Subject = Pick<QueuedOperation, 'itemId' | 'title' | 'expiryDate'>;

interface Batch {
  view: OptimisticView;
  /** The entries of this batch that precede the operation. */
  earlierEntries: readonly QueuedOperation[];
  resolveId(id: string): string;
}

function requireRow<Row>(row: Row | undefined, operation: Operation): Row {
  if (row === undefined) throw new EnqueueError('not_found', operation.clientOpId);
  return row;
}

function findInBatch(id: string, { earlierEntries }: Batch): Subject | undefined {
  return earlierEntries.find(({ operation }) => operation.id === id);
}

function describeTermWrite(operation: TermWrite, batch: Batch): Subject {
  const { view, resolveId } = batch;
  const term =
    operation.type === 'createTerm'
      ? operation
      : (view.terms.get(resolveId(operation.id)) ?? findInBatch(operation.id, batch));
  const itemId = resolveId(requireRow(term?.itemId ?? undefined, operation));
  const card = view.cards.get(itemId) ?? findInBatch(itemId, batch);
  if (operation.type === 'createTerm') requireRow(card, operation);

  const newDate = operation.type === 'editTerm' ? operation.expiryDate : undefined;
  return { itemId, title: card?.title ?? '', expiryDate: newDate ?? term?.expiryDate ?? null };
}

function describeCardWrite(operation: CardWrite, batch: Batch): Subject {
  const itemId = batch.resolveId(operation.id);
  const card =
    operation.type === 'createCard'
      ? operation.fields
      : requireRow(batch.view.cards.get(itemId) ?? findInBatch(operation.id, batch), operation);
  if (operation.type === 'deleteCard' && batch.view.hasItemTerms(itemId)) {
    throw new EnqueueError('card_in_use', operation.clientOpId);
  }
  return { itemId, title: card.title, expiryDate: null };
}

function describeTagWrite(operation: TagWrite, batch: Batch): Subject {
  const name =
    operation.type === 'createTag'
      ? operation.fields.name
      : (batch.view.tags.get(batch.resolveId(operation.id))?.name ??
        findInBatch(operation.id, batch)?.title);
  return { itemId: null, title: requireRow(name, operation), expiryDate: null };
}

/** Returns what a notice needs to name the operation. Throws when its row does not exist. */
export function describeOperation(operation: Operation, batch: Batch): Subject {
  if (isTermWrite(operation)) return describeTermWrite(operation, batch);
  if (isCardWrite(operation)) return describeCardWrite(operation, batch);
  return describeTagWrite(operation, batch);
}

/**
 * Checks `entry` against the domain's rules after `earlierEntries`. Throws for a refusal, and
 * returns false when it would change nothing, such as removing a removed term.
 */
export function checkOperation(
  entry: QueuedOperation,
  earlierEntries: readonly QueuedOperation[],
  view: OptimisticView,
): boolean {
  const { operation, itemId, storeId } = entry;
  if (!isTermWrite(operation) || itemId === null) return true;

  const itemEntries = earlierEntries.filter(
    (earlier) => earlier.itemId === itemId && earlier.storeId === storeId,
  );
  const { results } = view.predictItemTerms(itemId, [...itemEntries, entry]);
  const result = results.get(getOpId(entry));
  if (result?.outcome === 'refused') throw new EnqueueError(result.code, getOpId(entry));
  return result?.outcome === 'applied';
}

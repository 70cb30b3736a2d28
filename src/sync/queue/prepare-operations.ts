import { EnqueueError } from '../enqueue-error';
import type { CardWrite, Operation, QueuedOperation, TagWrite, TermWrite } from '../types';
import type { OptimisticView } from '../view/optimistic-view';
import { getOpId, isCardWrite, isTermWrite } from './operation-kinds';

type Subject = Pick<QueuedOperation, 'itemId' | 'title' | 'expiryDate'>;

interface EnqueueContext {
  view: OptimisticView;
  /** The entries of the same `enqueue` call that precede the operation. */
  earlierEntries: readonly QueuedOperation[];
  resolveId(id: string): string;
}

function requireRow<Row>(row: Row | undefined, operation: Operation): Row {
  if (row === undefined) throw new EnqueueError('not_found', operation.clientOpId);
  return row;
}

function findInEarlierEntries(id: string, { earlierEntries }: EnqueueContext): Subject | undefined {
  return earlierEntries.find(({ operation }) => operation.id === id);
}

function describeTermWrite(operation: TermWrite, context: EnqueueContext): Subject {
  const { view, resolveId } = context;
  const term =
    operation.type === 'createTerm'
      ? operation
      : (view.terms.get(resolveId(operation.id)) ?? findInEarlierEntries(operation.id, context));
  const itemId = resolveId(requireRow(term?.itemId ?? undefined, operation));
  const card = view.cards.get(itemId) ?? findInEarlierEntries(itemId, context);
  if (operation.type === 'createTerm') requireRow(card, operation);

  const newDate = operation.type === 'editTerm' ? operation.expiryDate : undefined;
  return { itemId, title: card?.title ?? '', expiryDate: newDate ?? term?.expiryDate ?? null };
}

function describeCardWrite(operation: CardWrite, context: EnqueueContext): Subject {
  const itemId = context.resolveId(operation.id);
  const card =
    operation.type === 'createCard'
      ? operation.fields
      : requireRow(
          context.view.cards.get(itemId) ?? findInEarlierEntries(operation.id, context),
          operation,
        );
  if (operation.type === 'deleteCard' && context.view.hasItemTerms(itemId)) {
    throw new EnqueueError('card_in_use', operation.clientOpId);
  }
  return { itemId, title: card.title, expiryDate: null };
}

function describeTagWrite(operation: TagWrite, context: EnqueueContext): Subject {
  const name =
    operation.type === 'createTag'
      ? operation.fields.name
      : (context.view.tags.get(context.resolveId(operation.id))?.name ??
        findInEarlierEntries(operation.id, context)?.title);
  return { itemId: null, title: requireRow(name, operation), expiryDate: null };
}

/** Returns what a notice needs to name the operation. Throws when its row does not exist. */
export function describeOperation(operation: Operation, context: EnqueueContext): Subject {
  if (isTermWrite(operation)) return describeTermWrite(operation, context);
  if (isCardWrite(operation)) return describeCardWrite(operation, context);
  return describeTagWrite(operation, context);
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

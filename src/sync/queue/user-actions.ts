import type { CancelTimer, Clock } from '../../api/clock';
import { createSerialRunner } from '../serial-runner';
import { UNDO_DELAY_MS, type EnqueueOptions, type Operation, type QueuedOperation } from '../types';
import type { OptimisticView } from '../view/optimistic-view';
import { getOpId } from './operation-kinds';
import type { OperationQueue } from './operation-queue';
import { checkOperation, describeOperation } from './prepare-operations';
import { appendOperations, findOperation, removeNotice, removeOperations } from './queue-state';

interface UserActionsOptions {
  queue: OperationQueue;
  view: OptimisticView;
  clock: Clock;
  getNow(): Date;
  createId(): string;
}

/** Changes the queue for the user, one action at a time, so that each sees the previous one. */
export class UserActions {
  private readonly options: UserActionsOptions;
  private readonly runSerially = createSerialRunner();
  private cancelHoldTimer: CancelTimer | null = null;

  constructor(options: UserActionsOptions) {
    this.options = options;
  }

  resolveId(id: string): string {
    const { queue, view } = this.options;
    return view.resolveId(queue.replacements.resolveId(id));
  }

  enqueue(operations: readonly Operation[], options: EnqueueOptions): Promise<void> {
    return this.runSerially(() => this.append(this.prepareEntries(operations), options));
  }

  undo(clientOpId: string): Promise<boolean> {
    return this.runSerially(async () => {
      const { queue } = this.options;
      const { heldOpIds } = queue.state;
      if (!heldOpIds.includes(clientOpId)) return false;
      await queue.commit((state) => ({ ...removeOperations(state, heldOpIds), heldOpIds: [] }));
      this.cancelHoldTimer?.();
      return true;
    });
  }

  releaseHeldOperations(): Promise<void> {
    return this.runSerially(async () => {
      this.cancelHoldTimer?.();
      this.options.queue.releaseHeldOperations();
    });
  }

  dismissNotice(clientOpId: string): Promise<void> {
    return this.runSerially(() =>
      this.options.queue.commit((state) => removeNotice(state, clientOpId)),
    );
  }

  resendNotice(clientOpId: string): Promise<void> {
    return this.runSerially(async () => {
      const { queue, view, createId } = this.options;
      const notice = queue.state.notices.find((candidate) => getOpId(candidate) === clientOpId);
      if (!notice) return;

      const { reason, operation, ...subject } = notice;
      const entry = { ...subject, operation: { ...operation, clientOpId: createId() } };
      const wasApplied = operation.type === 'createTerm' && view.terms.has(operation.id);
      const isNeeded =
        !wasApplied &&
        (entry.storeId !== view.store.id || checkOperation(entry, queue.state.operations, view));
      await this.append(isNeeded ? [entry] : [], { replacesNotice: clientOpId });
    });
  }

  private prepareEntries(operations: readonly Operation[]): QueuedOperation[] {
    const { queue, view, getNow } = this.options;
    const resolveId = (id: string) => this.resolveId(id);
    const occurredAt = getNow().toISOString();
    const entries: QueuedOperation[] = [];

    for (const operation of operations) {
      const { clientOpId } = operation;
      const isRepeat =
        queue.wasSentRecently(clientOpId) ||
        findOperation(queue.state, clientOpId) !== undefined ||
        entries.some((entry) => getOpId(entry) === clientOpId);
      if (isRepeat) continue;

      const subject = describeOperation(operation, { view, earlierEntries: entries, resolveId });
      const entry = queue.replacements.resolveEntry({
        operation,
        storeId: view.store.id,
        occurredAt,
        ...subject,
      });
      if (checkOperation(entry, [...queue.state.operations, ...entries], view)) entries.push(entry);
    }
    return entries;
  }

  private async append(entries: QueuedOperation[], options: EnqueueOptions): Promise<void> {
    const { queue, clock } = this.options;
    const { hold = false, replacesNotice } = options;
    if (entries.length === 0 && replacesNotice === undefined) return;

    await queue.commit((state) => {
      // An acknowledgement during the write may replace ids, so they are resolved on each run.
      const resolvedEntries = entries.map((entry) => queue.replacements.resolveEntry(entry));
      const previous = replacesNotice === undefined ? state : removeNotice(state, replacesNotice);
      const heldOpIds = hold ? entries.map(getOpId) : [];
      return { ...appendOperations(previous, resolvedEntries), heldOpIds };
    });

    this.cancelHoldTimer?.();
    if (hold) {
      const release = () => void this.releaseHeldOperations();
      this.cancelHoldTimer = clock.startTimer(release, UNDO_DELAY_MS);
    }
  }
}

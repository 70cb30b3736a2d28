import type { Clock } from '../../api/clock';
import { Backoff } from './backoff';

export interface LoopTask {
  isPending(): boolean;
  /** Makes one request. A rejection is retried after a backoff. */
  runStep(): Promise<void>;
}

interface TaskLoopOptions {
  clock: Clock;
  /** In order of priority. */
  tasks: LoopTask[];
  canRun(): boolean;
  onError(error: unknown): void;
  onRunningChange?(): void;
}

/** Runs pending tasks one step at a time. A failing task backs off without blocking the others. */
export class TaskLoop {
  private readonly options: TaskLoopOptions;
  private readonly slots: { task: LoopTask; backoff: Backoff }[];
  private currentRun: Promise<void> | null = null;
  private isStopped = false;

  constructor(options: TaskLoopOptions) {
    this.options = options;
    this.slots = options.tasks.map((task) => ({
      task,
      backoff: new Backoff(options.clock, () => void this.wake()),
    }));
  }

  get isRunning(): boolean {
    return this.currentRun !== null;
  }

  /** Starts the loop if a task is due. Resolves when no task is due any more. */
  wake(): Promise<void> {
    if (!this.currentRun && this.findDueSlot()) {
      this.currentRun = Promise.resolve().then(() => this.runSteps());
      this.options.onRunningChange?.();
    }
    return this.currentRun ?? Promise.resolve();
  }

  /** Like `wake`, but ends the backoffs first. */
  retryNow(): Promise<void> {
    for (const { backoff } of this.slots) backoff.reset();
    return this.wake();
  }

  stop(): void {
    this.isStopped = true;
    for (const { backoff } of this.slots) backoff.reset();
  }

  private findDueSlot() {
    if (this.isStopped || !this.options.canRun()) return undefined;
    return this.slots.find(({ task, backoff }) => !backoff.isWaiting && task.isPending());
  }

  private async runSteps(): Promise<void> {
    for (let slot = this.findDueSlot(); slot; slot = this.findDueSlot()) {
      try {
        await slot.task.runStep();
        slot.backoff.reset();
      } catch (error) {
        if (this.isStopped) break;
        slot.backoff.recordFailure();
        this.options.onError(error);
      }
    }
    this.currentRun = null;
    this.options.onRunningChange?.();
  }
}

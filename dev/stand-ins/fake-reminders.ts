import type { DailyReminder, Reminders } from '../../src/platform';
import { createBufferedSignal } from '../../src/platform/listeners';
import { createFakePermission, type FakePermission } from './fake-permission';

export interface FakeReminders extends Reminders {
  permission: FakePermission;
  getScheduledReminder(): DailyReminder | null;
  /** Before the app subscribes, this simulates a launch from the notification. */
  emitTap(): void;
}

export function createFakeReminders(): FakeReminders {
  const taps = createBufferedSignal();
  let scheduledReminder: DailyReminder | null = null;
  return {
    permission: createFakePermission('requestable'),
    async scheduleDaily(reminder) {
      scheduledReminder = reminder;
    },
    async cancelDaily() {
      scheduledReminder = null;
    },
    subscribeToTaps: taps.subscribe,
    getScheduledReminder: () => scheduledReminder,
    emitTap: taps.emit,
  };
}

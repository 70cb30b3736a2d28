import { describe, expect, it, vi } from 'vitest';
import { runExclusively } from '../../src/jobs/run-exclusively';
import { useTestApp } from '../support';

const testApp = useTestApp();

describe('runExclusively', () => {
  it('skips a job that is already running', async () => {
    const runSecond = vi.fn();

    await runExclusively(testApp.db, 'running', () =>
      runExclusively(testApp.db, 'running', runSecond),
    );

    expect(runSecond).not.toHaveBeenCalled();
  });

  it('runs a job again after it has failed', async () => {
    const runSecond = vi.fn();
    const failure = runExclusively(testApp.db, 'failing', () =>
      Promise.reject(new Error('Failed')),
    );
    await expect(failure).rejects.toThrow('Failed');

    await vi.waitFor(async () => {
      await runExclusively(testApp.db, 'failing', runSecond);
      expect(runSecond).toHaveBeenCalled();
    }, 10_000);
  });
});

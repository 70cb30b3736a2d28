import { useState } from 'react';
import { usePlatform } from '../../context';
import type { ShelfTerm } from '../../sync/shelf';

// Longer than a double tap, whose second tap would otherwise hit the row that moves up.
const CONFIRMATION_DURATION_MS = 320;

export interface TaskCompletion {
  /** True from the tap until the term leaves the list. */
  isCompleting(shelfTerm: ShelfTerm): boolean;
  completeTask(shelfTerm: ShelfTerm, action: (shelfTerm: ShelfTerm) => Promise<void>): void;
}

/** Shows a task as done for a moment before `action` takes its row off the list. */
export function useTaskCompletion(): TaskCompletion {
  const { haptics } = usePlatform();
  const [termIds, setTermIds] = useState<readonly string[]>([]);
  const isCompleting = ({ term }: ShelfTerm) => termIds.includes(term.id);

  return {
    isCompleting,
    completeTask(shelfTerm, action) {
      if (isCompleting(shelfTerm)) return;
      const termId = shelfTerm.term.id;
      haptics.playEffect('selection');
      setTermIds((ids) => [...ids, termId]);
      setTimeout(async () => {
        await action(shelfTerm);
        setTermIds((ids) => ids.filter((id) => id !== termId));
      }, CONFIRMATION_DURATION_MS);
    },
  };
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Term } from '../../api/types';
import { useClient, useOpenStore, usePlatform, useShowToast } from '../../context';
import type { TermWrite } from '../../sync/types';

type CountOperation = Extract<TermWrite, { type: 'editTerm' }> & { quantity: number };

export interface Recount {
  isActive: boolean;
  hasChanges: boolean;
  error: unknown;
  startRecount(): void;
  cancelRecount(): void;
  getQuantity(term: Term): number;
  setQuantity(term: Term, quantity: number): void;
  saveRecount(): Promise<void>;
}

/** Collects counted quantities for any of `openTerms`, and saves them together. */
export function useRecount(openTerms: readonly Term[]): Recount {
  const { t } = useTranslation();
  const client = useClient();
  const { engine } = useOpenStore();
  const { haptics } = usePlatform();
  const showToast = useShowToast();
  const [operations, setOperations] = useState<readonly CountOperation[] | null>(null);
  const [error, setError] = useState<unknown>(null);

  const findOperation = (term: Term) =>
    operations?.find(({ id }) => engine.resolveId(id) === term.id);
  // A term that a colleague closes during the recount drops out, and the other counts stay.
  const changes = openTerms
    .flatMap((term) => findOperation(term) ?? [])
    .filter(({ quantity, baseQuantity }) => quantity !== baseQuantity);

  function endRecount(): void {
    setOperations(null);
    setError(null);
  }

  return {
    isActive: operations !== null,
    hasChanges: changes.length > 0,
    error,
    startRecount: () => setOperations([]),
    cancelRecount: endRecount,
    getQuantity: (term) => findOperation(term)?.quantity ?? term.quantity,
    setQuantity(term, quantity) {
      const previous = findOperation(term);
      const operation: CountOperation = {
        type: 'editTerm',
        clientOpId: client.createId(),
        id: term.id,
        baseQuantity: previous?.baseQuantity ?? term.quantity,
        quantity,
      };
      setOperations([...(operations ?? []).filter((other) => other !== previous), operation]);
    },
    async saveRecount() {
      try {
        await engine.enqueue(changes);
        haptics.playEffect('success');
        showToast({ message: t('items.recount.saved') });
        endRecount();
      } catch (enqueueError) {
        setError(enqueueError);
      }
    },
  };
}

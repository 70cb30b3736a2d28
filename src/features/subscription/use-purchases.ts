import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  useChain,
  useCurrentUser,
  useIsOnline,
  useOpenStore,
  usePlatform,
  useServices,
} from '../../context';
import { createPurchaseJournal, type PurchaseJournal } from './purchase-journal';
import { createPurchases, type PurchaseOutcome, type Purchases } from './purchases';

const JOURNAL_QUERY_KEY = ['unconfirmedPurchase'];

export type PurchaseAction =
  { type: 'purchase'; planId: string } | { type: 'restore' } | { type: 'resume' };

function runAction(purchases: Purchases, action: PurchaseAction): Promise<PurchaseOutcome | null> {
  switch (action.type) {
    case 'purchase':
      return purchases.purchasePlan(action.planId);
    case 'restore':
      return purchases.restorePurchases();
    case 'resume':
      return purchases.resumePurchase();
  }
}

function usePurchaseJournal(): PurchaseJournal {
  return createPurchaseJournal(usePlatform().storage, useChain().id);
}

/** True while a receipt is on this phone that the server has not answered for. */
export function useHasUnconfirmedReceipt(): boolean {
  const journal = usePurchaseJournal();
  const { data } = useQuery({ queryKey: JOURNAL_QUERY_KEY, queryFn: journal.loadPurchase });
  return Boolean(data?.receipt);
}

/** In a build without billing, every action results in null. */
export function usePurchaseAction(): UseMutationResult<
  PurchaseOutcome | null,
  Error,
  PurchaseAction
> {
  const { platform, client } = useServices();
  const { billing, crashReporter } = platform;
  const { engine } = useOpenStore();
  const journal = usePurchaseJournal();
  const queryClient = useQueryClient();
  return useMutation({
    // One action at a time: returning from the app store's sheet also triggers a `resume`.
    scope: { id: 'purchases' },
    mutationFn: async (action) =>
      billing &&
      runAction(createPurchases({ billing, journal, client, engine, crashReporter }), action),
    onSettled: () => queryClient.invalidateQueries({ queryKey: JOURNAL_QUERY_KEY }),
  });
}

/** Completes an admin's unconfirmed purchase on start, on reconnecting and on foregrounding. */
export function usePurchaseRecovery(): void {
  const { appState } = usePlatform();
  const isAdmin = useCurrentUser().role === 'admin';
  const isOnline = useIsOnline();
  const { mutate } = usePurchaseAction();

  useEffect(() => {
    if (!isAdmin || !isOnline) return;
    mutate({ type: 'resume' });
    return appState.subscribe((isForeground) => {
      if (isForeground) mutate({ type: 'resume' });
    });
  }, [appState, isAdmin, isOnline, mutate]);
}

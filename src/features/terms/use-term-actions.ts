import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useClient, useOpenStore, usePlatform, useShowToast } from '../../context';
import type { Toast } from '../../context/toast-store';
import { getErrorMessage } from '../../i18n/error-message';
import { truncateText } from '../../i18n/format-text';
import type { ShelfTerm } from '../../sync/shelf';
import { UNDO_DELAY_MS, type TermWrite } from '../../sync/types';

const MAX_TOAST_TITLE_LENGTH = 32;

/** The promises never reject: a failure is shown in a toast. */
export interface TermActions {
  /** `foundQuantity` defaults to the term's quantity. */
  removeTerm(shelfTerm: ShelfTerm, foundQuantity?: number): Promise<void>;
  markSoldOut(shelfTerm: ShelfTerm): Promise<void>;
  applyPriceTag(shelfTerm: ShelfTerm): Promise<void>;
  editTerm(shelfTerm: ShelfTerm): void;
  openItem(shelfTerm: ShelfTerm): void;
}

export function useTermActions(): TermActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const client = useClient();
  const { engine } = useOpenStore();
  const { haptics } = usePlatform();
  const showToast = useShowToast();

  function showError(error: unknown): void {
    haptics.playEffect('error');
    showToast({ message: getErrorMessage(t, error) });
  }

  async function undoOperation(clientOpId: string): Promise<void> {
    const isUndone = await engine.undo(clientOpId);

    showToast({ message: t(isUndone ? 'terms.toast.undone' : 'terms.toast.tooLateToUndo') });
  }

  /** Shows `toast` with Undo for as long as the engine holds the operation. */
  function offerUndo(clientOpId: string, toast: Toast): void {
    const isHeld = () => engine.status.getState().heldOpIds.includes(clientOpId);
    if (!isHeld()) return;

    const undoAction = {
      label: t('terms.toast.undo'),
      onPress: () => void undoOperation(clientOpId).catch(showError),
    };
    const actions = [...(toast.actions ?? []), undoAction];
    const hideToast = showToast({ ...toast, actions, durationMs: UNDO_DELAY_MS });
    const unsubscribe = engine.status.subscribe(() => {
      if (isHeld()) return;
      unsubscribe();
      hideToast();
    });
  }

  async function enqueueWithUndo(operation: TermWrite, toast: Toast): Promise<void> {
    try {
      await engine.enqueue(operation, { hold: true });
      haptics.playEffect('success');
      offerUndo(operation.clientOpId, toast);
    } catch (error) {
      showError(error);
    }
  }

  function createOperationBase({ term }: ShelfTerm) {
    return { clientOpId: client.createId(), id: term.id, baseQuantity: term.quantity };
  }

  function createClosedToast({ card }: ShelfTerm, textKey: 'removed' | 'soldOut'): Toast {
    const openTermEntry = () => navigation.navigate('TermEntry', { cardId: card.id });
    return {
      message: t(`terms.toast.${textKey}`, {
        title: truncateText(card.title, MAX_TOAST_TITLE_LENGTH),
      }),
      actions: [{ label: t('terms.toast.nextDate'), onPress: openTermEntry }],
    };
  }

  return {
    removeTerm: (shelfTerm, foundQuantity) =>
      enqueueWithUndo(
        { ...createOperationBase(shelfTerm), type: 'removeTerm', quantity: foundQuantity },
        createClosedToast(shelfTerm, 'removed'),
      ),
    markSoldOut: (shelfTerm) =>
      enqueueWithUndo(
        { ...createOperationBase(shelfTerm), type: 'markSoldOut' },
        createClosedToast(shelfTerm, 'soldOut'),
      ),
    applyPriceTag: (shelfTerm) =>
      enqueueWithUndo(
        {
          ...createOperationBase(shelfTerm),
          type: 'applyDiscount',
          discountPercent: shelfTerm.section?.discountPercent ?? 0,
        },
        {
          message: t('terms.toast.priceTag', {
            title: truncateText(shelfTerm.card.title, MAX_TOAST_TITLE_LENGTH),
          }),
        },
      ),
    editTerm: ({ term }) => navigation.navigate('TermEdit', { termId: term.id }),
    openItem: ({ card }) => navigation.navigate('ItemDetail', { cardId: card.id }),
  };
}

import { createStore, type StoreApi } from 'zustand/vanilla';

const DEFAULT_DURATION_MS = 4_000;

export interface Toast {
  message: string;
  /** Pressing an action also hides the toast. */
  actions?: readonly { label: string; onPress: () => void }[];
  durationMs?: number;
}

export interface ToastState {
  toast: (Toast & { durationMs: number }) | null;
  /** Replaces the current toast. Returns a function that hides this toast if it is still shown. */
  showToast(toast: Toast): () => void;
  hideToast(): void;
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>((set, get) => ({
    toast: null,
    showToast(options) {
      const toast = { durationMs: DEFAULT_DURATION_MS, ...options };
      set({ toast });
      return () => {
        if (get().toast === toast) set({ toast: null });
      };
    },
    hideToast: () => set({ toast: null }),
  }));
}

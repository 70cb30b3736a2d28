import { z } from 'zod';
import type { KeyValueStorage, Receipt } from '../../platform';

const FORMAT_VERSION = 1;

const entrySchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  receipt: z.object({ platform: z.enum(['ios', 'android']), receipt: z.string() }).nullable(),
});

export interface UnconfirmedPurchase {
  /** Null while the app store has not reported the outcome. */
  receipt: Receipt | null;
}

/** Keeps a chain's purchase on the phone, from its start until the server has answered for it. */
export interface PurchaseJournal {
  loadPurchase(): Promise<UnconfirmedPurchase | null>;
  savePurchase(purchase: UnconfirmedPurchase): Promise<void>;
  deletePurchase(): Promise<void>;
}

export function createPurchaseJournal(storage: KeyValueStorage, chainId: string): PurchaseJournal {
  const key = `unconfirmed-purchase:${chainId}`;
  return {
    async loadPurchase() {
      const text = await storage.getItem(key);
      if (text === null) return null;
      // An entry of another format still shows that a purchase was started.
      return { receipt: entrySchema.safeParse(JSON.parse(text)).data?.receipt ?? null };
    },
    savePurchase: ({ receipt }) =>
      storage.setItem(key, JSON.stringify({ formatVersion: FORMAT_VERSION, receipt })),
    deletePurchase: () => storage.removeItem(key),
  };
}

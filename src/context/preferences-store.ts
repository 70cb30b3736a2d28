import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { LANGUAGES } from '../i18n/languages';
import type { KeyValueStorage } from '../platform';

const STORAGE_KEY = 'preferences';
const FORMAT_VERSION = 1;

const preferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  language: z.enum(['system', ...LANGUAGES]).catch('system'),
  reminder: z
    .object({ enabled: z.boolean(), time: z.iso.time({ precision: -1 }) })
    .catch({ enabled: false, time: '08:00' }),
});

/** Settings of the device, shared by everyone who signs in on it. */
export type Preferences = z.infer<typeof preferencesSchema>;

export interface PreferencesState extends Preferences {
  isLoaded: boolean;
  loadPreferences(): Promise<void>;
  /** Applies `changes` once they are stored. Rejects when the storage is full. */
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
}

export function createPreferencesStore(storage: KeyValueStorage): StoreApi<PreferencesState> {
  return createStore<PreferencesState>((set, get) => ({
    ...preferencesSchema.parse({}),
    isLoaded: false,
    async loadPreferences() {
      try {
        set(preferencesSchema.parse(JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}')));
      } finally {
        set({ isLoaded: true });
      }
    },
    async updatePreferences(changes) {
      const preferences = preferencesSchema.parse({ ...get(), ...changes });
      const record = { formatVersion: FORMAT_VERSION, ...preferences };
      await storage.setItem(STORAGE_KEY, JSON.stringify(record));
      set(changes);
    },
  }));
}

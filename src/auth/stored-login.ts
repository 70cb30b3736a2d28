import { ROLES } from '@shelfround/domain';
import { z } from 'zod';
import type { Session } from '../api/types';
import type { CrashReporter, Keychain } from '../platform';
import { createSerialRunner } from '../sync/serial-runner';

const KEYCHAIN_KEY = 'login';

export type StoredLogin = { session: Session } | { expiredEmail: string };

const storedLoginSchema: z.ZodType<StoredLogin> = z.union([
  z.object({
    session: z.object({
      accessToken: z.string(),
      refreshToken: z.string(),
      user: z.object({
        id: z.string(),
        chainId: z.string(),
        storeId: z.string().nullable(),
        role: z.enum(ROLES),
        displayName: z.string(),
        email: z.string(),
        active: z.boolean(),
      }),
    }),
  }),
  z.object({ expiredEmail: z.string() }),
]);

/** Neither method rejects: without the keychain, a session lasts until the app restarts. */
export interface LoginStorage {
  loadLogin(): Promise<StoredLogin | null>;
  /** Null removes the login. Calls take effect in order. */
  saveLogin(login: StoredLogin | null): Promise<void>;
}

export function createLoginStorage(keychain: Keychain, crashReporter: CrashReporter): LoginStorage {
  const runSerially = createSerialRunner();
  return {
    async loadLogin() {
      try {
        const text = await keychain.getSecret(KEYCHAIN_KEY);
        return text === null ? null : storedLoginSchema.parse(JSON.parse(text));
      } catch (error) {
        crashReporter.recordError(error);
        return null;
      }
    },
    saveLogin: (login) =>
      runSerially(() =>
        login
          ? keychain.setSecret(KEYCHAIN_KEY, JSON.stringify(login))
          : keychain.removeSecret(KEYCHAIN_KEY),
      ).catch((error: unknown) => crashReporter.recordError(error)),
  };
}

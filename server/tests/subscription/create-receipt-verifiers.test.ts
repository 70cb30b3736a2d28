import { expect, it } from 'vitest';
import { systemClock } from '../../src/clock';
import { createReceiptVerifiers } from '../../src/services/subscription/create-receipt-verifiers';
import { startMockAppStore } from './mock-app-store';

it('has no verifier without settings', () => {
  expect(createReceiptVerifiers({}, systemClock)).toEqual({});
});

it('names the variables that a partly configured platform lacks', () => {
  const env = { GOOGLE_PLAY_PACKAGE_NAME: 'test.shelfround' };

  expect(() => createReceiptVerifiers(env, systemClock)).toThrow(
    'GOOGLE_PLAY_CLIENT_EMAIL: must be set',
  );
});

it('refuses a private key that is not PEM', async () => {
  const env = { ...(await startMockAppStore()).env, APP_STORE_PRIVATE_KEY: 'AuthKey.p8' };

  expect(() => createReceiptVerifiers(env, systemClock)).toThrow(
    'APP_STORE_PRIVATE_KEY: must be a private key in PEM format',
  );
});

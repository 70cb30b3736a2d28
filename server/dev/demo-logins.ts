/** The accounts of the demo chain. This file has no imports, so browser tests can load it. */

export const DEMO_PASSWORD = 'shelfround-demo';

export const DEMO_CHAIN_NAME = 'North Mart';

export const DEMO_STORE_NAMES = { harbour: 'Harbour Street', market: 'Market Square' } as const;

export type DemoStoreKey = keyof typeof DEMO_STORE_NAMES;

export interface DemoLogin {
  email: string;
  password: string;
  displayName: string;
  role: 'admin' | 'manager' | 'worker';
  storeKey: DemoStoreKey | null;
}

function createLogin(
  displayName: string,
  role: DemoLogin['role'],
  storeKey: DemoLogin['storeKey'],
): DemoLogin {
  const email = `${displayName.toLowerCase().replaceAll(' ', '.')}@northmart.example`;
  return { email, password: DEMO_PASSWORD, displayName, role, storeKey };
}

export const DEMO_LOGINS = {
  admin: createLogin('Chain admin', 'admin', null),
  harbourManager: createLogin('Harbour manager', 'manager', 'harbour'),
  harbourWorker: createLogin('Harbour worker', 'worker', 'harbour'),
  harbourEveningWorker: createLogin('Evening worker', 'worker', 'harbour'),
  marketManager: createLogin('Market manager', 'manager', 'market'),
  marketWorker: createLogin('Market worker', 'worker', 'market'),
};

export const DEMO_TIMEZONE = 'Europe/London';

import cors from '@fastify/cors';
import { systemClock } from '../src/clock';
import type { Config } from '../src/config';
import { createDatabase } from '../src/db/database';
import { startServer, type RunningServer } from '../src/server';
import { seedDemoChain } from './demo/seed-demo-chain';
import { createFakeProductLookup } from './fake-product-lookup';
import { createFakeReceiptVerifiers } from './fake-receipt-verifier';

/** The browser preview runs on another port of this machine. Phones need no CORS. */
const PREVIEW_CORS_OPTIONS = {
  origin: /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/,
  methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
  exposedHeaders: ['content-disposition', 'retry-after'],
  maxAge: 3600,
};

export async function seedDatabase(databaseUrl: string): Promise<void> {
  const db = createDatabase(databaseUrl);
  try {
    await seedDemoChain({ db, clock: systemClock });
  } finally {
    await db.$client.end();
  }
}

/** Starts the production server with the fake product lookup and receipt verifiers. */
export function startDevServer(config: Config): Promise<RunningServer> {
  return startServer(config, {
    overrides: {
      productLookup: createFakeProductLookup(),
      receiptVerifiers: createFakeReceiptVerifiers(),
    },
    async extendApp(app) {
      await app.register(cors, PREVIEW_CORS_OPTIONS);
    },
  });
}

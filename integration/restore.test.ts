import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { getOpenQuantities } from '../dev/testing/sync-fixture';
import { TestPhone, type PhoneConnection } from '../dev/testing/test-phone';
import { createSignalRConnection } from '../src/sync/network/signalr-connection';
import { getFutureDate } from './contract/contract-fixture';
import { createIds, PASSWORD, setUpChain } from './support/chain-setup';
import { startRealServer, type RealServer } from './support/real-server';
import { startServerProcess } from './support/server-process';

const PUBLIC_URL = 'http://server.test';
const TIMEOUT_MS = 180_000;
const cleanUpSteps: (() => unknown)[] = [];

afterEach(async () => {
  for (const cleanUp of cleanUpSteps.splice(0).reverse()) await cleanUp();
}, TIMEOUT_MS);

/** Follows docs/deployment.md. Returns the new database's address. */
function restoreDump(dump: Buffer, clusterUrl: string): string {
  const name = `shelfround_restored_${randomBytes(6).toString('hex')}`;
  const databaseUrl = Object.assign(new URL(clusterUrl), { pathname: name }).href;
  execFileSync('createdb', [`--maintenance-db=${clusterUrl}`, name]);
  cleanUpSteps.push(() =>
    execFileSync('dropdb', [`--maintenance-db=${clusterUrl}`, '--force', name]),
  );

  execFileSync('pg_restore', ['--no-owner', '--single-transaction', `--dbname=${databaseUrl}`], {
    input: dump,
  });
  for (const script of ['db:migrate', 'db:renew-epoch']) {
    execFileSync('npm', ['run', script], {
      cwd: 'server',
      env: { ...process.env, DATABASE_URL: databaseUrl },
    });
  }
  return databaseUrl;
}

it(
  'recovers a phone that synced after the dump, when a colleague has written since the restore',
  async () => {
    let server: RealServer = await startRealServer();
    cleanUpSteps.push(server.stop);
    const connection: PhoneConnection = {
      serverUrl: PUBLIC_URL,
      fetch: (url, init) => fetch(url.replace(PUBLIC_URL, server.url), init),
      createHubConnection: (url, getAccessToken) =>
        createSignalRConnection(url.replace(PUBLIC_URL, server.url), getAccessToken),
    };
    const chain = await setUpChain(connection);
    const itemId = (await chain.addCard('Whole milk')).id;
    const phone = new TestPhone(connection, Date.now());
    const colleague = new TestPhone(connection, Date.now());
    cleanUpSteps.push(() => [phone, colleague].forEach((each) => each.kill()));

    async function saveTerm({ engine }: TestPhone, quantity: number): Promise<void> {
      const expiryDate = getFutureDate(quantity);
      await engine.enqueue({
        type: 'createTerm',
        ...createIds(),
        itemId,
        expiryDate,
        quantity,
        tagIds: [],
      });
      await engine.syncNow();
    }

    await phone.signIn(chain.signUp.email, PASSWORD);
    await saveTerm(phone, 1);
    const dump = execFileSync('pg_dump', ['--format=custom', server.databaseUrl]);
    await saveTerm(phone, 2);
    phone.network.setConnected(false);
    await saveTerm(phone, 3);

    server = await startServerProcess(restoreDump(dump, server.databaseUrl), fetch);
    cleanUpSteps.push(server.stop);
    await colleague.signIn(chain.signUp.email, PASSWORD);
    await saveTerm(colleague, 4);
    phone.network.setConnected(true);
    await phone.engine.syncNow();

    expect(getOpenQuantities(phone).sort()).toEqual([1, 3, 4]);
  },
  TIMEOUT_MS,
);

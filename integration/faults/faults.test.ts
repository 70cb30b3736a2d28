import { exec } from 'node:child_process';
import { promisify } from 'node:util';
import { waitUntil } from '../../dev/testing/wait-until';
import { startDeployment, type Deployment } from './deployment';
import { createStoreFixture, type StoreFixture } from './store-fixture';

const WRITES_PER_PHONE = 250;
const WRITE_COUNT = 2 * WRITES_PER_PHONE;
const SELECT_LISTENERS = `select pid from pg_stat_activity
  where datname = current_database() and application_name = 'shelfround-listener'`;
const SELECT_DUE_STORES = 'select from stores where last_recomputed_date is null';
const SELECT_BLOCKED_WRITES = `select from pg_locks join pg_database on pg_database.oid = database
  where datname = current_database() and relation = 'action_logs'::regclass and not granted`;

jest.setTimeout(120_000);

let deployment: Deployment;
let store: StoreFixture;

beforeAll(async () => {
  deployment = await startDeployment();
});

beforeEach(async () => {
  await deployment.restartExitedServers();
  store = await createStoreFixture(deployment);
});

afterEach(() => store.stop());
afterAll(() => deployment.stop());

/** Resolves while both processes are taking writes, with most of them still to come. */
async function startWrites(): Promise<void> {
  await Promise.all(store.writers.map((phone) => store.saveTerms(phone, WRITES_PER_PHONE)));
  await waitUntil(() =>
    store.writers.every(({ status }) => status.queuedOperations.length < WRITES_PER_PHONE - 5),
  );
}

/** With the variable set, the outage is a real one; see docs/deployment.md. */
async function restartDatabase(): Promise<void> {
  const command = process.env.DATABASE_RESTART_COMMAND;
  if (command) return void (await promisify(exec)(command));

  await deployment.proxy.stop();
  await waitUntil(() => store.writeStatuses.includes(503));
  await deployment.proxy.start();
}

async function terminateListeners(): Promise<void> {
  const query = `select pg_terminate_backend(pid, 5000) from (${SELECT_LISTENERS}) listeners`;
  expect(await deployment.countRows(query)).toBe(2);
}

/** Calls `injectFault` while the first process waits for a write, and resolves once it commits. */
async function injectDuringCommit(injectFault: () => Promise<unknown>): Promise<void> {
  const { pool, countRows } = deployment;
  // A new store's first recomputation would outdate the blocked write, which then saves nothing.
  await waitUntil(async () => (await countRows(SELECT_DUE_STORES)) === 0);

  // The saving statement skips locked rows, but waits for a table lock and then commits by itself.
  const client = await pool.connect();
  await client.query('begin');
  await client.query('lock table action_logs in share mode');
  await store.saveTerms(store.writers[0], 1);
  await waitUntil(async () => (await countRows(SELECT_BLOCKED_WRITES)) > 0);

  await injectFault();
  await client.query('rollback');
  client.release();
  await waitUntil(async () => (await store.readTotals()).logEntryCount > 0);
}

async function expectWrittenOnce(writeCount: number): Promise<void> {
  await store.waitForPhones(writeCount);
  expect(await store.readTotals()).toEqual({ quantity: writeCount, logEntryCount: writeCount });
  expect(store.phones.flatMap(({ status }) => status.notices)).toEqual([]);
}

describe.each([
  ['a process is killed', () => deployment.servers[0].kill('SIGKILL')],
  ['a process shuts down', () => deployment.servers[0].kill('SIGTERM')],
  ['PostgreSQL restarts', restartDatabase],
  ['the LISTEN connections are cut', terminateListeners],
])('when %s during writes', (_name, injectFault) => {
  it('every write counts once, and the hub delivers the next one', async () => {
    await startWrites();

    await injectFault();

    await expectWrittenOnce(WRITE_COUNT);
    await store.waitForHubs();
    await store.saveTerms(store.writers[1], 1);
    await expectWrittenOnce(WRITE_COUNT + 1);
  });
});

it('counts a write once that commits after its process was killed', async () => {
  await injectDuringCommit(() => deployment.servers[0].kill('SIGKILL'));

  await expectWrittenOnce(1);
});

it('counts a write once that commits after its database connection was lost', async () => {
  await injectDuringCommit(() => deployment.proxy.stop());
  await deployment.proxy.start();

  await expectWrittenOnce(1);
  expect(store.writeStatuses[0]).toBe(503);
});

it('listens again in both processes after a database restart', async () => {
  await startWrites();

  await restartDatabase();

  await waitUntil(async () => (await deployment.countRows(SELECT_LISTENERS)) === 2);
  expect(deployment.servers.map((server) => server.isRunning())).toEqual([true, true]);
});

it('answers the request in progress on SIGTERM, and then exits with code 0', async () => {
  const [server] = deployment.servers;
  let exitCode: Promise<number | null> | undefined;

  await injectDuringCommit(() => {
    exitCode = server.kill('SIGTERM');
    return waitUntil(() =>
      fetch(`${server.url}/health`).then(
        () => false,
        () => true,
      ),
    );
  });

  await store.waitForPhones(1);
  expect(await exitCode).toBe(0);
  expect(store.writeStatuses).toEqual([201]);
});

it('recomputes each store once, although both processes find it due', async () => {
  const { pool, countRows } = deployment;
  // Enough stores that one process is still working on them when the other polls.
  const { rows } = await pool.query(
    `with due_stores as (
       insert into stores (id, chain_id, name, timezone, last_recomputed_date, version)
       select gen_random_uuid(), chain_id, 'Due store', timezone, current_date - 3, version
       from stores, generate_series(1, 300) where id = $1
       returning id, chain_id)
     insert into version_counters select id, chain_id, 0 from due_stores returning scope_id`,
    [store.storeId],
  );
  const storeIds = rows.map((row) => row.scope_id);
  const selectCounters = 'select from version_counters where scope_id = any($1) and version = $2';

  await waitUntil(async () => (await countRows(selectCounters, [storeIds, 0])) === 0);
  await Promise.all(deployment.servers.map((server) => server.stop()));

  // Each recomputation increments the store's counter.
  expect(await countRows(selectCounters, [storeIds, 1])).toBe(storeIds.length);
});

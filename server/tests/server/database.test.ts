import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { generateDrizzleJson, generateMigration } from 'drizzle-kit/api';
import { describe, expect, it } from 'vitest';
import { queryCluster } from '../../dev/databases';
import { runTransaction } from '../../src/db/database';
import { migrateDatabase } from '../../src/db/migrate';
import * as schema from '../../src/db/schema';
import { runOnce } from '../../src/services/operations';
import { createChainFixture, getProblem, useTestApp } from '../support';

const testApp = useTestApp();

async function terminateConnections(): Promise<void> {
  const { url, name } = testApp.database;
  await queryCluster(
    url,
    'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1',
    [name],
  );
}

async function allowConnections(isAllowed: boolean): Promise<void> {
  const { url, name } = testApp.database;
  await queryCluster(url, `alter database ${name} allow_connections ${isAllowed}`);
}

describe('the migrations', () => {
  it('match the schema', async () => {
    const directory = new URL('../../migrations/meta/', import.meta.url);
    const snapshotNames = (await readdir(directory))
      .filter((name) => name.endsWith('_snapshot.json'))
      .sort();
    const snapshot = JSON.parse(await readFile(new URL(snapshotNames.at(-1)!, directory), 'utf8'));

    const current = generateDrizzleJson(schema, snapshot.id, undefined, 'snake_case');

    expect(await generateMigration(snapshot, current)).toEqual([]);
  });

  it('keep cursors valid when they run again', async () => {
    const { worker } = await createChainFixture(testApp);
    const { cursor } = await worker.sync();

    await migrateDatabase(testApp.database.url);

    expect((await worker.get('/sync', { since: cursor })).statusCode).toBe(200);
  });

  it("forbid a reference to another chain's row", async () => {
    const [chain, otherChain] = [
      await createChainFixture(testApp),
      await createChainFixture(testApp),
    ];

    await expect(chain.addCard({ sectionId: otherChain.section.id })).rejects.toMatchObject({
      cause: { constraint: 'cards_section_fkey' },
    });
  });
});

describe('runOnce', () => {
  it('applies one of several concurrent attempts, and gives all of them its summary', async () => {
    const { worker } = await createChainFixture(testApp);
    const operation = { user: worker.user, clientOpId: randomUUID(), kind: 'test' };
    let callCount = 0;
    const apply = async () => ({
      resultId: randomUUID(),
      summary: { callCount: (callCount += 1) },
    });

    const outcomes = await Promise.all([1, 2, 3].map(() => runOnce(testApp.db, operation, apply)));

    expect(outcomes.map(({ summary }) => summary?.callCount)).toEqual([1, 1, 1]);
  });

  it('refuses a clientOpId that identifies another kind of write', async () => {
    const { worker, createTerm } = await createChainFixture(testApp);
    const operation = {
      user: worker.user,
      clientOpId: (await createTerm()).clientOpId,
      kind: 'test',
    };

    await expect(
      runOnce(testApp.db, operation, async () => ({ resultId: randomUUID() })),
    ).rejects.toMatchObject({ code: 'id_in_use' });
  });
});

describe('when the database drops its connections', () => {
  it('a transaction in progress fails and releases its connection', async () => {
    const pool = testApp.db.$client;

    await expect(runTransaction(testApp.db, terminateConnections)).rejects.toThrow();

    expect(pool.totalCount).toBe(pool.idleCount);
  });

  it('/health answers 503 until the database is back', async () => {
    await allowConnections(false);
    await terminateConnections();
    const whileDown = await testApp.app.inject({ url: '/health' });
    await allowConnections(true);

    expect(getProblem(whileDown)).toEqual([503, 'service_unavailable']);
    expect((await testApp.app.inject({ url: '/health' })).statusCode).toBe(200);
  });
});

import { expect, it } from 'vitest';
import { buildApp } from '../../src/app';
import { createDatabase, runTransaction } from '../../src/db/database';
import { incrementVersion } from '../../src/services/versions';
import { createChainFixture, useTestApp, waitForBlockedQuery } from '../support';
import { connectHubClient } from '../support/hub-client';

const testApp = useTestApp();

async function startApp() {
  const app = await buildApp(testApp.dependencies);
  return { app, url: await app.listen({ host: '127.0.0.1', port: 0 }) };
}

it('finishes a request in progress, and then closes its keep-alive connection', async () => {
  const { app, url } = await startApp();
  const { storeId, worker, buildTermBody } = await createChainFixture(testApp);

  const [response, closing] = await runTransaction(testApp.db, async (tx) => {
    await incrementVersion(tx, { type: 'store', id: storeId });
    const pending = fetch(`${url}/terms`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${worker.getAccessToken()}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify(buildTermBody()),
    });
    await waitForBlockedQuery(testApp);
    return [pending, app.close()] as const;
  });

  await closing;
  expect((await response).status).toBe(201);
});

it('tells hub clients why it closes their sockets', async () => {
  const { app, url } = await startApp();
  const { worker, storeId } = await createChainFixture(testApp);
  const { closed } = await connectHubClient(url, worker.getAccessToken(), storeId);

  await app.close();

  expect((await closed)?.message).toContain('shutting down');
});

it('logs no error for an abandoned request that outlives the pool', async () => {
  const db = createDatabase(testApp.database.url);
  const app = await buildApp({ ...testApp.dependencies, db });
  const { worker } = await createChainFixture(testApp);
  const headers = { authorization: `Bearer ${worker.getAccessToken()}` };
  await app.ready();

  // An injected request has no connection, so `close` does not wait for it.
  const abandonedRequest = app.inject({ url: '/sync', headers }).then();
  await db.$client.end();
  await abandonedRequest;
  await app.close();

  expect(testApp.logLines.filter((line) => line.includes('Request failed'))).toEqual([]);
});

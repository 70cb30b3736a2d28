import { createMemoryServer } from '../../dev/memory-server';
import { createSignalRConnection } from '../../src/sync/network/signalr-connection';
import { startRealServer, type RealServer } from '../support/real-server';
import { defineAuthContract } from './auth-contract';
import { defineCatalogContract } from './catalog-contract';
import type { ContractServer } from './contract-fixture';
import { defineSyncContract } from './sync-contract';
import { defineTermContract } from './term-contract';

function defineContract(getServer: () => ContractServer): void {
  describe('sign-up and sign-in', () => defineAuthContract(getServer));
  describe('terms', () => defineTermContract(getServer));
  describe('cards, tags and media', () => defineCatalogContract(getServer));
  describe('sync and hub', () => defineSyncContract(getServer));
}

describe('the in-memory server', () => {
  const { fetch, createHubConnection } = createMemoryServer();

  defineContract(() => ({ serverUrl: 'http://server.test', fetch, createHubConnection }));
});

describe('the real server', () => {
  let server: RealServer;
  beforeAll(async () => {
    server = await startRealServer();
  });
  afterAll(() => server.stop());

  defineContract(() => ({
    serverUrl: server.url,
    fetch,
    createHubConnection: createSignalRConnection,
  }));
});

import { Pool } from 'pg';
import { startServerProcess, type ServerProcess } from '../support/server-process';
import { startDatabaseProxy, type DatabaseProxy } from './database-proxy';
import { createTemporaryDatabase } from './temporary-database';

/** Two production server processes, which reach one database through a proxy. */
export interface Deployment {
  servers: [ServerProcess, ServerProcess];
  proxy: DatabaseProxy;
  /** Bypasses the proxy. */
  pool: Pool;
  countRows(query: string, values?: unknown[]): Promise<number>;
  restartExitedServers(): Promise<void>;
  stop(): Promise<void>;
}

export async function startDeployment(): Promise<Deployment> {
  const database = await createTemporaryDatabase();
  const proxy = await startDatabaseProxy(database.url);
  const pool = new Pool({ connectionString: database.url, max: 2 });
  // A restart of PostgreSQL ends the idle connections, which the pool then replaces.
  pool.on('error', () => undefined);
  const startServer = () => startServerProcess(proxy.databaseUrl, fetch);
  const servers = await Promise.all([startServer(), startServer()]);

  return {
    servers,
    proxy,
    pool,
    countRows: async (query, values) => (await pool.query(query, values)).rows.length,
    async restartExitedServers() {
      for (const [index, server] of servers.entries()) {
        if (!server.isRunning()) servers[index] = await startServer();
      }
    },
    async stop() {
      await Promise.all(servers.map((server) => server.stop()));
      await Promise.all([proxy.stop(), pool.end()]);
      await database.drop();
    },
  };
}

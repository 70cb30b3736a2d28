import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

export interface DatabaseProxy {
  /** The address of the same database, through the proxy. */
  databaseUrl: string;
  /** Drops every connection and refuses new ones, as a PostgreSQL that has crashed does. */
  stop(): Promise<void>;
  /** Listens again on the same port. */
  start(): Promise<void>;
}

/** Starts a TCP proxy on a free loopback port. */
export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432), noDelay: true };
  const sockets = new Set<Socket>();

  function forward(source: Socket, destination: Socket): void {
    sockets.add(source);
    source.pipe(destination);
    source.on('error', () => destination.destroy());
    source.on('close', () => sockets.delete(source));
  }

  const listener = createServer({ noDelay: true }, (client) => {
    const upstream = connect(target);
    forward(client, upstream);
    forward(upstream, client);
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  const { port } = listener.address() as AddressInfo;
  url.host = `127.0.0.1:${port}`;

  return {
    databaseUrl: url.href,
    async stop() {
      listener.close();
      for (const socket of sockets) socket.destroy();
      await once(listener, 'close');
    },
    async start() {
      await once(listener.listen(port, '127.0.0.1'), 'listening');
    },
  };
}

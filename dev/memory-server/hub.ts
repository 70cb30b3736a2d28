import type { Unsubscribe } from '../../src/platform';
import type { HubConnection } from '../../src/sync/types';
import type { MemoryDatabase } from './database';

export interface MemoryHubConnection extends HubConnection {
  /** Closes the connection from the server's side. */
  drop(): void;
}

export function createMemoryHubConnection(
  database: MemoryDatabase,
  getAccessToken: () => Promise<string>,
): MemoryHubConnection {
  const listeners = new Map<string, () => void>();
  let accessToken = '';
  let leaveGroup: Unsubscribe | undefined;
  let isClosed = false;

  // A write may save several rows, so listeners run after the request handler has returned.
  function emitLater(name: string): void {
    void Promise.resolve().then(() => listeners.get(name)?.());
  }

  function close(): void {
    if (isClosed) return;
    isClosed = true;
    leaveGroup?.();
    emitLater('close');
  }

  return {
    on: (methodName, listener) => listeners.set(methodName, listener),
    onclose: (listener) => listeners.set('close', listener),
    async start() {
      accessToken = await getAccessToken();
      database.authenticate(accessToken);
    },
    async invoke(_methodName, groupName) {
      if (isClosed) throw new Error('The hub connection is closed.');
      const user = database.authenticate(accessToken);
      const store = database.requireStore(user, groupName.replace('store:', ''));
      leaveGroup = database.changes.subscribe((scope) => {
        if ('storeId' in scope && scope.storeId === store.id) emitLater('termChanged');
        if ('chainId' in scope && scope.chainId === store.chainId) emitLater('chainChanged');
      });
    },
    stop: async () => close(),
    drop: close,
  };
}

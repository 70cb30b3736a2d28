import { v4 as createUuid } from 'uuid';
import { createSystemClock } from '../api/clock';
import { createSignalRConnection } from '../sync/network/signalr-connection';
import type { AppClientDependencies, DeviceServices } from './types';

/** Completes `services` with the runtime's own `fetch`, clock, UUIDs and SignalR client. */
export function createClientDependencies(services: DeviceServices): AppClientDependencies {
  return {
    ...services,
    fetch: (url, init) => fetch(url, init),
    clock: createSystemClock(),
    createId: () => createUuid(),
    createHubConnection: createSignalRConnection,
  };
}

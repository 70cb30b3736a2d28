import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import { z } from 'zod';
import { decodeJson } from '../decode-json';
import { CHANGE_CHANNEL, type ChangeEvent } from '../services/versions';

export const LISTENER_APPLICATION_NAME = 'shelfround-listener';

const RECONNECT_DELAY_MS = 500;
const HEARTBEAT_INTERVAL_MS = 10_000;

const changeEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['chain', 'store']), id: z.guid(), version: z.int() }),
  z.object({ type: z.literal('revocation'), userId: z.guid() }),
]);

export interface ChangeListenerOptions {
  connection: pg.ClientConfig;
  logger: FastifyBaseLogger;
  onChange(event: ChangeEvent): void;
  /** Called when listening resumes after a period in which notifications were missed. */
  onGap(): void;
}

export interface ChangeListener {
  /** Resolves when the first connection attempt has succeeded or failed. */
  ready: Promise<void>;
  stop(): Promise<void>;
}

/** Rejects when `client` loses its connection or `stopSignal` aborts. */
async function monitorConnection(client: pg.Client, stopSignal: AbortSignal): Promise<never> {
  const connectionLoss = new AbortController();
  const abort = (reason: unknown): void => connectionLoss.abort(reason);
  client.on('error', abort);
  stopSignal.addEventListener('abort', abort, { signal: connectionLoss.signal });
  try {
    for (;;) {
      stopSignal.throwIfAborted();
      await sleep(HEARTBEAT_INTERVAL_MS, undefined, { signal: connectionLoss.signal });
      // A connection that only listens does not notice a peer that vanished silently.
      await client.query('select 1');
    }
  } finally {
    connectionLoss.abort();
  }
}

/** Receives the change notifications of all server processes, and reconnects until stopped. */
export function startChangeListener({
  connection,
  logger,
  onChange,
  onGap,
}: ChangeListenerOptions): ChangeListener {
  const stopController = new AbortController();
  const { signal } = stopController;
  let markReady = (): void => undefined;
  const ready = new Promise<void>((resolve) => (markReady = resolve));
  let isInterrupted = false;

  async function listenUntilDisconnected(): Promise<void> {
    const client = new pg.Client({
      ...connection,
      application_name: LISTENER_APPLICATION_NAME,
      query_timeout: HEARTBEAT_INTERVAL_MS,
    });
    // The pending query or `monitorConnection` reports the same error.
    client.on('error', () => undefined);
    client.on('notification', ({ payload = '' }) => {
      const event = changeEventSchema.safeParse(decodeJson(payload)).data;
      if (event) onChange(event);
    });
    try {
      await client.connect();
      await client.query(`listen ${CHANGE_CHANNEL}`);
      if (isInterrupted) onGap();
      isInterrupted = false;
      markReady();
      await monitorConnection(client, signal);
    } finally {
      await client.end();
    }
  }

  async function listenUntilStopped(): Promise<void> {
    while (!signal.aborted) {
      await listenUntilDisconnected().catch(async (err: unknown) => {
        markReady();
        if (signal.aborted) return;
        if (!isInterrupted) logger.warn({ err }, 'LISTEN connection lost; reconnecting');
        isInterrupted = true;
        await sleep(RECONNECT_DELAY_MS);
      });
    }
  }

  const listening = listenUntilStopped();
  return {
    ready,
    async stop() {
      stopController.abort();
      await listening;
    },
  };
}

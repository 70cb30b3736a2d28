import type { WebSocket } from '@fastify/websocket';
import type { FastifyRequest } from 'fastify';
import type { Clock } from '../clock';
import type { Authentication } from '../services/auth/authenticate';
import {
  clientMessageSchema,
  decodeFrame,
  encodeRecord,
  handshakeSchema,
  MessageType,
} from './protocol';

/** The client times out after 30 s without a message, and WebSocket pings do not count. */
const PING_INTERVAL_MS = 15_000;
const CLIENT_TIMEOUT_MS = 60_000;
const MAX_BUFFERED_BYTES = 256 * 1024;

/** Resolves to an error message for the client, or to undefined on success. */
export type InvocationHandler = (target: string, args: unknown[]) => Promise<string | undefined>;

/** The codes `WS_ERR_…` report a client's invalid frame, for which `ws` closes the socket itself. */
export function handleSocketError(
  err: NodeJS.ErrnoException,
  socket: WebSocket,
  request: FastifyRequest,
): void {
  if (err.code?.startsWith('WS_ERR_')) return request.log.info({ code: err.code }, 'Frame refused');
  request.log.error({ err }, 'Socket failed');
  socket.terminate();
}

/** Speaks the hub protocol on one authenticated socket. */
export class HubConnection {
  private hasReceivedFrame = false;
  private isHandshakeDone = false;
  private lastReceivedAt = performance.now();
  private lastSentAt = performance.now();

  constructor(
    private readonly socket: WebSocket,
    readonly authentication: Authentication,
    private readonly clock: Clock,
  ) {}

  /** Handles frames one at a time once `ready` has resolved. `invoke` must not reject. */
  receiveFrames(ready: Promise<void>, invoke: InvocationHandler): void {
    let previousFrame = ready;
    this.socket.on('message', (data: Buffer, isBinary) => {
      this.hasReceivedFrame = true;
      this.lastReceivedAt = performance.now();
      this.socket.pause();
      previousFrame = previousFrame
        .then(() => this.handleFrame(isBinary ? undefined : decodeFrame(data.toString()), invoke))
        .then(() => this.socket.resume());
    });
  }

  sendEvent(target: string, args: unknown[]): void {
    if (this.isHandshakeDone) this.send({ type: MessageType.invocation, target, arguments: args });
  }

  /** Closes the socket if its token has expired or its client is silent, and otherwise pings. */
  checkLiveness(): void {
    const now = performance.now();
    if (now - this.lastReceivedAt > CLIENT_TIMEOUT_MS) {
      this.socket.terminate();
    } else if (this.authentication.expiresAt <= this.clock()) {
      this.close('The access token has expired');
    } else if (this.isHandshakeDone && now - this.lastSentAt >= PING_INTERVAL_MS) {
      this.send({ type: MessageType.ping });
    }
  }

  /** The client may always reconnect, because a new connection is authenticated again. */
  close(error: string): void {
    if (this.isHandshakeDone) this.send({ type: MessageType.close, error, allowReconnect: true });
    // SignalR's client throws an uncaught error at a handshake response that precedes its request.
    else if (this.hasReceivedFrame) this.send({ error });
    this.socket.close();
  }

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  private send(message: object): void {
    if (!this.isOpen) return;
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) return this.socket.terminate();
    this.lastSentAt = performance.now();
    this.socket.send(encodeRecord(message));
  }

  private async handleFrame(
    records: unknown[] | undefined,
    invoke: InvocationHandler,
  ): Promise<void> {
    if (!records) return this.close('A frame must be text holding JSON records that end in 0x1E');
    for (const record of records) {
      if (!this.isOpen) return;
      if (this.isHandshakeDone) await this.handleMessage(record, invoke);
      else this.handleHandshake(record);
    }
  }

  private handleHandshake(record: unknown): void {
    if (!handshakeSchema.safeParse(record).success) {
      return this.close('The handshake must request the protocol json, version 1 or 2');
    }
    this.isHandshakeDone = true;
    this.send({});
  }

  private async handleMessage(record: unknown, invoke: InvocationHandler): Promise<void> {
    const message = clientMessageSchema.safeParse(record).data;
    if (!message) return this.close('A message must be an invocation, a ping or a close message');
    if (message.type === MessageType.close) return this.socket.close();
    if (message.type !== MessageType.invocation) return;

    const { invocationId } = message;
    const error = await invoke(message.target, message.arguments);
    if (invocationId !== undefined)
      this.send({ type: MessageType.completion, invocationId, error });
  }
}

import type { WebSocket } from '@fastify/websocket';
import type { FastifyBaseLogger } from 'fastify';
import { z } from 'zod';
import { ProblemError } from '../problem-error';
import type { User } from '../schemas/entities';
import { idSchema } from '../schemas/fields';
import { requireStore } from '../services/access';
import {
  findSessionUsers,
  requireSessionUser,
  type Authentication,
} from '../services/auth/authenticate';
import type { ServiceContext } from '../services/context';
import type { ChangeEvent } from '../services/versions';
import { startChangeListener, type ChangeListener } from './change-listener';
import { Groups } from './groups';
import { HubConnection } from './hub-connection';
import { StoreGroups } from './store-groups';

const LIVENESS_CHECK_INTERVAL_MS = 1000;
const VERSION_POLL_INTERVAL_MS = 2000;
const STORE_GROUP_PREFIX = 'store:';

const groupArgumentsSchema = z.tuple([
  z
    .string()
    .startsWith(STORE_GROUP_PREFIX)
    .transform((group) => group.slice(STORE_GROUP_PREFIX.length))
    .pipe(idSchema),
]);

function hasSameAccess(before: User, after: User | undefined): boolean {
  return before.role === after?.role && before.storeId === after.storeId;
}

/** Signals this process's sockets when a version counter changes in any process. */
export class Hub {
  private readonly connections = new Set<HubConnection>();
  private readonly chainGroups = new Groups<HubConnection>();
  private readonly userGroups = new Groups<HubConnection>();
  private readonly storeGroups: StoreGroups;
  private listener?: ChangeListener;
  private livenessTimer?: NodeJS.Timeout;
  private versionPollTimer?: NodeJS.Timeout;
  private isStopped = false;

  constructor(
    private readonly context: ServiceContext,
    private readonly logger: FastifyBaseLogger,
  ) {
    this.storeGroups = new StoreGroups(context.db);
  }

  accept(socket: WebSocket, authentication: Authentication): void {
    if (this.isStopped) return socket.terminate();

    const connection = new HubConnection(socket, authentication, this.context.clock);
    this.connections.add(connection);
    this.chainGroups.add(authentication.user.chainId, connection);
    this.userGroups.add(authentication.user.id, connection);
    socket.on('close', () => {
      this.connections.delete(connection);
      this.chainGroups.remove(authentication.user.chainId, connection);
      this.userGroups.remove(authentication.user.id, connection);
      this.storeGroups.leaveAll(connection);
    });

    this.listener ??= this.startListening();
    connection.receiveFrames(this.listener.ready, (target, args) =>
      this.invoke(connection, target, args),
    );
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    clearInterval(this.livenessTimer);
    clearTimeout(this.versionPollTimer);
    for (const connection of this.connections) connection.close('The server is shutting down');
    await this.listener?.stop();
  }

  private startListening(): ChangeListener {
    this.livenessTimer = setInterval(() => {
      for (const connection of this.connections) connection.checkLiveness();
    }, LIVENESS_CHECK_INTERVAL_MS);
    this.scheduleVersionPoll();

    return startChangeListener({
      connection: this.context.db.$client.options,
      logger: this.logger,
      onChange: (event) => this.signalChange(event),
      onGap: () => this.signalGap(),
    });
  }

  private scheduleVersionPoll(): void {
    if (this.isStopped) return;
    this.versionPollTimer = setTimeout(() => {
      this.storeGroups
        .signalMissedVersions()
        .catch((err: unknown) => this.logger.warn({ err }, 'Polling the store versions failed'))
        .finally(() => this.scheduleVersionPoll());
    }, VERSION_POLL_INTERVAL_MS);
  }

  private async invoke(
    connection: HubConnection,
    target: string,
    args: unknown[],
  ): Promise<string | undefined> {
    if (target !== 'JoinGroup' && target !== 'LeaveGroup') return 'not_found';
    const [storeId] = groupArgumentsSchema.safeParse(args).data ?? [];
    if (!storeId) return 'validation_failed';

    try {
      if (target === 'JoinGroup') await this.joinStore(connection, storeId);
      else this.storeGroups.leave(storeId, connection);
      return undefined;
    } catch (err) {
      if (err instanceof ProblemError) return err.code;
      if (!this.isStopped) this.logger.error({ err }, 'JoinGroup failed');
      return 'service_unavailable';
    }
  }

  private async joinStore(connection: HubConnection, storeId: string): Promise<void> {
    const { db } = this.context;
    const user = await requireSessionUser(db, connection.authentication.sessionId);
    await requireStore(db, user, storeId);
    await this.storeGroups.join(storeId, connection);
  }

  private signalChange(event: ChangeEvent): void {
    if (event.type === 'revocation') {
      void this.recheckAccess([...this.userGroups.getMembers(event.userId)]);
    } else if (event.type === 'chain') {
      this.signalChainChange([...this.chainGroups.getMembers(event.id)]);
    } else {
      this.storeGroups.signal(event.id, event.version);
    }
  }

  private signalChainChange(connections: HubConnection[]): void {
    for (const connection of connections) connection.sendEvent('chainChanged', []);
    void this.recheckAccess(connections);
  }

  private signalGap(): void {
    this.signalChainChange([...this.connections]);
    this.storeGroups.signalAll();
  }

  /** Closes the sockets whose session is revoked, or whose user is inactive or has been moved. */
  private async recheckAccess(connections: HubConnection[]): Promise<void> {
    if (connections.length === 0) return;
    try {
      const sessionIds = connections.map(({ authentication }) => authentication.sessionId);
      const usersBySessionId = await findSessionUsers(this.context.db, sessionIds);
      for (const connection of connections) {
        const { user, sessionId } = connection.authentication;
        if (!hasSameAccess(user, usersBySessionId.get(sessionId))) {
          connection.close("The user's access has changed");
        }
      }
    } catch (err) {
      this.logger.error({ err }, 'Rechecking the connected users failed');
      for (const connection of connections) connection.close('The database is unavailable');
    }
  }
}

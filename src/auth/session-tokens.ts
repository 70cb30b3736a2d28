import type { Clock } from '../api/clock';
import { ApiError, isRefusal, NetworkError } from '../api/errors';
import { getResponseData } from '../api/get-response-data';
import type { TokenSource } from '../api/transport';
import type { ApiClient, Session, User } from '../api/types';

/** Far below the token's lifetime, so that the result does not depend on the device's clock. */
const FRESH_TOKEN_AGE_MS = 60_000;

interface SessionTokensOptions {
  /** Without authorization. */
  publicApi: ApiClient;
  clock: Clock;
  session: Session;
  /** False for a session restored from the keychain. */
  isNew: boolean;
  saveSession(session: Session): Promise<void>;
  onExpired(): void;
}

/** Holds one session's tokens, and shares each refresh among all waiting requests. */
export class SessionTokens implements TokenSource {
  session: Session;
  private readonly options: SessionTokensOptions;
  private issueTime: number;
  private currentRefresh: Promise<string> | null = null;
  private isClosed = false;

  constructor(options: SessionTokensOptions) {
    this.options = options;
    this.session = options.session;
    this.issueTime = options.isNew ? options.clock.getTime() : -Infinity;
  }

  get accessToken(): string {
    return this.session.accessToken;
  }

  async getFreshAccessToken(): Promise<string> {
    const ageMs = Math.abs(this.options.clock.getTime() - this.issueTime);
    return ageMs < FRESH_TOKEN_AGE_MS
      ? this.accessToken
      : this.refreshAccessToken(this.accessToken);
  }

  async refreshAccessToken(rejectedToken: string): Promise<string> {
    if (this.isClosed) throw new ApiError(401, 'unauthorized');
    if (!this.currentRefresh && rejectedToken !== this.accessToken) return this.accessToken;
    this.currentRefresh ??= this.refreshSession().finally(() => {
      this.currentRefresh = null;
    });
    return this.currentRefresh;
  }

  /** The stored user decides which cache an offline start may show. */
  updateUser(user: User): void {
    if (JSON.stringify(user) !== JSON.stringify(this.session.user)) {
      void this.save({ ...this.session, user });
    }
  }

  /** Ends refreshing and saving, so that a late response cannot bring the session back. */
  close(): void {
    this.isClosed = true;
  }

  private async save(session: Session): Promise<void> {
    this.session = session;
    if (!this.isClosed) await this.options.saveSession(session);
  }

  private async refreshSession(): Promise<string> {
    const body = { refreshToken: this.session.refreshToken };
    try {
      const session = await getResponseData(this.options.publicApi.POST('/auth/refresh', { body }));
      if (typeof session?.refreshToken !== 'string') {
        throw new NetworkError('The refresh response has no "refreshToken".');
      }
      this.issueTime = this.options.clock.getTime();
      await this.save(session);
      return session.accessToken;
    } catch (error) {
      if (!isRefusal(error)) throw error;
      if (!this.isClosed) this.options.onExpired();
      // The waiting request itself was not refused, so its caller must see a 401.
      throw new ApiError(401, 'invalid_refresh_token');
    }
  }
}

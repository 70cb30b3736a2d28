import { createStore } from 'zustand/vanilla';
import { ApiError } from '../api/errors';
import { getResponseData } from '../api/get-response-data';
import { authorizeTransport, createApiClient, createTransport } from '../api/transport';
import type { Transport } from '../api/transport';
import type { Session } from '../api/types';
import { loadStoredState } from '../sync/load-stored-state';
import { createSerialRunner } from '../sync/serial-runner';
import { SessionSyncEngine } from '../sync/sync-engine';
import { SessionTokens } from './session-tokens';
import { createLoginStorage } from './stored-login';
import type { AppClient, AppClientDependencies, SessionState } from './types';

/** How long sign-out waits for the queue on a network that does not answer. */
export const SIGN_OUT_TIMEOUT_MS = 10_000;

interface ActiveSession {
  tokens: SessionTokens;
  transport: Transport;
  engine: SessionSyncEngine;
}

export function createAppClient(dependencies: AppClientDependencies): AppClient {
  const { serverUrl, fetch, clock, storage, keychain, crashReporter, createId } = dependencies;
  const state = createStore<SessionState>(() => ({ phase: 'starting' }));
  const { loadLogin, saveLogin } = createLoginStorage(keychain, crashReporter);
  const publicTransport = createTransport(fetch, clock);
  const publicApi = createApiClient(serverUrl, publicTransport);
  const api = createApiClient(serverUrl, async (url, request) =>
    requireSession().transport(url, request),
  );
  // Two sessions share the cache, so one must be closed before the next opens.
  const runSerially = createSerialRunner();
  let active: ActiveSession | null = null;

  function requireSession(): ActiveSession {
    if (!active) throw new ApiError(401, 'unauthorized');
    return active;
  }

  function showSignedOut(expiredEmail: string | null): void {
    const isSessionExpired = expiredEmail !== null;
    state.setState({ phase: 'signedOut', isSessionExpired, lastEmail: expiredEmail }, true);
  }

  async function closeSession(): Promise<void> {
    const closing = active;
    active = null;
    closing?.tokens.close();
    await closing?.engine.stop();
  }

  function endSession(tokens: SessionTokens, reason: 'expired' | 'signedOut'): Promise<void> {
    return runSerially(async () => {
      if (active?.tokens !== tokens) return;
      const expiredEmail = reason === 'expired' ? tokens.session.user.email : null;
      await closeSession();
      await saveLogin(expiredEmail === null ? null : { expiredEmail });
      showSignedOut(expiredEmail);
    });
  }

  async function openSession(session: Session, isNew: boolean): Promise<void> {
    const { user } = session;
    const tokens: SessionTokens = new SessionTokens({
      publicApi,
      clock,
      session,
      isNew,
      saveSession: (newSession) => saveLogin({ session: newSession }),
      onExpired: () => void endSession(tokens, 'expired'),
    });
    const transport = authorizeTransport(publicTransport, tokens);
    const engine = new SessionSyncEngine({
      ...dependencies,
      ...(await loadStoredState(storage, crashReporter, user)),
      user,
      transport,
      getAccessToken: () => tokens.getFreshAccessToken(),
      onUserChange: (newUser) => tokens.updateUser(newUser),
    });
    active = { tokens, transport, engine };
    await engine.start();
    state.setState({ phase: 'signedIn', engine }, true);
  }

  function beginSession(session: Session): Promise<void> {
    return runSerially(async () => {
      await closeSession();
      await saveLogin({ session });
      await openSession(session, true);
    });
  }

  async function restoreSession(): Promise<void> {
    if (active) return;
    const login = await loadLogin();
    if (!login || 'expiredEmail' in login) return showSignedOut(login?.expiredEmail ?? null);
    try {
      await openSession(login.session, false);
    } catch (error) {
      crashReporter.recordError(error);
      showSignedOut(login.session.user.email);
    }
  }

  async function logOut({ tokens }: ActiveSession): Promise<void> {
    await endSession(tokens, 'signedOut');
    // Signing out works offline. The refresh token then expires unused.
    const body = { refreshToken: tokens.session.refreshToken };
    publicApi.POST('/auth/logout', { body }).catch(() => undefined);
  }

  return {
    session: state,
    api,
    createId,
    start: () => runSerially(restoreSession),
    stop: () => runSerially(closeSession),

    async signIn(email, password) {
      const body = { email, password };
      await beginSession(await getResponseData(publicApi.POST('/auth/login', { body })));
    },

    async createChain(body, language) {
      const headers = { 'accept-language': language };
      await beginSession(await getResponseData(publicApi.POST('/chains', { body, headers })));
    },

    async changePassword(currentPassword, newPassword) {
      const body = { clientOpId: createId(), currentPassword, newPassword };
      await getResponseData(api.POST('/auth/password', { body }));
    },

    async signOut() {
      const session = requireSession();
      await new Promise<void>((resolve) => {
        const cancelTimer = clock.startTimer(resolve, SIGN_OUT_TIMEOUT_MS);
        void session.engine.sendQueue().then(cancelTimer).then(resolve);
      });
      const unsentOperations = session.engine.status.getState().queuedOperations;
      if (unsentOperations.length > 0) return { isSignedOut: false, unsentOperations };
      await logOut(session);
      return { isSignedOut: true };
    },

    async discardAndSignOut() {
      const session = requireSession();
      await session.engine.discardOperations();
      await logOut(session);
    },

    switchStore: async (storeId) => requireSession().engine.switchStore(storeId),

    getAccessToken: async () => requireSession().tokens.getFreshAccessToken(),

    getMediaUrl(photoUrl, size) {
      if (!photoUrl.startsWith('/')) return photoUrl;
      return `${serverUrl}${photoUrl}${size ? `?size=${size}` : ''}`;
    },
  };
}

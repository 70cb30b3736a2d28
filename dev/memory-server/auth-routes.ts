import { v4 as createUuid } from 'uuid';
import type { Session, User } from '../../src/api/types';
import type { ChainSignUp } from '../../src/auth/types';
import { ProblemError, requireFound, type MemoryDatabase } from './database';
import type { RouteRequest, Routes } from './route-types';
import { createSeeder } from './seeder';

type RefreshRequest = RouteRequest<{ refreshToken: string }>;

function createSession(database: MemoryDatabase, user: User): Session {
  const session = { accessToken: createUuid(), refreshToken: createUuid(), user };
  database.userIdsByAccessToken.set(session.accessToken, user.id);
  database.userIdsByRefreshToken.set(session.refreshToken, user.id);
  return session;
}

function signUp({ database, input }: RouteRequest<ChainSignUp>): Session {
  const { clientOpId, chainName, storeName, timezone, displayName, email, password } = input;
  const account = database.findAccountByEmail(email);
  if (account) {
    const isRepeat =
      account.password === password && database.findResultId(account.user, clientOpId);
    if (!isRepeat) throw new ProblemError(409, 'email_in_use');
    return createSession(database, account.user);
  }

  const { chain } = createSeeder(database).seedChain({ chainName, storeName, timezone });
  const owner = database.saveAccount(
    {
      id: createUuid(),
      chainId: chain.id,
      storeId: null,
      role: 'admin',
      displayName,
      email: email.trim().toLowerCase(),
      active: true,
    },
    password,
  );
  database.writeOnce(owner, clientOpId, () => owner);
  return createSession(database, owner);
}

function logIn({ database, input }: RouteRequest<{ email: string; password: string }>): Session {
  const account = database.findAccountByEmail(input.email);
  if (!account?.user.active || account.password !== input.password) {
    throw new ProblemError(401, 'invalid_credentials');
  }
  return createSession(database, account.user);
}

/** Unlike on the real server, the old refresh token stays valid until logout. */
function refreshSession({ database, input }: RefreshRequest): Session {
  const userId = database.userIdsByRefreshToken.get(input.refreshToken);
  const user = database.accounts.get(userId ?? '')?.user;
  if (!user?.active) throw new ProblemError(401, 'invalid_refresh_token');
  return createSession(database, user);
}

function logOut({ database, input }: RefreshRequest): void {
  database.userIdsByRefreshToken.delete(input.refreshToken);
}

function changePassword({
  database,
  input,
  getUser,
}: RouteRequest<{ currentPassword: string; newPassword: string }>): void {
  const { user, password } = requireFound(database.accounts.get(getUser().id));
  if (password !== input.currentPassword) throw new ProblemError(403, 'wrong_current_password');
  database.saveAccount(user, input.newPassword);
}

export const AUTH_ROUTES: Routes = {
  'POST /chains': signUp,
  'POST /auth/login': logIn,
  'POST /auth/refresh': refreshSession,
  'POST /auth/logout': logOut,
  'POST /auth/password': changePassword,
};

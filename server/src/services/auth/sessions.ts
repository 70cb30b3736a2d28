import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { and, eq, gt, lt, lte, ne, type SQL } from 'drizzle-orm';
import { MS_PER_DAY } from '../../clock';
import type { Queryable } from '../../db/database';
import { sessions, users } from '../../db/schema';
import { ProblemError } from '../../problem-error';
import type { Session, User } from '../../schemas/entities';
import type { AuthContext } from '../context';
import { notifyChange } from '../versions';
import { userColumns } from './authenticate';
import type { RefreshClaims } from './tokens';

export const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;
/** Counted from the last refresh. */
export const SESSION_LIFETIME_MS = 90 * MS_PER_DAY;

function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}

function getSessionExpiry(now: Date): Date {
  return new Date(now.getTime() + SESSION_LIFETIME_MS);
}

function issueTokens(
  { clock, tokens }: AuthContext,
  user: User,
  sessionId: string,
  refreshClaims: RefreshClaims,
): Session {
  const exp = Math.floor((clock().getTime() + ACCESS_TOKEN_LIFETIME_MS) / 1000);
  return {
    accessToken: tokens.access.sign({ sub: user.id, sid: sessionId, exp }),
    refreshToken: tokens.refresh.sign(refreshClaims),
    user,
  };
}

export async function createSession(context: AuthContext, user: User): Promise<Session> {
  const { db, clock } = context;
  const id = randomUUID();
  const secret = randomBytes(32).toString('base64url');
  await db
    .delete(sessions)
    .where(and(eq(sessions.userId, user.id), lt(sessions.expiresAt, clock())));
  await db.insert(sessions).values({
    id,
    chainId: user.chainId,
    userId: user.id,
    secretHash: hashSecret(secret),
    generation: 0,
    expiresAt: getSessionExpiry(clock()),
  });
  return issueTokens(context, user, id, { secret, generation: 0 });
}

/**
 * Exchanges a refresh token for the next generation. A token stays valid until its successor is
 * used, so a lost response can be repeated. A generation ahead of the stored one is valid too: it
 * is signed, and occurs after the database is restored from a backup.
 */
export async function refreshSession(context: AuthContext, refreshToken: string): Promise<Session> {
  const { db, clock, tokens } = context;
  const claims = tokens.refresh.verify(refreshToken);
  if (!claims) throw new ProblemError('invalid_refresh_token', 'refreshToken is not valid');

  const generation = claims.generation + 1;
  const [session] = await db
    .update(sessions)
    .set({ generation, expiresAt: getSessionExpiry(clock()) })
    .from(users)
    .where(
      and(
        eq(sessions.secretHash, hashSecret(claims.secret)),
        lte(sessions.generation, generation),
        gt(sessions.expiresAt, clock()),
        eq(users.id, sessions.userId),
        eq(users.active, true),
      ),
    )
    .returning({ id: sessions.id, user: userColumns });
  if (!session) {
    throw new ProblemError('invalid_refresh_token', 'refreshToken is expired, revoked or replaced');
  }
  return issueTokens(context, session.user, session.id, { secret: claims.secret, generation });
}

async function deleteSessions(db: Queryable, condition: SQL | undefined): Promise<void> {
  const [session] = await db
    .delete(sessions)
    .where(condition)
    .returning({ userId: sessions.userId });
  if (session) await notifyChange(db, { type: 'revocation', userId: session.userId });
}

/** Does nothing for an unknown token, so that signing out can be repeated. */
export async function endSession({ db, tokens }: AuthContext, refreshToken: string): Promise<void> {
  const claims = tokens.refresh.verify(refreshToken);
  if (claims) await deleteSessions(db, eq(sessions.secretHash, hashSecret(claims.secret)));
}

/** Revokes the user's tokens and closes their sockets, except in the session `keptSessionId`. */
export async function revokeSessions(
  db: Queryable,
  userId: string,
  keptSessionId?: string,
): Promise<void> {
  const isOtherSession = keptSessionId ? ne(sessions.id, keptSessionId) : undefined;
  await deleteSessions(db, and(eq(sessions.userId, userId), isOtherSession));
}

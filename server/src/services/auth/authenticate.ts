import { and, eq, sql } from 'drizzle-orm';
import { defineBatchedQuery } from '../../db/batched-query';
import { definePreparedQuery, type Queryable } from '../../db/database';
import { sessions, users } from '../../db/schema';
import { ProblemError } from '../../problem-error';
import type { User } from '../../schemas/entities';
import type { AuthContext } from '../context';

export interface Authentication {
  user: User;
  sessionId: string;
  expiresAt: Date;
}

/** Selects a `User`, without the password hash. */
export const userColumns = {
  id: users.id,
  chainId: users.chainId,
  storeId: users.storeId,
  role: users.role,
  displayName: users.displayName,
  email: users.email,
  active: users.active,
};

// The subquery hides the length of the array, so that PostgreSQL reuses one plan.
const getSessionUsersQuery = definePreparedQuery((db) =>
  db
    .select({ sessionId: sessions.id, user: userColumns })
    .from(sessions)
    .innerJoin(users, and(eq(users.id, sessions.userId), eq(users.active, true)))
    .where(
      sql`${sessions.id} = any(array(select unnest(${sql.placeholder('sessionIds')}::uuid[])))`,
    )
    .prepare('select_session_users'),
);

/** Returns the users by session id, without revoked sessions and deactivated users. */
export async function findSessionUsers(
  db: Queryable,
  sessionIds: string[],
): Promise<Map<string, User>> {
  const rows = await getSessionUsersQuery(db).execute({ sessionIds });
  return new Map(rows.map(({ sessionId, user }) => [sessionId, user]));
}

const findSessionUsersBatched = defineBatchedQuery(findSessionUsers);

function selectSessionUser(usersBySessionId: Map<string, User>, sessionId: string): User {
  const user = usersBySessionId.get(sessionId);
  if (!user) throw new ProblemError('unauthorized', 'The session is revoked or its user inactive');
  return user;
}

export async function requireSessionUser(db: Queryable, sessionId: string): Promise<User> {
  return selectSessionUser(await findSessionUsers(db, [sessionId]), sessionId);
}

/** The token only identifies the session. The user, role and store come from the database. */
export async function authenticate(
  { db, clock, tokens }: AuthContext,
  accessToken: string | undefined,
): Promise<Authentication> {
  const claims = accessToken ? tokens.access.verify(accessToken) : undefined;
  if (!claims) throw new ProblemError('unauthorized', 'The access token is missing or not valid');

  const expiresAt = new Date(claims.exp * 1000);
  if (expiresAt <= clock()) throw new ProblemError('unauthorized', 'The access token has expired');
  const user = selectSessionUser(await findSessionUsersBatched(db, claims.sid), claims.sid);
  return { user, sessionId: claims.sid, expiresAt };
}

import { and, eq, gte, sql } from 'drizzle-orm';
import { defineBatchedQuery } from '../../db/batched-query';
import { definePreparedQuery, type Queryable } from '../../db/database';
import { users } from '../../db/schema';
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
const getUsersQuery = definePreparedQuery((db) =>
  db
    .select(userColumns)
    .from(users)
    .where(sql`${users.id} = any(array(select unnest(${sql.placeholder('userIds')}::uuid[])))`)
    .prepare('select_users'),
);

export function listUsersById(db: Queryable, userIds: string[]): Promise<User[]> {
  return getUsersQuery(db).execute({ userIds });
}

const listUsersBatched = defineBatchedQuery(listUsersById);

function selectActiveUser(candidates: User[], userId: string): User {
  const user = candidates.find(({ id }) => id === userId);
  if (!user?.active) throw new ProblemError('unauthorized', `User ${userId} is not active`);
  return user;
}

export async function requireActiveUser(db: Queryable, userId: string): Promise<User> {
  return selectActiveUser(await listUsersById(db, [userId]), userId);
}

/** The token only identifies the user. Role, store and `active` come from the database. */
export async function authenticate(
  { db, clock, tokens }: AuthContext,
  accessToken: string | undefined,
): Promise<Authentication> {
  const claims = accessToken ? tokens.access.verify(accessToken) : undefined;
  if (!claims) throw new ProblemError('unauthorized', 'The access token is missing or not valid');

  const expiresAt = new Date(claims.exp * 1000);
  if (expiresAt <= clock()) throw new ProblemError('unauthorized', 'The access token has expired');
  const user = selectActiveUser(await listUsersBatched(db, claims.sub), claims.sub);
  return { user, sessionId: claims.sid, expiresAt };
}

/** Returns the users that the chain's write `version`, or a later one, has changed. */
export function listUsersChangedSince(
  db: Queryable,
  chainId: string,
  version: number,
): Promise<User[]> {
  return db
    .select(userColumns)
    .from(users)
    .where(and(eq(users.chainId, chainId), gte(users.version, version)));
}

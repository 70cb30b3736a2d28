import { and, eq, gte, sql } from 'drizzle-orm';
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

const getUserQuery = definePreparedQuery((db) =>
  db
    .select(userColumns)
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('select_user'),
);

export async function requireActiveUser(db: Queryable, userId: string): Promise<User> {
  const [user] = await getUserQuery(db).execute({ userId });
  if (!user?.active) throw new ProblemError('unauthorized', `User ${userId} is not active`);
  return user;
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
  return { user: await requireActiveUser(db, claims.sub), sessionId: claims.sid, expiresAt };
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

export function listUsersById(db: Queryable, userIds: string[]): Promise<User[]> {
  return db
    .select(userColumns)
    .from(users)
    .where(sql`${users.id} = any(${sql.param(userIds)})`);
}

import { randomUUID } from 'node:crypto';
import { runTransaction } from '../../db/database';
import { getViolatedUniqueKey } from '../../db/errors';
import { chains, operations, sections, stores, users } from '../../db/schema';
import type { Language } from '../../language';
import type { Session, User } from '../../schemas/entities';
import { findActiveUserByEmail, logIn } from '../auth/login';
import { hashPassword } from '../auth/passwords';
import { createSession } from '../auth/sessions';
import type { AuthContext, ServiceContext } from '../context';
import { findOperationResult } from '../operations';
import { createVersionCounter, incrementVersion } from '../versions';
import { buildStarterSections } from './starter-sections';

const OPERATION_KIND = 'chain';

export interface NewChain {
  clientOpId: string;
  chainName: string;
  storeName: string;
  timezone: string;
  displayName: string;
  email: string;
  password: string;
  /** The language of the starter sections' names. */
  language: Language;
}

export interface CreatedChain {
  chainId: string;
  storeId: string;
  owner: User;
}

/** Creates a chain with its first store, its owner and the starter sections. */
export async function createChain(
  { db, clock }: ServiceContext,
  input: NewChain,
): Promise<CreatedChain> {
  const { clientOpId, displayName, email, timezone } = input;
  const chainId = randomUUID();
  const storeId = randomUUID();
  const owner: User = {
    id: randomUUID(),
    chainId,
    storeId: null,
    role: 'admin',
    displayName,
    email,
    active: true,
  };
  const passwordHash = await hashPassword(input.password);
  const createdAt = clock();

  await runTransaction(db, async (tx) => {
    await tx.insert(chains).values({ id: chainId, name: input.chainName, createdAt, version: 0 });
    await createVersionCounter(tx, { scopeId: chainId, chainId });
    await createVersionCounter(tx, { scopeId: storeId, chainId });
    const version = await incrementVersion(tx, { type: 'chain', id: chainId });

    await tx.insert(users).values({ ...owner, passwordHash, createdAt, version });
    await tx
      .insert(stores)
      .values({ id: storeId, chainId, name: input.storeName, timezone, createdAt, version });
    await tx.insert(sections).values(buildStarterSections(chainId, input.language, version));
    await tx
      .insert(operations)
      .values({ userId: owner.id, chainId, clientOpId, kind: OPERATION_KIND, resultId: chainId });
  });
  return { chainId, storeId, owner };
}

async function isRepeatedSignUp({ db }: ServiceContext, input: NewChain): Promise<boolean> {
  const user = await findActiveUserByEmail(db, input.email);
  if (!user) return false;
  const operation = { user, clientOpId: input.clientOpId, kind: OPERATION_KIND };
  return (await findOperationResult(db, operation)) !== undefined;
}

/** A repeated sign-up is a login: it checks the password and issues new tokens. */
export async function signUp(
  context: AuthContext,
  input: NewChain & { address: string },
): Promise<Session> {
  try {
    const { owner } = await createChain(context, input);
    return await createSession(context, owner);
  } catch (error) {
    const isEmailInUse = getViolatedUniqueKey(error) === 'users_email_key';
    if (isEmailInUse && (await isRepeatedSignUp(context, input))) return logIn(context, input);
    throw error;
  }
}

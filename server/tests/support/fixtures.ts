import { randomUUID } from 'node:crypto';
import { getBarcodeKey, type Role } from '@shelfround/domain';
import { eq } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { runTransaction } from '../../src/db/database';
import {
  cards,
  sections,
  sessions,
  stores,
  tags,
  users,
  type CardRow,
  type SectionRow,
  type StoreRow,
  type TagRow,
} from '../../src/db/schema';
import type { Term, User } from '../../src/schemas/entities';
import { hashPassword } from '../../src/services/auth/passwords';
import { createChain } from '../../src/services/chains/create-chain';
import { toUser } from '../../src/services/entities';
import {
  createVersionCounter,
  writeVersioned,
  type VersionScope,
} from '../../src/services/versions';
import { createApiClient, getSuccessBody, type ApiClient } from './api-client';
import type { TestApp } from './test-app';

export const TEST_PASSWORD = 'correct horse battery';

const passwordHash = await hashPassword(TEST_PASSWORD);

type Fields = Record<string, unknown>;

/** A client whose access token is always current, however far the test moves the clock. */
export interface TestUser extends ApiClient {
  user: User;
  getAccessToken(): string;
}

export interface ChainFixture {
  chainId: string;
  storeId: string;
  /** The section "Dairy", which holds `card`. */
  section: SectionRow;
  card: CardRow;
  admin: TestUser;
  manager: TestUser;
  worker: TestUser;
  addStore(values?: Partial<StoreRow>): Promise<StoreRow>;
  addUser(role: Role, storeId?: string): Promise<TestUser>;
  addSection(values?: Partial<SectionRow>): Promise<SectionRow>;
  addCard(values?: Partial<CardRow>): Promise<CardRow>;
  addTag(values?: Partial<TagRow>): Promise<TagRow>;
  /** Returns a valid `POST /terms` body: 5 pieces of `card`, expiring on 2027-03-01. */
  buildTermBody(fields?: Fields): Fields & { id: string; clientOpId: string };
  createTerm(fields?: Fields, client?: ApiClient): Promise<Term>;
}

async function createTestUser({ app, db, dependencies }: TestApp, user: User): Promise<TestUser> {
  const sid = randomUUID();
  await db.insert(sessions).values({
    id: sid,
    chainId: user.chainId,
    userId: user.id,
    secretHash: randomUUID(),
    generation: 0,
    expiresAt: new Date('2100-01-01'),
  });

  function getAccessToken(): string {
    const exp = Math.floor(dependencies.clock().getTime() / 1000) + 15 * 60;
    return dependencies.tokens.access.sign({ sub: user.id, sid, exp });
  }
  return { ...createApiClient(app, getAccessToken), user, getAccessToken };
}

/** Inserts a row as a write would, with the next version of `scope`, but past any plan limit. */
export async function insertVersioned<Table extends PgTable>(
  { db }: TestApp,
  scope: VersionScope,
  table: Table,
  values: Fields,
): Promise<Table['$inferSelect']> {
  const [row] = await runTransaction(db, (tx) =>
    writeVersioned(tx, scope, (version) =>
      tx
        .insert(table)
        .values({ id: randomUUID(), ...values, version })
        .returning(),
    ),
  );
  return row;
}

/** Creates a chain on the free plan, in UTC, with one store, one user per role and one card. */
export async function createChainFixture(testApp: TestApp): Promise<ChainFixture> {
  const { db, dependencies } = testApp;
  const { chainId, storeId, owner } = await createChain(dependencies, {
    clientOpId: randomUUID(),
    chainName: 'North Mart',
    storeName: 'Store 1',
    timezone: 'UTC',
    displayName: 'Owner',
    email: `${randomUUID()}@example.com`,
    password: TEST_PASSWORD,
    language: 'en',
  });
  const insertChainRow = <Table extends PgTable>(table: Table, values: Fields) =>
    insertVersioned(testApp, { type: 'chain', id: chainId }, table, { chainId, ...values });

  const [section] = await db
    .select()
    .from(sections)
    .where(eq(sections.chainId, chainId))
    .orderBy(sections.sortOrder);

  const addUser: ChainFixture['addUser'] = async (role, userStoreId = storeId) => {
    const row = await insertChainRow(users, {
      role,
      storeId: role === 'admin' ? null : userStoreId,
      displayName: `Test ${role}`,
      email: `${randomUUID()}@example.com`,
      passwordHash,
    });
    return createTestUser(testApp, toUser(row));
  };
  const addCard: ChainFixture['addCard'] = (values = {}) =>
    insertChainRow(cards, {
      title: 'Whole milk',
      sectionId: section.id,
      createdBy: owner.id,
      barcodeKey: values.barcode ? getBarcodeKey(values.barcode) : null,
      ...values,
    });

  const fixture: ChainFixture = {
    chainId,
    storeId,
    section,
    addUser,
    addCard,
    card: await addCard(),
    admin: await createTestUser(testApp, owner),
    manager: await addUser('manager'),
    worker: await addUser('worker'),
    async addStore(values) {
      const store = await insertChainRow(stores, {
        name: 'Store 2',
        timezone: 'UTC',
        createdAt: dependencies.clock(),
        ...values,
      });
      await runTransaction(db, (tx) => createVersionCounter(tx, { scopeId: store.id, chainId }));
      return store;
    },
    addSection: (values) =>
      insertChainRow(sections, { name: randomUUID(), sortOrder: 100, ...values }),
    addTag: (values = {}) =>
      insertVersioned(testApp, { type: 'store', id: values.storeId ?? storeId }, tags, {
        chainId,
        storeId,
        name: randomUUID().slice(0, 8),
        color: 'green',
        ...values,
      }),
    buildTermBody: (fields) => ({
      clientOpId: randomUUID(),
      id: randomUUID(),
      storeId,
      itemId: fixture.card.id,
      expiryDate: '2027-03-01',
      quantity: 5,
      tagIds: [],
      ...fields,
    }),
    createTerm: async (fields, client = fixture.worker) =>
      getSuccessBody(await client.post('/terms', fixture.buildTermBody(fields))),
  };
  return fixture;
}

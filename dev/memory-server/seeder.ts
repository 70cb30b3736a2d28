import { getBarcodeKey, isOpenStatus } from '@shelfround/domain';
import { v4 as createUuid } from 'uuid';
import type { Card, Chain, Section, Store, Tag, Term, User } from '../../src/api/types';
import type { LookupProduct, MemoryDatabase } from './database';

export const SEEDED_PASSWORD = 'correct horse battery';

export interface ChainOptions {
  chainName?: string;
  storeName?: string;
  timezone?: string;
}

export interface SeededChain {
  chain: Chain;
  store: Store;
  sections: Record<'dairy' | 'bakery' | 'other' | 'discount', Section>;
}

/**
 * Writes rows directly and signals the connected phones. A row belongs to the first chain and store
 * unless its fields say otherwise. Passing an existing `id` updates that row.
 */
export interface Seeder {
  /** Creates a chain without users. The default time zone is UTC. */
  seedChain(options?: ChainOptions): SeededChain;
  updateChain(fields: Partial<Chain>): Chain;
  seedStore(fields?: Partial<Store>): Store;
  /** A worker by default. The password is `SEEDED_PASSWORD`. */
  seedUser(fields?: Partial<User>): User;
  seedSection(fields?: Partial<Section>): Section;
  seedCard(fields?: Partial<Card>): Card;
  seedTag(fields?: Partial<Tag>): Tag;
  seedTerm(fields: Pick<Term, 'itemId' | 'expiryDate'> & Partial<Term>): Term;
  /** Makes `GET /lookup/:barcode` find the product. */
  seedProduct(
    barcode: string,
    product: Pick<LookupProduct, 'title'> & Partial<LookupProduct>,
  ): void;
}

function getFirstId(table: ReadonlyMap<string, unknown>): string {
  const [id] = table.keys();
  if (id === undefined) throw new Error('Call seedChain and seedUser before seeding other rows.');
  return id;
}

export function createSeeder(database: MemoryDatabase): Seeder {
  const getChainId = () => getFirstId(database.chains);
  const getStoreId = () => getFirstId(database.stores);
  const getInstant = () => database.getNow().toISOString();

  function seedRow<Row extends Chain | Store | Section | Card | Tag | Term>(
    table: Map<string, Row>,
    defaults: Omit<Row, 'id' | 'version'>,
    fields: Partial<Row> = {},
  ): Row {
    const id = fields.id ?? createUuid();
    return database.saveRow(table, { ...defaults, ...table.get(id), ...fields, id } as Row);
  }

  const seeder: Seeder = {
    seedChain({ chainName = 'North Mart', storeName = 'Store 1', timezone = 'UTC' } = {}) {
      const chain = seedRow(database.chains, {
        name: chainName,
        plan: 'free',
        subscriptionStatus: 'none',
        createdAt: getInstant(),
      });
      const chainId = chain.id;
      const store = seeder.seedStore({ chainId, name: storeName, timezone });
      const sections = {
        dairy: seeder.seedSection({ chainId, name: 'Dairy' }),
        bakery: seeder.seedSection({ chainId, name: 'Bakery' }),
        other: seeder.seedSection({ chainId, name: 'Other', isFallback: true }),
        discount: seeder.seedSection({ chainId, name: 'Discount', isSystem: true }),
      };
      return { chain, store, sections };
    },

    updateChain(fields) {
      const chain = database.chains.get(fields.id ?? getChainId()) as Chain;
      return database.saveRow(database.chains, { ...chain, ...fields });
    },

    seedStore(fields) {
      const name = `Store ${database.stores.size + 1}`;
      const defaults = { chainId: getChainId(), name, removalLeadDays: 0, timezone: 'UTC' };
      return seedRow(database.stores, defaults, fields);
    },

    seedUser({ id = createUuid(), ...fields } = {}) {
      const name = `${fields.role ?? 'worker'}${database.accounts.size + 1}`;
      const user: User = {
        id,
        chainId: getChainId(),
        storeId: getStoreId(),
        role: 'worker',
        displayName: name,
        email: `${name}@example.com`,
        active: true,
        ...database.accounts.get(id)?.user,
        ...fields,
      };
      const storeId = user.role === 'admin' ? null : (user.storeId ?? getStoreId());
      return database.saveAccount({ ...user, storeId }, SEEDED_PASSWORD);
    },

    seedSection(fields) {
      const sortOrder = database.sections.size;
      const defaults = { chainId: getChainId(), name: `Section ${sortOrder}`, sortOrder };
      const rule = { discountDays: 0, discountPercent: 0, isSystem: false, isFallback: false };
      return seedRow(database.sections, { ...defaults, ...rule }, fields);
    },

    seedCard(fields) {
      const defaults = {
        chainId: getChainId(),
        barcode: null,
        plu: null,
        title: `Item ${database.cards.size + 1}`,
        sectionId: getFirstId(database.sections),
        photoUrl: null,
        shelfLife: null,
        variableMeasurePrefix: null,
        createdBy: getFirstId(database.accounts),
        updatedAt: getInstant(),
      };
      return seedRow(database.cards, defaults, fields);
    },

    seedTag(fields) {
      const name = `Tag ${database.tags.size + 1}`;
      return seedRow(database.tags, { storeId: getStoreId(), name, color: 'green' }, fields);
    },

    seedTerm({ itemId, expiryDate, status = 'active', ...fields }) {
      const userId = getFirstId(database.accounts);
      const defaults = {
        storeId: getStoreId(),
        itemId,
        expiryDate,
        quantity: 1,
        status,
        tagIds: [],
        clientOpId: createUuid(),
        createdBy: userId,
        createdAt: getInstant(),
        closedBy: isOpenStatus(status) ? null : userId,
        closedAt: isOpenStatus(status) ? null : getInstant(),
        discountAppliedAt: null,
        discountPercent: null,
      };
      const { closedBy, closedAt } = defaults;
      const changes = { itemId, expiryDate, status, closedBy, closedAt, ...fields };
      return seedRow(database.terms, defaults, changes);
    },

    seedProduct(barcode, product) {
      database.products.set(getBarcodeKey(barcode), { plu: null, photoUrl: null, ...product });
    },
  };
  return seeder;
}

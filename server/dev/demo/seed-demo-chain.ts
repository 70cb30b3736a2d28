import { randomUUID } from 'node:crypto';
import { getStoreToday, type TagColor } from '@shelfround/domain';
import { eq } from 'drizzle-orm';
import { runTransaction, type Transaction } from '../../src/db/database';
import {
  actionLogs,
  cards,
  chains,
  media,
  sections,
  stores,
  tags,
  terms,
  users,
  versionCounters,
  type StoreRow,
} from '../../src/db/schema';
import { hashPassword } from '../../src/services/auth/passwords';
import type { ServiceContext } from '../../src/services/context';
import { getPhotoUrl } from '../../src/services/media/photos';
import {
  DEMO_CHAIN_NAME,
  DEMO_LOGINS,
  DEMO_PASSWORD,
  DEMO_STORE_NAMES,
  DEMO_TIMEZONE,
  type DemoLogin,
} from '../demo-logins';
import { FAKE_PRODUCTS } from '../fake-product-lookup';
import { buildDemoCatalog, type DemoCard } from './demo-cards';
import { buildDemoTerm } from './demo-terms';
import { drawPhoto, type PackageColor } from './draw-photo';
import { insertRows } from './insert-rows';
import type { PackageShape } from './package-shapes';
import { createRandom } from './random';
import { HARBOUR_ROUND, MARKET_ROUND, planActiveTerms, planClosedTerms } from './term-plans';

const STAMP = { chainId: '00000000-0000-4000-8000-000000000001', version: 1 };
const HISTORY_MS = 120 * 86_400_000;

const DEMO_STORES = [
  { key: 'harbour', round: HARBOUR_ROUND, dailyTermCount: 8 },
  { key: 'market', round: MARKET_ROUND, dailyTermCount: 4 },
] as const;

const DEMO_TAGS: { name: string; color: TagColor }[] = [
  { name: 'Promo', color: 'amber' },
  { name: 'Shelf B', color: 'blue' },
  { name: 'Back room', color: 'gray' },
  { name: 'End cap', color: 'purple' },
  { name: 'Local', color: 'green' },
];

interface SeedContext {
  tx: Transaction;
  now: Date;
  passwordHash: string;
}

async function insertUser(
  { tx, passwordHash }: SeedContext,
  { email, displayName, role }: DemoLogin,
  storeId: string | null,
): Promise<string> {
  const id = randomUUID();
  await tx.insert(users).values({ ...STAMP, id, email, displayName, role, storeId, passwordHash });
  return id;
}

/** Items that look alike share a photo. Returns each item's `photoUrl`. */
async function insertPhotos(tx: Transaction, demoCards: DemoCard[]): Promise<(string | null)[]> {
  const photos = new Map<string, { mediaId: string; photo: [PackageShape, PackageColor] }>();
  const photoUrls = demoCards.map(({ photo }) => {
    if (!photo) return null;
    const entry = photos.get(photo.join()) ?? { mediaId: randomUUID(), photo };
    photos.set(photo.join(), entry);
    return getPhotoUrl(entry.mediaId);
  });
  const rows = await Promise.all(
    [...photos.values(), ...FAKE_PRODUCTS].map(async ({ mediaId, photo }) => {
      const image = await drawPhoto(...photo);
      return { id: mediaId, chainId: STAMP.chainId, image, thumbnail: image };
    }),
  );
  await tx.insert(media).values(rows);
  return photoUrls;
}

async function insertStore(
  context: SeedContext,
  storeIndex: number,
  { key, round, dailyTermCount }: (typeof DEMO_STORES)[number],
  demoCards: DemoCard[],
): Promise<void> {
  const { tx, now } = context;
  const store: StoreRow = {
    ...STAMP,
    id: randomUUID(),
    name: DEMO_STORE_NAMES[key],
    timezone: DEMO_TIMEZONE,
    removalLeadDays: 0,
    lastRecomputedDate: getStoreToday(now, DEMO_TIMEZONE),
    createdAt: new Date(now.getTime() - HISTORY_MS + storeIndex),
  };
  await tx.insert(stores).values(store);
  await tx.insert(versionCounters).values({ ...STAMP, scopeId: store.id });
  const tagRows = DEMO_TAGS.map((tag) => ({
    ...STAMP,
    ...tag,
    id: randomUUID(),
    storeId: store.id,
  }));
  await tx.insert(tags).values(tagRows);

  const userIds: string[] = [];
  for (const login of Object.values(DEMO_LOGINS).filter(({ storeKey }) => storeKey === key)) {
    const id = await insertUser(context, login, store.id);
    userIds.push(...(login.role === 'worker' ? [id, id, id] : [id]));
  }

  const random = createRandom(storeIndex + 1);
  const cardsByTitle = new Map(demoCards.map((card) => [card.row.title, card]));
  const termContext = {
    store,
    userIds,
    tagIds: tagRows.map(({ id }) => id),
    cardsByTitle,
    random,
    now,
  };
  const plans = [...round, ...planActiveTerms(random), ...planClosedTerms(random, dailyTermCount)];
  const demoTerms = plans.map((plan) => buildDemoTerm(plan, termContext));
  await insertRows(
    tx,
    terms,
    demoTerms.map(({ term }) => term),
  );
  await insertRows(
    tx,
    actionLogs,
    demoTerms.flatMap(({ logs }) => logs),
  );
}

/** Adds the demo chain, with dates relative to today. Returns false if it already exists. */
export async function seedDemoChain({ db, clock }: ServiceContext): Promise<boolean> {
  if (await db.$count(chains, eq(chains.id, STAMP.chainId))) return false;

  const passwordHash = await hashPassword(DEMO_PASSWORD);
  await runTransaction(db, async (tx) => {
    const context = { tx, now: clock(), passwordHash };
    await tx.insert(chains).values({
      id: STAMP.chainId,
      name: DEMO_CHAIN_NAME,
      plan: 'paid',
      subscriptionStatus: 'active',
      createdAt: new Date(context.now.getTime() - HISTORY_MS),
      version: STAMP.version,
    });
    await tx.insert(versionCounters).values({ ...STAMP, scopeId: STAMP.chainId });
    const createdBy = await insertUser(context, DEMO_LOGINS.admin, null);

    const { sectionRows, demoCards } = buildDemoCatalog(STAMP);
    const photoUrls = await insertPhotos(tx, demoCards);
    await tx.insert(sections).values(sectionRows);
    await tx
      .insert(cards)
      .values(
        demoCards.map(({ row }, index) => ({ ...row, createdBy, photoUrl: photoUrls[index] })),
      );

    for (const [index, demoStore] of DEMO_STORES.entries()) {
      await insertStore(context, index, demoStore, demoCards);
    }
  });
  return true;
}

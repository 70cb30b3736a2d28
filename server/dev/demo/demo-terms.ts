import { randomUUID } from 'node:crypto';
import { addDays, getStoreToday, getTermStatus, toUtcMidnight } from '@shelfround/domain';
import type { actionLogs, StoreRow, terms } from '../../src/db/schema';
import type { DemoCard } from './demo-cards';
import type { Random } from './random';
import type { TermPlan } from './term-plans';

const MAX_AGE_AT_ENTRY_DAYS = 20;

export interface TermContext {
  store: StoreRow;
  /** Repeat an id to make that user act more often. */
  userIds: string[];
  tagIds: string[];
  cardsByTitle: Map<string, DemoCard>;
  random: Random;
  now: Date;
}

export interface DemoTerm {
  term: typeof terms.$inferInsert;
  logs: (typeof actionLogs.$inferInsert)[];
}

/** Returns the rows that `plan` would have left, had the store's staff carried it out. */
export function buildDemoTerm(plan: TermPlan, context: TermContext): DemoTerm {
  const { store, userIds, tagIds, cardsByTitle, random, now } = context;
  const { title, quantity, expiryDay, priceTagDay, closing } = plan;
  const card = cardsByTitle.get(title);
  if (!card) throw new Error(`The demo catalog has no item with the title "${title}"`);

  const today = getStoreToday(now, store.timezone);
  const termId = randomUUID();
  const scope = { chainId: store.chainId, storeId: store.id };

  function buildLog(
    action: DemoTerm['logs'][number]['action'],
    day: number,
    hour: number,
  ): DemoTerm['logs'][number] {
    const minutes = hour * 60 + random.getInteger(0, 59);
    const instant = toUtcMidnight(addDays(today, day)).getTime() + minutes * 60_000;
    const at = new Date(Math.min(instant, now.getTime()));
    return { ...scope, termId, action, quantity, at, userId: random.pickElement(userIds) };
  }

  const firstActionDay = priceTagDay ?? closing?.day ?? 0;
  const ageDays = random.getInteger(1, Math.min(card.shelfLifeDays - 1, MAX_AGE_AT_ENTRY_DAYS));
  const creationDay = Math.min(
    Math.max(firstActionDay - ageDays, expiryDay - card.shelfLifeDays),
    firstActionDay - 1,
  );
  const creation = buildLog('create', creationDay, random.getInteger(9, 16));
  const priceTag =
    priceTagDay === undefined ? undefined : buildLog('discount_applied', priceTagDay, 7);
  const closure =
    closing && buildLog(closing.status === 'removed' ? 'remove' : 'sold_out', closing.day, 8);

  const { discountDays, discountPercent } = card.section;
  const { removalLeadDays } = store;
  const term: DemoTerm['term'] = {
    ...scope,
    id: termId,
    itemId: card.row.id,
    expiryDate: addDays(today, expiryDay),
    quantity,
    status:
      closing?.status ?? getTermStatus({ daysLeft: expiryDay, removalLeadDays, discountDays }),
    tagIds: tagIds.filter(() => random.getBoolean(0.07)),
    clientOpId: randomUUID(),
    createdBy: creation.userId,
    createdAt: creation.at,
    closedBy: closure?.userId,
    closedAt: closure?.at,
    discountAppliedAt: priceTag?.at,
    discountPercent: priceTag && discountPercent,
    version: store.version,
  };
  return { term, logs: [creation, priceTag, closure].filter((log) => log !== undefined) };
}

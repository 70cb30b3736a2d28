import { randomUUID } from 'node:crypto';
import { canManageStore, isOpenStatus } from '@shelfround/domain';
import { EnqueueError } from '../../src/sync/enqueue-error';
import type { Operation } from '../../src/sync/types';
import { createIds } from '../support/chain-setup';
import type { Actor, World } from './world';

const BARCODES = ['4600000000017', '4600000000024', '4600000000031'];
const TAG_NAMES = ['Promo', 'Shelf B'];
const POWERS_OF_TWO = Array.from({ length: 19 }, (_, exponent) => 2 ** exponent);
const OTHER_QUANTITIES = Array.from({ length: 1_000 }, (_, index) => 2 * index + 3);

/** Returns the operations of one tap on Save, chosen from what the actor's screen shows. */
type ChooseOperations = (world: World, actor: Actor) => Operation[];

function chooseTagIds({ random }: World, { phone }: Actor): string[] {
  return [...phone.engine.data.tags.keys()].filter(() => random.getInteger(0, 2) === 0);
}

function buildCreateTerm(world: World, actor: Actor, itemId: string): Operation[] {
  const quantities = itemId === world.itemIds.additive ? POWERS_OF_TWO : OTHER_QUANTITIES;
  const quantity = quantities.find((candidate) => !world.usedQuantities.has(candidate));
  if (quantity === undefined) return [];
  world.usedQuantities.add(quantity);
  const expiryDate = world.random.pickItem(world.expiryDates);
  const tagIds = chooseTagIds(world, actor);
  return [{ ...createIds(), type: 'createTerm', itemId, expiryDate, quantity, tagIds }];
}

const addTerm: ChooseOperations = (world, actor) =>
  buildCreateTerm(world, actor, world.random.pickItem(Object.values(world.itemIds)));

const changeTerm: ChooseOperations = (world, actor) => {
  const { random, itemIds, expiryDates } = world;
  const terms = [...actor.phone.engine.data.terms.values()]
    .filter(({ status, itemId }) => isOpenStatus(status) && itemId !== itemIds.additive)
    .sort((left, right) => left.quantity - right.quantity);
  if (terms.length === 0) return addTerm(world, actor);

  const term = random.pickItem(terms);
  const base = { clientOpId: randomUUID(), id: term.id, baseQuantity: term.quantity };
  const changes: Operation[] = [
    { ...base, type: 'editTerm', expiryDate: random.pickItem(expiryDates) },
    { ...base, type: 'editTerm', tagIds: chooseTagIds(world, actor) },
    { ...base, type: 'applyDiscount', discountPercent: 30 },
    { ...base, type: 'removeTerm' },
    { ...base, type: 'markSoldOut' },
  ];
  if (term.itemId !== itemIds.conserved) {
    changes.push(
      { ...base, type: 'editTerm', quantity: random.getInteger(1, 50) },
      { ...base, type: 'removeTerm', quantity: random.getInteger(1, 50) },
      { ...base, type: 'deleteTerm' },
    );
  }
  return [random.pickItem(changes)];
};

/** Phones use the same few barcodes, so the server often answers with another card's id. */
const addCard: ChooseOperations = (world, actor) => {
  const { random, chain } = world;
  const { id, clientOpId } = createIds();
  const fields = {
    title: 'Scanned',
    barcode: random.pickItem(BARCODES),
    plu: null,
    sectionId: chain.sectionId,
  };
  const operations: Operation[] = [{ type: 'createCard', id, clientOpId, fields }];
  if (random.getInteger(0, 2) === 0) {
    const photoId = actor.phone.photos.addPhoto(world.photo);
    operations.push({ type: 'setCardPhoto', id, clientOpId: randomUUID(), photoId });
  }
  return [...operations, ...buildCreateTerm(world, actor, id)];
};

const renameCard: ChooseOperations = ({ random, itemIds }) => {
  const fields = { title: `Title ${random.getInteger(1, 99)}` };
  return [{ type: 'updateCard', clientOpId: randomUUID(), id: itemIds.unrestricted, fields }];
};

const changeTags: ChooseOperations = (world, actor) => {
  const { currentUser, tags } = actor.phone.engine.data;
  if (!canManageStore(currentUser.role)) return addTerm(world, actor);
  const name = world.random.pickItem(TAG_NAMES);
  const tag = [...tags.values()].find((candidate) => candidate.name === name);
  return tag
    ? [{ type: 'deleteTag', clientOpId: randomUUID(), id: tag.id }]
    : [{ ...createIds(), type: 'createTag', fields: { name, color: 'blue' } }];
};

const CHOICES = [
  ...Array<ChooseOperations>(5).fill(addTerm),
  ...Array<ChooseOperations>(6).fill(changeTerm),
  addCard,
  addCard,
  renameCard,
  changeTags,
];

function isStored({ phone }: Actor, { clientOpId }: Operation): boolean {
  return [...phone.storage.values.values()].some((text) => text.includes(clientOpId));
}

/** Saves something, sometimes with a double tap or an undo, and records what the user was told. */
export async function runUserStep(world: World, actor: Actor): Promise<void> {
  const { random, savedActions } = world;
  const { engine } = actor.phone;
  const operations = random.pickItem(CHOICES)(world, actor);
  const [first] = operations;
  if (!first) return;

  const storeId = engine.data.store.id;
  const itemId =
    'itemId' in first ? first.itemId : (engine.data.terms.get(first.id)?.itemId ?? null);
  const hold = first.type === 'removeTerm' || first.type === 'markSoldOut';
  const tapCount = random.pickItem([1, 1, 2]);
  const taps = Array.from({ length: tapCount }, () => engine.enqueue(operations, { hold }));
  const outcomes = await Promise.allSettled(taps);
  for (const outcome of outcomes) {
    if (outcome.status === 'rejected' && !(outcome.reason instanceof EnqueueError))
      throw outcome.reason;
  }

  // A process that was killed during the write told the user nothing, so its storage decides.
  // Repeating a price tag changes nothing and is not queued.
  const isSaved =
    actor.phone.isAlive && first.type !== 'applyDiscount'
      ? outcomes.some(({ status }) => status === 'fulfilled')
      : isStored(actor, first);
  if (!isSaved) return;

  let isUndone = false;
  if (hold && actor.phone.isAlive && random.getInteger(0, 2) === 0) {
    const wasAccepted = await engine.undo(first.clientOpId).catch(() => false);
    isUndone = actor.phone.isAlive ? wasAccepted : !isStored(actor, first);
  }
  const barcode = first.type === 'createCard' ? first.fields.barcode : null;
  for (const operation of operations) {
    savedActions.push({ actor, operation, storeId, itemId, barcode, isUndone });
  }
}

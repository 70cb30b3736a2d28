import { isDeepStrictEqual } from 'node:util';
import type { DatabaseState } from './database-state';
import { isReady, type Actor, type SavedAction, type World } from './world';

// Each function returns the violations that it finds. None uses the domain's merge and split rules.

function sumQuantities(rows: { quantity: number }[]): number {
  return rows.reduce((total, row) => total + row.quantity, 0);
}

function findNotice({ actor, operation }: SavedAction) {
  return actor.phone.status.notices.find(
    (notice) => notice.operation.clientOpId === operation.clientOpId,
  );
}

function sumCreatedQuantities(actions: SavedAction[], itemId: string, storeId: string): number {
  const creates = actions
    .filter((action) => action.itemId === itemId && action.storeId === storeId)
    .map(({ operation }) => operation)
    .filter((operation) => operation.type === 'createTerm');
  return sumQuantities(creates);
}

/** At any moment, the additive item shows each of the user's own actions and no action twice. */
export function checkScreen(world: World, actor: Actor): string[] {
  if (!isReady(actor)) return [];
  const { data } = actor.phone.engine;
  const itemId = world.itemIds.additive;
  const ownActions = world.savedActions.filter(
    (action) => action.actor === actor && !findNotice(action),
  );

  const shownBits = sumQuantities(
    [...data.terms.values()].filter((term) => term.itemId === itemId),
  );
  const savedBits = sumCreatedQuantities(world.savedActions, itemId, data.store.id);
  const ownBits = sumCreatedQuantities(ownActions, itemId, data.store.id);
  if ((shownBits & ~savedBits) === 0 && (ownBits & ~shownBits) === 0) return [];
  const [shown, saved, own] = [shownBits, savedBits, ownBits].map((bits) => bits.toString(2));
  return [`screen: a ${actor.user.role} sees the bits ${shown}, of saved ${saved} and own ${own}`];
}

function findRowDifferences(
  name: string,
  shown: ReadonlyMap<string, object>,
  stored: { id: string }[],
): string[] {
  const differences = stored
    .filter(
      (row) =>
        !shown.has(row.id) ||
        !isDeepStrictEqual({ ...shown.get(row.id), ...row }, shown.get(row.id)),
    )
    .map(
      (row) =>
        `cache: ${name} ${JSON.stringify(row)} is shown as ${JSON.stringify(shown.get(row.id))}`,
    );
  if (shown.size === stored.length) return differences;
  return [...differences, `cache: ${shown.size} ${name} are shown, and ${stored.length} stored`];
}

/** The phone has sent everything, and shows exactly the database's rows. */
export function checkCache(actor: Actor, database: DatabaseState): string[] {
  if (!isReady(actor)) return [`cache: the phone of a ${actor.user.role} has no data`];
  const { data, status } = actor.phone.engine;
  const { queuedOperations } = status.getState();
  if (queuedOperations.length > 0)
    return [`cache: ${queuedOperations.length} operations are unsent`];

  const user = database.users.filter(({ id }) => id === actor.user.id);
  const storeId = user[0]?.storeId ?? data.store.id;
  return [
    ...findRowDifferences('users', new Map([[actor.user.id, data.currentUser]]), user),
    ...findRowDifferences('cards', data.cards, database.cards),
    ...findRowDifferences(
      'tags',
      data.tags,
      database.tags.filter((row) => row.storeId === storeId),
    ),
    ...findRowDifferences(
      'terms',
      data.terms,
      database.terms.filter((row) => row.storeId === storeId),
    ),
  ];
}

function checkAction(action: SavedAction, database: DatabaseState): string[] {
  const { actor, operation, isUndone } = action;
  const notice = findNotice(action);
  const isApplied = database.appliedOpIds.has(operation.clientOpId);
  const violations: string[] = [];

  if ([isApplied, notice !== undefined, isUndone].filter(Boolean).length !== 1) {
    violations.push(
      `outcome: ${operation.type} has applied=${isApplied}, notice=${notice?.reason}, undone=${isUndone}`,
    );
  }
  if (
    notice &&
    !actor.wasMoved &&
    ['createTerm', 'createCard', 'setCardPhoto'].includes(operation.type)
  ) {
    violations.push(`refusal: a valid ${operation.type} was refused with ${notice.reason}`);
  }
  if (operation.type === 'createTerm') {
    const { length } = database.logEntries.filter(
      (entry) => entry.action === 'create' && entry.quantity === operation.quantity,
    );
    if (length !== (notice ? 0 : 1))
      violations.push(`log: the create of ${operation.quantity} is logged ${length} times`);
  }
  if (operation.type === 'setCardPhoto' && isApplied) {
    const card = database.cards.find(({ barcode }) => barcode === action.barcode);
    if (!card?.photoUrl) violations.push('photo: an uploaded photo is not on its card');
  }
  return violations;
}

/** Each saved action was applied exactly once, was undone, or has a notice. */
export function checkActions(world: World, database: DatabaseState): string[] {
  const violations = world.savedActions.flatMap((action) => checkAction(action, database));
  const acceptedActions = world.savedActions.filter((action) => !findNotice(action));

  for (const actor of world.actors) {
    const savedCount = acceptedActions.filter(
      (action) => action.actor === actor && action.operation.type === 'editTerm',
    ).length;
    const loggedCount = database.logEntries.filter(
      ({ userId, action }) => userId === actor.user.id && action === 'edit',
    ).length;
    if (savedCount !== loggedCount)
      violations.push(`log: ${savedCount} edits are logged ${loggedCount} times`);
  }

  for (const storeId of world.storeIds) {
    for (const itemId of [world.itemIds.additive, world.itemIds.conserved]) {
      const expected = sumCreatedQuantities(acceptedActions, itemId, storeId);
      const actual = sumQuantities(
        database.terms.filter((term) => term.itemId === itemId && term.storeId === storeId),
      );
      if (actual !== expected)
        violations.push(`total: ${expected} pieces were saved, and ${actual} are stored`);
    }
  }
  return violations;
}

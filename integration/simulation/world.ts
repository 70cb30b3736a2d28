import { addDays, getStoreToday } from '@shelfround/domain';
import { createRandom, type Random } from '../../benchmarks/support/random';
import { TestPhone } from '../../dev/testing/test-phone';
import type { User } from '../../src/api/types';
import { createSignalRConnection } from '../../src/sync/network/signalr-connection';
import type { Operation } from '../../src/sync/types';
import { PASSWORD, setUpChain, type ChainSetup, type ServerAddress } from '../support/chain-setup';
import { createJpegBlob } from '../support/photo';
import { FaultyNetwork } from './faulty-network';

export interface Actor {
  user: User;
  phone: TestPhone;
  /** After a move, the server may refuse anything that the user had queued. */
  wasMoved: boolean;
}

/** An action for which the phone said "Saved". */
export interface SavedAction {
  actor: Actor;
  operation: Operation;
  storeId: string;
  /** The card's id for a term operation. */
  itemId: string | null;
  /** The barcode of the card that was created in the same tap. */
  barcode: string | null;
  isUndone: boolean;
}

export interface World {
  random: Random;
  network: FaultyNetwork;
  chain: ChainSetup;
  storeIds: string[];
  actors: Actor[];
  expiryDates: string[];
  photo: Blob;
  itemIds: {
    /** Only added to, each time by another power of two, so its total names the counted actions. */
    additive: string;
    /** Also moved and closed, but never recounted or deleted, so its total never changes. */
    conserved: string;
    /** Changed in every way. */
    unrestricted: string;
  };
  savedActions: SavedAction[];
  /** Every quantity used for a create, so that a log entry identifies its action. */
  usedQuantities: Set<number>;
  violations: string[];
}

/** Creates a chain with two stores, and five signed-in phones. */
export async function createWorld(server: ServerAddress, seed: number): Promise<World> {
  const chain = await setUpChain(server);
  const firstStoreId = chain.storeId;
  const secondStoreId = (await chain.addStore()).id;
  const users = await Promise.all([
    chain.session.user,
    chain.addUser('manager', firstStoreId),
    chain.addUser('worker', firstStoreId),
    chain.addUser('manager', secondStoreId),
    chain.addUser('worker', secondStoreId),
  ]);
  const itemIds = {
    additive: (await chain.addCard('Additive')).id,
    conserved: (await chain.addCard('Conserved')).id,
    unrestricted: (await chain.addCard('Unrestricted')).id,
  };

  // Consecutive seeds give a linear congruential generator similar first values.
  const random = createRandom(Math.imul(seed, 0x9e3779b1));
  const network = new FaultyNetwork(createRandom(random.getInteger(0, 2 ** 31)), server.fetch);
  const connection = {
    ...server,
    fetch: network.fetch,
    createHubConnection: createSignalRConnection,
  };
  const actors = users.map((user) => ({
    user,
    phone: new TestPhone(connection, Date.now()),
    wasMoved: false,
  }));
  await Promise.all(actors.map(({ user, phone }) => phone.signIn(user.email, PASSWORD)));

  const today = getStoreToday(new Date(), 'UTC');
  return {
    random,
    network,
    chain,
    storeIds: [firstStoreId, secondStoreId],
    actors,
    expiryDates: [-1, 5, 40].map((dayCount) => addDays(today, dayCount)),
    photo: await createJpegBlob(),
    itemIds,
    savedActions: [],
    usedQuantities: new Set(),
    violations: [],
  };
}

export function isReady({ phone }: Actor): boolean {
  return phone.isAlive && phone.isSignedIn && phone.status.phase === 'ready';
}

import { randomUUID } from 'node:crypto';
import { PASSWORD } from '../support/chain-setup';
import { isReady, type Actor, type World } from './world';

const MS_PER_HOUR = 3_600_000;

type FaultStep = (world: World, actor: Actor) => unknown;

const toggleNetwork: FaultStep = (_world, { phone }) =>
  phone.network.setConnected(!phone.network.isConnected());

const toggleForeground: FaultStep = (_world, { phone }) =>
  phone.appState.setForeground(!phone.appState.isForeground());

const advanceTime: FaultStep = ({ random, actors }) => {
  const durationMs = random.pickItem([1_000, 5_000, 30_000, 120_000]);
  for (const { phone } of actors) phone.clock.advanceTime(durationMs);
};

const skewClock: FaultStep = ({ random }, { phone }) =>
  phone.clock.shiftTime(random.getInteger(-12, 12) * MS_PER_HOUR);

const killNow: FaultStep = (_world, { phone }) => phone.kill();

const killBeforeLaterWrite: FaultStep = ({ random }, { phone }) => {
  let remainingWriteCount = random.getInteger(0, 8);
  const { storage, secrets } = phone;
  const countWrite = () => {
    // The old process keeps writing to its own storage after the restart.
    if (remainingWriteCount-- === 0 && phone.storage === storage) phone.kill();
  };
  storage.setWriteHook(countWrite);
  secrets.setWriteHook(countWrite);
};

const fillStorage: FaultStep = ({ random }, { phone }) => {
  const usedLength = [...phone.storage.values.values()].join('').length;
  phone.storage.setCapacity(random.pickItem([0, 1_500, usedLength, Infinity]));
};

const expireAccessTokens: FaultStep = ({ network }) => network.expireAccessTokens();

const deliverLateRepeats: FaultStep = ({ network }) => network.deliverLateRepeats();

/** An admin opens the other store. Anyone else is moved, given another role, or signed out. */
const changeAccess: FaultStep = async ({ random, chain, storeIds }, actor) => {
  const storeId = random.pickItem(storeIds);
  if (actor.user.role === 'admin') {
    // The switch may wait for a timeout, which only a later step brings about.
    if (isReady(actor)) actor.phone.client.switchStore(storeId).catch(() => undefined);
    return;
  }
  const role = random.pickItem(['manager', 'worker'] as const);
  const change = random.pickItem([{ storeId }, { role }, { password: PASSWORD }]);
  if ('storeId' in change && storeId !== actor.user.storeId) actor.wasMoved = true;
  const params = { path: { id: actor.user.id } };
  await chain.api.PATCH('/users/{id}', { params, body: { clientOpId: randomUUID(), ...change } });
};

export const FAULT_STEPS: readonly FaultStep[] = [
  ...Array<FaultStep>(5).fill(advanceTime),
  ...Array<FaultStep>(3).fill(toggleNetwork),
  killBeforeLaterWrite,
  killBeforeLaterWrite,
  killNow,
  toggleForeground,
  skewClock,
  fillStorage,
  expireAccessTokens,
  deliverLateRepeats,
  changeAccess,
];

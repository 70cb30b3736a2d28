import { setTimeout as sleep } from 'node:timers/promises';
import type { Pool } from 'pg';
import { NetworkError, ApiError } from '../../src/api/errors';
import { PASSWORD, type ServerAddress } from '../support/chain-setup';
import { readDatabaseState } from './database-state';
import { FAULT_STEPS } from './fault-steps';
import { checkActions, checkCache, checkScreen } from './oracle';
import { runUserStep } from './user-steps';
import { createWorld, isReady, type Actor, type World } from './world';

const STEP_COUNT = 100;
const RECOVERY_ROUND_COUNT = 200;
const POLL_INTERVAL_MS = 20;
/** Longer than every timeout and backoff in the app. */
const RECOVERY_STEP_MS = 10 * 60_000;

export interface SimulationTarget extends ServerAddress {
  pool: Pool;
}

export interface SeedResult {
  violations: string[];
  actionCount: number;
  noticeCount: number;
  requestCount: number;
  batchCount: number;
  faultCount: number;
}

/** Does what a user does with a closed app or an ended session. */
async function reopenApp({ network }: World, { phone, user }: Actor): Promise<void> {
  if (!phone.isAlive) await phone.restart();
  if (phone.isSignedIn) return;

  // A stalled sign-in would block the step, because only a later step advances the clock.
  const { faultPercent } = network;
  network.faultPercent = 0;
  await phone.client.signIn(user.email, PASSWORD).catch((error: unknown) => {
    if (!(error instanceof NetworkError || error instanceof ApiError)) throw error;
  });
  network.faultPercent = faultPercent;
}

async function runSteps(world: World): Promise<void> {
  const { random, network, actors } = world;
  network.faultPercent = random.pickItem([5, 20, 40]);

  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    const actor = random.pickItem(actors);
    await reopenApp(world, actor);
    if (random.getInteger(1, 100) > 50) await random.pickItem(FAULT_STEPS)(world, actor);
    else if (isReady(actor)) await runUserStep(world, actor);

    // The other steps overlap with the requests that are under way.
    if (random.getInteger(0, 2) === 0) await network.waitUntilIdle();
    world.violations.push(...actors.flatMap((candidate) => checkScreen(world, candidate)));
  }
}

/** Ends all faults. The phones must then catch up by themselves, without `syncNow`. */
async function recover(world: World, pool: Pool): Promise<string[]> {
  const { network, actors, chain } = world;
  network.faultPercent = 0;
  network.deliverLateRepeats();
  for (const { phone } of actors) {
    phone.storage.setWriteHook(null);
    phone.secrets.setWriteHook(null);
    phone.storage.setCapacity(Infinity);
    phone.network.setConnected(true);
    phone.appState.setForeground(true);
  }

  let violations: string[] = [];
  for (let round = 0; round < RECOVERY_ROUND_COUNT; round += 1) {
    for (const actor of actors) {
      await reopenApp(world, actor);
      actor.phone.clock.advanceTime(RECOVERY_STEP_MS);
    }
    await network.waitUntilIdle();
    const database = await readDatabaseState(pool, chain.session.user.chainId);
    violations = actors.flatMap((actor) => checkCache(actor, database));
    if (violations.length === 0) break;
    await sleep(POLL_INTERVAL_MS);
  }
  return violations;
}

/** Closes each app and opens it offline, so that the checks see what storage holds. */
async function reopenOffline({ actors }: World): Promise<void> {
  for (const { phone } of actors) {
    await phone.client.stop();
    phone.network.setConnected(false);
    await phone.restart();
  }
}

/** The seed fixes the sequence of random choices. The timing of requests still varies. */
export async function runSeed(
  { pool, ...server }: SimulationTarget,
  seed: number,
): Promise<SeedResult> {
  const world = await createWorld(server, seed);
  const { actors, network, violations } = world;
  try {
    await runSteps(world);
    violations.push(...(await recover(world, pool)));
    await reopenOffline(world);

    const database = await readDatabaseState(pool, world.chain.session.user.chainId);
    violations.push(
      ...actors.flatMap((actor) => checkCache(actor, database)).map((text) => `stored ${text}`),
      ...checkActions(world, database),
      ...network.serverErrors.map((route) => `server: ${route} answered 5xx`),
      ...actors.flatMap(({ phone }) => phone.recordedErrors.map((error) => `crash: ${error}`)),
    );
    return {
      violations: [...new Set(violations)],
      actionCount: world.savedActions.length,
      noticeCount: actors.flatMap(({ phone }) => phone.status.notices).length,
      requestCount: network.requestCount,
      batchCount: network.batchCount,
      faultCount: network.faultCount,
    };
  } finally {
    for (const { phone } of actors) phone.kill();
  }
}

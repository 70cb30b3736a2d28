import {
  buildOperation,
  createSyncFixture,
  flushPromises,
  getOpenQuantities,
} from '../../../dev/testing/sync-fixture';
import { UNDO_DELAY_MS } from '../types';

async function holdRemoval() {
  const fixture = await createSyncFixture();
  const { id } = await fixture.seedSyncedTerm({ quantity: 4 });
  const removal = buildOperation('removeTerm', { id, baseQuantity: 4 });
  await fixture.phone.engine.enqueue(removal, { hold: true });

  async function getServerStatus() {
    await flushPromises();
    if (fixture.phone.isSignedIn) await fixture.phone.engine.syncNow();
    return fixture.server.database.terms.get(id)?.status;
  }
  return { ...fixture, removal, getServerStatus };
}

it('shows a held operation without sending it', async () => {
  const { phone, getServerStatus } = await holdRemoval();

  expect(getOpenQuantities(phone)).toEqual([]);
  expect(await getServerStatus()).toBe('active');
});

it('restores the term on undo, also after a restart', async () => {
  const { phone, removal, getServerStatus } = await holdRemoval();

  expect(await phone.engine.undo(removal.clientOpId)).toBe(true);
  expect(getOpenQuantities(phone)).toEqual([4]);

  await phone.restart();
  expect(await getServerStatus()).toBe('active');
});

it('refuses an undo after the release', async () => {
  const { phone, removal } = await holdRemoval();

  phone.clock.advanceTime(UNDO_DELAY_MS);

  expect(await phone.engine.undo(removal.clientOpId)).toBe(false);
});

type Fixture = Awaited<ReturnType<typeof holdRemoval>>;

it.each<[string, (fixture: Fixture) => unknown]>([
  ['its delay', ({ phone }) => phone.clock.advanceTime(UNDO_DELAY_MS)],
  ['a newer operation', ({ phone, buildCreateTerm }) => phone.engine.enqueue(buildCreateTerm())],
  ['backgrounding', ({ phone }) => phone.appState.setForeground(false)],
  ['sign-out', ({ phone }) => phone.client.signOut()],
  ['a restart', ({ phone }) => phone.restart()],
])('releases a held operation on %s', async (_trigger, release) => {
  const fixture = await holdRemoval();

  await release(fixture);

  expect(await fixture.getServerStatus()).toBe('removed');
});

import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { runTransaction } from '../../src/db/database';
import { importCards } from '../../src/services/card-import/import-cards';
import { deleteCard } from '../../src/services/cards/card-commands';
import type { ServiceContext } from '../../src/services/context';
import { deleteSection } from '../../src/services/sections/section-commands';
import { createTerm, type NewTerm } from '../../src/services/terms/term-commands';
import { createUser, deactivateUser } from '../../src/services/users/user-commands';
import { incrementVersion } from '../../src/services/versions';
import { createChainFixture, useTestApp, waitForBlockedQuery, type ChainFixture } from '../support';
import { createProcessContext } from '../support/process-context';

type Write = (context: ServiceContext) => Promise<unknown>;

const testApp = useTestApp();
let chain: ChainFixture;

beforeEach(async () => {
  chain = await createChainFixture(testApp);
});

/** Runs each write in its own pool, and returns the problem codes of the refused ones. */
async function runConcurrently(writes: Write[]): Promise<string[]> {
  const results = await Promise.allSettled(
    writes.map((write) => write(createProcessContext(testApp))),
  );
  return results.flatMap((result) => (result.status === 'rejected' ? result.reason.code : []));
}

function buildImport(text: string): Write {
  return (context) =>
    importCards(context, chain.admin.user, { clientOpId: randomUUID(), file: Buffer.from(text) });
}

/** Starts `write`, and commits `change` under the chain's counter while `write` waits for it. */
async function runBehindChange(write: Write, change: string): Promise<string[]> {
  const { refusalCodes } = await runTransaction(testApp.db, async (tx) => {
    await incrementVersion(tx, { type: 'chain', id: chain.chainId });
    const pendingCodes = runConcurrently([write]);
    await waitForBlockedQuery(testApp);
    await tx.$client.query(change);
    return { refusalCodes: pendingCodes };
  });
  return refusalCodes;
}

it("keeps the free plan's user limit", async () => {
  const addAdmin: Write = (context) =>
    createUser(context, chain.admin.user, {
      clientOpId: randomUUID(),
      id: randomUUID(),
      displayName: 'Second admin',
      email: `${randomUUID()}@example.com`,
      role: 'admin',
      password: 'correct horse battery',
    });

  expect(await runConcurrently(Array(5).fill(addAdmin))).toEqual(
    Array(3).fill('plan_limit_reached'),
  );
});

it('keeps one of two admins who delete each other', async () => {
  const [first, second] = [chain.admin.user, (await chain.addUser('admin')).user];

  const refusalCodes = await runConcurrently([
    (context) => deactivateUser(context, first, second.id, randomUUID()),
    (context) => deactivateUser(context, second, first.id, randomUUID()),
  ]);

  expect(refusalCodes).toEqual(['last_admin']);
});

it("refuses either a card's deletion or its first term", async () => {
  const refusalCodes = await runConcurrently([
    (context) => deleteCard(context, chain.admin.user, chain.card.id, randomUUID()),
    (context) => createTerm(context, chain.worker.user, chain.buildTermBody() as NewTerm),
  ]);

  expect(refusalCodes).toBeOneOf([['card_in_use'], ['not_found']]);
});

it('imports into a new section when the named one is deleted meanwhile', async () => {
  const section = await chain.addSection({ name: 'Flowers' });

  await runBehindChange(
    buildImport('Title,Section\nRoses,Flowers'),
    `update sections set deleted_at = now() where id = '${section.id}'`,
  );

  const { cards, sections } = await chain.worker.sync();
  const sectionId = cards.find(({ title }) => title === 'Roses')?.sectionId;
  expect(sections.find(({ id }) => id === sectionId)?.name).toBe('Flowers');
});

it('imports a new card when the matching one is deleted meanwhile', async () => {
  await runBehindChange(
    buildImport(`Title,Section\n${chain.card.title},Bakery`),
    `update cards set deleted_at = now() where id = '${chain.card.id}'`,
  );

  expect((await chain.worker.sync()).cards).toMatchObject([{ title: chain.card.title }]);
});

it('refuses to delete a section that receives a card meanwhile', async () => {
  const section = await chain.addSection();

  const refusalCodes = await runBehindChange(
    (context) => deleteSection(context, chain.admin.user, section.id, randomUUID()),
    `update cards set section_id = '${section.id}' where id = '${chain.card.id}'`,
  );

  expect(refusalCodes).toEqual(['section_in_use']);
});

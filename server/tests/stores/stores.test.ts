import { randomUUID } from 'node:crypto';
import { addDays } from '@shelfround/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { setPlan } from '../../src/services/plans';
import {
  createChainFixture,
  getProblem,
  TEST_TODAY,
  useTestApp,
  type ChainFixture,
} from '../support';

const testApp = useTestApp();
let chain: ChainFixture;

beforeEach(async () => {
  chain = await createChainFixture(testApp);
});

function postStore(fields = {}) {
  return chain.admin.post('/stores', {
    id: randomUUID(),
    name: 'Store 2',
    timezone: 'Europe/Berlin',
    ...fields,
  });
}

describe('POST /stores', () => {
  it('creates a store with removalLeadDays 0', async () => {
    await setPlan(testApp.db, chain.chainId, 'paid');

    const response = await postStore();

    expect(response.statusCode).toBe(201);
    expect(response.json()).toMatchObject({
      name: 'Store 2',
      timezone: 'Europe/Berlin',
      removalLeadDays: 0,
    });
  });

  it('creates a store that takes terms', async () => {
    await setPlan(testApp.db, chain.chainId, 'paid');
    const storeId = (await postStore()).json().id;

    const term = await chain.createTerm({ storeId }, chain.admin);

    expect((await chain.admin.sync({ storeId })).terms).toEqual([term]);
  });

  it('refuses a second store on the free plan', async () => {
    expect(getProblem(await postStore())).toEqual([403, 'plan_limit_reached']);
  });

  it('answers a repeat after the subscription has lapsed', async () => {
    const ids = { id: randomUUID(), clientOpId: randomUUID() };
    await setPlan(testApp.db, chain.chainId, 'paid');
    await postStore(ids);
    await setPlan(testApp.db, chain.chainId, 'free');

    expect((await postStore(ids)).statusCode).toBe(200);
  });

  it("refuses the chain's id, which names its version counter", async () => {
    await setPlan(testApp.db, chain.chainId, 'paid');

    expect(getProblem(await postStore({ id: chain.chainId }))).toEqual([409, 'id_in_use']);
  });

  it.each(['Mars/Olympus', '+02:00'])('refuses the time zone %s', async (timezone) => {
    expect(getProblem(await postStore({ timezone }))).toEqual([400, 'validation_failed']);
  });
});

describe('PATCH /stores/:id', () => {
  it("syncs a manager's removal criteria", async () => {
    const { cursor } = await chain.worker.sync();

    await chain.manager.patch(`/stores/${chain.storeId}`, { removalLeadDays: 2 });

    expect((await chain.worker.sync({ since: cursor })).stores).toMatchObject([
      { name: 'Store 1', removalLeadDays: 2 },
    ]);
  });

  it.each([{ name: 'Mine' }, { timezone: 'Asia/Tokyo' }])(
    'refuses %o from a manager',
    async (change) => {
      expect(getProblem(await chain.manager.patch(`/stores/${chain.storeId}`, change))).toEqual([
        403,
        'forbidden',
      ]);
    },
  );

  it("renames a store beyond the free plan's limit", async () => {
    const store = await chain.addStore();

    expect((await chain.admin.patch(`/stores/${store.id}`, { name: 'Quay' })).json().name).toBe(
      'Quay',
    );
  });
});

describe('GET /stores/counters', () => {
  async function listCounters() {
    return (await chain.admin.get('/stores/counters')).json().stores;
  }

  it("counts open terms by Home's definitions", async () => {
    for (const daysLeft of [-1, 0, 1, 2, 3, 4, 7, 8]) {
      await chain.createTerm({ expiryDate: addDays(TEST_TODAY, daysLeft) });
    }
    await chain.admin.patch(`/stores/${chain.storeId}`, { removalLeadDays: 1 });
    await chain.admin.patch(`/sections/${chain.section.id}`, { discountDays: 3 });

    expect(await listCounters()).toEqual([
      {
        storeId: chain.storeId,
        expiredCount: 1,
        toRemoveCount: 3,
        discountCount: 2,
        expiringSoonCount: 6,
      },
    ]);
  });

  it('counts a discount that starts more than 7 days ahead', async () => {
    await chain.createTerm({ expiryDate: addDays(TEST_TODAY, 60) });
    await chain.admin.patch(`/sections/${chain.section.id}`, { discountDays: 60 });

    expect(await listCounters()).toMatchObject([{ discountCount: 1, expiringSoonCount: 0 }]);
  });

  it('gives zeros for a store with only closed terms', async () => {
    const term = await chain.createTerm({ expiryDate: TEST_TODAY });
    await chain.worker.changeTerm(term.id, { action: 'remove' });

    expect(await listCounters()).toMatchObject([{ toRemoveCount: 0, expiringSoonCount: 0 }]);
  });

  it("uses each store's own date", async () => {
    testApp.advanceTime(1);
    const aucklandStore = await chain.addStore({ timezone: 'Pacific/Auckland' });
    for (const storeId of [chain.storeId, aucklandStore.id]) {
      await chain.createTerm({ storeId, expiryDate: TEST_TODAY }, chain.admin);
    }

    expect(await listCounters()).toMatchObject([{ expiredCount: 0 }, { expiredCount: 1 }]);
  });
});

import { act, screen, waitFor } from '@testing-library/react-native';
import { fillField, pressControl } from '../../../dev/testing/render-app';
import { createStockFixture, getVisibleTitles } from '../../../dev/testing/stock-fixture';

const TITLES = ['Old bun', 'Baguette', 'Kefir', 'Crackers'];

function createFixture(options) {
  const fixture = createStockFixture(options);
  fixture.seedStock('Old bun', { daysLeft: -1 });
  fixture.seedStock('Baguette', { daysLeft: 0 });
  fixture.seedStock('Kefir', { daysLeft: 2, section: 'dairy' });
  fixture.seedStock('Crackers', { daysLeft: 8 });
  return fixture;
}

it.each([
  ['Expired: 1', ['Old bun']],
  ['To remove today: 2', ['Old bun', 'Baguette']],
  ['Discount: 1', ['Kefir']],
  ['Expiring within 7 days: 2', ['Baguette', 'Kefir']],
  ['Tuesday, 12 January: 1 term', ['Kefir']],
])('opens the terms behind "%s"', async (label, expectedTitles) => {
  await createFixture().renderSignedIn();

  await pressControl(label);

  await waitFor(() => expect(getVisibleTitles(TITLES)).toEqual(expectedTitles));
});

it('clears an earlier search when a counter is opened again', async () => {
  await createFixture().renderSignedIn();
  await pressControl('Expired: 1');
  await fillField('Search title or PLU', 'durian');
  await pressControl('Home', 'tab');

  await pressControl('Expired: 1');

  expect(await screen.findByText('Old bun')).toBeOnTheScreen();
});

it('starts the round at the price tags when nothing is to be removed', async () => {
  const { seedStock, renderSignedIn } = createStockFixture();
  seedStock('Kefir', { daysLeft: 2, section: 'dairy' });
  await renderSignedIn();

  await pressControl('Start round');

  expect(await screen.findByRole('radio', { name: 'Discount · 1' })).toBeChecked();
});

it('moves the counters to the new day while offline', async () => {
  const { renderSignedIn, platform } = createFixture();
  await renderSignedIn();
  await act(async () => platform.network.setConnected(false));
  await act(async () => platform.appState.setForeground(false));

  jest.useFakeTimers({ now: Date.now() + 24 * 3_600_000, advanceTimers: true });
  await act(async () => platform.appState.setForeground(true));
  jest.useRealTimers();

  expect(screen.getByRole('button', { name: 'Expired: 2' })).toBeOnTheScreen();
});

describe('first steps', () => {
  it("are on a new owner's Home", async () => {
    await createStockFixture({ role: 'admin' }).renderSignedIn();

    expect(await screen.findByRole('button', { name: /Import the catalog/ })).toBeOnTheScreen();
  });

  it("are not on a worker's Home", async () => {
    await createStockFixture().renderSignedIn();

    expect(screen.queryByText(/First steps/)).toBeNull();
  });
});

describe('the store switch', () => {
  async function openStoreSwitch() {
    const fixture = createFixture({ role: 'admin' });
    const storeId = fixture.server.seedStore({ name: 'Store 2' }).id;
    const counters = {
      expiredCount: 41,
      toRemoveCount: 42,
      discountCount: 0,
      expiringSoonCount: 0,
    };
    fixture.server.setRoute('GET /stores/counters', () => ({ stores: [{ storeId, ...counters }] }));
    await fixture.renderSignedIn();
    await pressControl('Store 1. Switch store');
    return fixture;
  }

  it("shows the other store's counters", async () => {
    await openStoreSwitch();

    const card = await screen.findByRole('radio', { name: 'Store 2' });
    await waitFor(() => expect(card).toHaveTextContent(/41Expired42To remove/));
  });

  it('returns to Home in the chosen store', async () => {
    await openStoreSwitch();

    await pressControl(/Store 2/, 'radio');

    expect(await screen.findByRole('button', { name: 'Expired: 0' })).toBeOnTheScreen();
  });

  it('says why the store cannot be opened', async () => {
    const { server } = await openStoreSwitch();
    server.setReachable(false);

    await pressControl(/Store 2/, 'radio');

    expect(await screen.findByText(/^Can’t reach the server/)).toBeOnTheScreen();
  });
});

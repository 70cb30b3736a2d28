import { act, screen, waitFor } from '@testing-library/react-native';
import { fillField, pressControl } from '../../../dev/testing/render-app';
import { createStockFixture, getVisibleTitles } from '../../../dev/testing/stock-fixture';

const TITLES = ['Whole milk', 'Rye bread', 'Old cake', 'Stale bun'];

function createFixture() {
  const fixture = createStockFixture();
  const tag = fixture.server.seedTag({ name: 'Promo' });
  fixture.seedStock('Whole milk', { daysLeft: 2, section: 'dairy', quantity: 4 });
  fixture.seedStock('Rye bread', { daysLeft: 9, quantity: 5, tagIds: [tag.id] });
  fixture.seedStock('Old cake', { status: 'removed', closedAt: '2026-11-01T08:00:00.000Z' });
  fixture.seedStock('Stale bun', { status: 'removed' });
  return fixture;
}

async function applyFilter(label) {
  await pressControl('Filters');
  await pressControl(label, 'checkbox');
  await pressControl(/^Show .*terms?$/);
}

function expectTitles(expectedTitles) {
  return waitFor(() => expect(getVisibleTitles(TITLES).sort()).toEqual(expectedTitles));
}

it('totals the open terms and pieces', async () => {
  await createFixture().renderTab('Terms');

  expect(await screen.findByText('2 terms · 9 pcs')).toBeOnTheScreen();
});

it('searches in any word order', async () => {
  await createFixture().renderTab('Terms');

  await fillField('Search title or PLU', 'milk whole');

  await expectTitles(['Whole milk']);
});

it('filters by the virtual Discount section', async () => {
  await createFixture().renderTab('Terms');

  await pressControl('Discount');

  await expectTitles(['Whole milk']);
});

it('filters by tag', async () => {
  await createFixture().renderTab('Terms');

  await applyFilter('Promo');

  await expectTitles(['Rye bread']);
});

it('filters from a chosen date', async () => {
  await createFixture().renderTab('Terms');
  await pressControl('Filters');

  await pressControl('From: Any date');
  await fillField('From', '2027-01-15');
  await pressControl('OK');
  await pressControl('Show 1 term');

  await expectTitles(['Rye bread']);
});

it('drops a condition when its chip is pressed', async () => {
  await createFixture().renderTab('Terms');
  await applyFilter('Promo');

  await pressControl('Remove filter: Promo');

  await expectTitles(['Rye bread', 'Whole milk']);
});

it('offers all terms when nothing matches', async () => {
  await createFixture().renderTab('Terms');
  await fillField('Search title or PLU', 'durian');

  await pressControl('Show all terms');

  await expectTitles(['Rye bread', 'Whole milk']);
});

it("shows a colleague's new term", async () => {
  const { renderTab, seedStock } = createFixture();
  await renderTab('Terms');

  await act(async () => seedStock('Bagel'));

  expect(await screen.findByText('Bagel')).toBeOnTheScreen();
});

it('reaches the swipe action Edit by tapping the row', async () => {
  await createFixture().renderTab('Terms');
  await pressControl(/Rye bread/);

  await pressControl('Edit term');

  expect(await screen.findByRole('button', { name: 'Delete term' })).toBeOnTheScreen();
});

describe('closed terms', () => {
  it('adds the older ones from the server to the cached ones', async () => {
    await createFixture().renderTab('Terms');

    await applyFilter('Removed');

    await expectTitles(['Old cake', 'Stale bun']);
  });

  it('shows the cached ones offline, and says that older ones are missing', async () => {
    const { renderTab, server } = createFixture();
    await renderTab('Terms');
    server.setReachable(false);

    await applyFilter('Removed');

    expect(await screen.findByText(/Older terms need the server/)).toBeOnTheScreen();
    await expectTitles(['Stale bun']);
  });
});

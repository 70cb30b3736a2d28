import { act, screen, waitFor } from '@testing-library/react-native';
import { fillField, pressControl } from '../../../dev/testing/render-app';
import { createStockFixture, getVisibleTitles } from '../../../dev/testing/stock-fixture';

async function openItems(fixture) {
  const app = await fixture.renderTab('More');
  await pressControl(/Items/);
  return app;
}

async function openKefir({ role = 'manager', ...termFields } = {}) {
  const fixture = createStockFixture({ role });
  const term = fixture.seedStock('Kefir', { daysLeft: 5, quantity: 4, ...termFields });
  await openItems(fixture);
  await pressControl(/Kefir/);
  return { ...fixture, term };
}

it('searches the cards, with or without a barcode', async () => {
  const fixture = createStockFixture();
  fixture.server.seedCard({ title: 'Crème fraîche', barcode: null });
  fixture.server.seedCard({ title: 'Kefir', barcode: '4600000000017' });
  await openItems(fixture);

  await fillField('Search title, PLU or barcode', 'creme');

  expect(getVisibleTitles(['Crème fraîche', 'Kefir'])).toEqual(['Crème fraîche']);
});

it("totals the pieces of all the item's terms", async () => {
  const { server, term } = await openKefir();

  await act(async () =>
    server.seedTerm({ itemId: term.itemId, expiryDate: '2027-02-01', quantity: 6 }),
  );

  expect(await screen.findByText('10 pcs on the shelf')).toBeOnTheScreen();
});

it('names who added a term', async () => {
  const { user } = await openKefir();

  expect(await screen.findByText(`Added by ${user.displayName}`)).toBeOnTheScreen();
});

describe('recounting', () => {
  async function typeCount(text) {
    await pressControl('Recount');
    await fillField('Pieces dated 15 Jan', text);
  }

  it('saves the counted quantity', async () => {
    const { term, getStoredTerm } = await openKefir();
    await typeCount('7');

    await pressControl('Save');

    await waitFor(() => expect(getStoredTerm(term).quantity).toBe(7));
  });

  it('keeps the pieces that a colleague adds meanwhile', async () => {
    const { server, term, getStoredTerm } = await openKefir();
    await typeCount('3');
    await act(async () => server.seedTerm({ ...term, quantity: 14 }));
    await screen.findByText('Was 14');

    await pressControl('Save');

    await waitFor(() => expect(getStoredTerm(term).quantity).toBe(13));
  });

  it('asks before leaving with an unsaved count', async () => {
    await openKefir();
    await typeCount('7');

    await pressControl('Back');

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });
});

describe('deleting an item', () => {
  it('is blocked by an open term', async () => {
    await openKefir();

    expect(await screen.findByText('It has 1 term on the shelf.')).toBeOnTheScreen();
  });

  it('is blocked by a term that only the server still has', async () => {
    await openKefir({ status: 'removed', closedAt: '2026-11-01T08:00:00.000Z' });

    expect(await screen.findByText(/past terms are part of/)).toBeOnTheScreen();
  });

  it('is not offered to a worker', async () => {
    const fixture = createStockFixture();
    fixture.server.seedCard({ title: 'Kefir' });
    await openItems(fixture);

    await pressControl(/Kefir/);

    await screen.findByRole('button', { name: 'Add term' });
    expect(screen.queryByText('Delete item')).toBeNull();
  });

  it('removes an item without terms from the list', async () => {
    const fixture = createStockFixture({ role: 'manager' });
    fixture.server.seedCard({ title: 'Kefir' });
    await openItems(fixture);
    await pressControl(/Kefir/);

    await pressControl('Delete item');
    await pressControl('Delete');

    expect(await screen.findByText('No items yet')).toBeOnTheScreen();
  });
});

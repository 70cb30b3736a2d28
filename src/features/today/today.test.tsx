import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fillField, pressControl } from '../../../dev/testing/render-app';
import { MILK_BARCODE } from '../../../dev/testing/scanning';
import { createStockFixture } from '../../../dev/testing/stock-fixture';

async function openRemovalList() {
  const fixture = createStockFixture();
  const term = fixture.seedStock('Rye bread', { daysLeft: -1, quantity: 5 });
  const { engine } = await fixture.renderTab('Today');
  return { ...fixture, term, engine };
}

/** Backgrounding releases the held operation, which spares the test the Undo delay. */
async function releaseHeldOperation(platform) {
  await screen.findByRole('button', { name: 'Undo' });
  await act(async () => platform.appState.setForeground(false));
  await act(async () => platform.appState.setForeground(true));
}

describe('the removal list', () => {
  it('says when there is nothing to remove', async () => {
    await createStockFixture().renderTab('Today');

    expect(await screen.findByText('Nothing to remove today')).toBeOnTheScreen();
  });

  it('removes a checked term', async () => {
    const { term, platform, getStoredTerm } = await openRemovalList();

    await pressControl(/^Remove Rye bread/, 'checkbox');
    await releaseHeldOperation(platform);

    await waitFor(() =>
      expect(getStoredTerm(term)).toMatchObject({ status: 'removed', quantity: 5 }),
    );
  });

  it("counts a checked term in the day's progress", async () => {
    await openRemovalList();

    await pressControl(/^Remove Rye bread/, 'checkbox');

    expect(await screen.findByText('1 of 1 done')).toBeOnTheScreen();
  });

  it('keeps Undo available after a double tap', async () => {
    const { engine } = await openRemovalList();
    const checkbox = await screen.findByRole('checkbox');

    fireEvent.press(checkbox);
    fireEvent.press(checkbox);

    await screen.findByRole('button', { name: 'Undo' });
    expect(engine.status.getState().heldOpIds).toHaveLength(1);
  });

  it('brings the row back on Undo', async () => {
    await openRemovalList();
    await pressControl(/^Remove Rye bread/, 'checkbox');

    await pressControl('Undo');

    expect(await screen.findByRole('checkbox', { name: /^Remove Rye bread/ })).not.toBeChecked();
  });

  it('confirms an Undo', async () => {
    await openRemovalList();
    await pressControl(/^Remove Rye bread/, 'checkbox');

    await pressControl('Undo');

    expect(await screen.findByText('Undone')).toBeOnTheScreen();
  });

  it('withdraws the actions of an open term that a colleague closes', async () => {
    const { server, term } = await openRemovalList();
    await pressControl(/^Rye bread/);

    await act(async () => server.seedTerm({ ...term, status: 'sold_out' }));

    expect(await screen.findByText(/^A colleague has just dealt with/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Remove 5 pcs' })).toBeNull();
  });

  it('keeps the toast off the keypad of Term entry', async () => {
    const { term, server, platform } = await openRemovalList();
    await act(async () => server.seedCard({ id: term.itemId, barcode: MILK_BARCODE }));
    await pressControl(/^Remove Rye bread/, 'checkbox');
    await screen.findByRole('button', { name: 'Undo' });

    await pressControl('Scan');
    await waitFor(() => expect(platform.camera.isScanning()).toBe(true));
    await act(async () => platform.camera.emitScan(MILK_BARCODE));

    await screen.findByRole('button', { name: 'Add another' });
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('withdraws Undo once the change is released', async () => {
    const { platform } = await openRemovalList();
    await pressControl(/^Remove Rye bread/, 'checkbox');

    await releaseHeldOperation(platform);

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('opens Term entry from "Next date"', async () => {
    await openRemovalList();
    await pressControl(/^Remove Rye bread/, 'checkbox');

    await pressControl('Next date');

    expect(await screen.findByText('Expiry date')).toBeOnTheScreen();
  });

  it('writes off the pieces that were found', async () => {
    const { term, platform, getStoredTerm } = await openRemovalList();
    await pressControl(/Rye bread/);

    await fillField('Pieces found on the shelf', '2');
    await pressControl('Remove 2 pcs');
    await releaseHeldOperation(platform);

    await waitFor(() =>
      expect(getStoredTerm(term)).toMatchObject({ status: 'removed', quantity: 2 }),
    );
  });

  it('marks a term sold out', async () => {
    const { term, platform, getStoredTerm } = await openRemovalList();
    await pressControl(/Rye bread/);

    await pressControl('Sold out');
    await releaseHeldOperation(platform);

    await waitFor(() => expect(getStoredTerm(term).status).toBe('sold_out'));
  });

  it('keeps the row and says why when the phone cannot store the change', async () => {
    const { platform } = await openRemovalList();
    platform.storage.setCapacity(0);

    await pressControl(/^Remove Rye bread/, 'checkbox');

    expect(await screen.findByText(/out of space/)).toBeOnTheScreen();
    await waitFor(() => expect(screen.getByRole('checkbox')).not.toBeChecked());
  });
});

describe('the Discount section', () => {
  async function openDiscountList(termFields = {}) {
    const fixture = createStockFixture();
    const term = fixture.seedStock('Kefir', { daysLeft: 2, section: 'dairy', ...termFields });
    await fixture.renderTab('Today');
    await pressControl(/^Discount/, 'radio');
    return { ...fixture, term };
  }

  it("stores the section's percent with a confirmed price tag", async () => {
    const { term, platform, getStoredTerm } = await openDiscountList();

    await pressControl('Price tag applied: Kefir');
    await releaseHeldOperation(platform);

    await waitFor(() => expect(getStoredTerm(term).discountPercent).toBe(30));
  });

  it('asks to replace a price tag with another percent', async () => {
    await openDiscountList({ discountAppliedAt: '2027-01-09T08:00:00.000Z', discountPercent: 20 });

    expect(await screen.findByText(/Replace the −20% tag/)).toBeOnTheScreen();
  });
});

import { act, screen, waitFor } from '@testing-library/react-native';
import { pressControl } from '../../../dev/testing/render-app';
import { createScanFixture, typeDigits, typeQuantity } from '../../../dev/testing/scanning';

/** Opens the editor of a term of 12 pieces on 19 January. */
async function renderTermEdit() {
  const fixture = createScanFixture();
  const { server, card } = fixture;
  const term = server.seedTerm({ itemId: card.id, expiryDate: '2027-01-19', quantity: 12 });
  server.seedTerm({ itemId: card.id, expiryDate: '2027-01-25', quantity: 3 });
  const session = await fixture.renderSignedIn();
  await pressControl('Terms', 'tab');
  await pressControl(/12 pcs/);
  await pressControl('Edit term');
  return { ...fixture, ...session, term, getStoredTerm: () => server.database.terms.get(term.id) };
}

it('changes the date and the quantity', async () => {
  const { getStoredTerm } = await renderTermEdit();

  await typeDigits('21');
  await typeQuantity(5);
  await pressControl('Save');

  await waitFor(() =>
    expect(getStoredTerm()).toMatchObject({ expiryDate: '2027-01-21', quantity: 5 }),
  );
});

it('queues nothing when nothing changed', async () => {
  const { server, engine } = await renderTermEdit();
  server.setReachable(false);

  await pressControl('Save');

  await screen.findByText('Term updated');
  expect(engine.status.getState().queuedOperations).toEqual([]);
});

it('shows the total when the term moves onto an occupied date', async () => {
  await renderTermEdit();

  await typeDigits('25');

  expect(screen.getByText('3 pcs already on this date · 15 pcs in total')).toBeOnTheScreen();
});

it('deletes the term after a confirmation', async () => {
  const { getStoredTerm } = await renderTermEdit();

  await pressControl('Delete term');
  await pressControl('Delete');

  await waitFor(() => expect(getStoredTerm()).toMatchObject({ deleted: true }));
});

it('says so when a colleague has closed the term meanwhile', async () => {
  const { server, engine, term } = await renderTermEdit();
  await act(async () => {
    server.seedTerm({ ...term, status: 'sold_out' });
    await engine.syncNow();
  });

  await typeQuantity(5);
  await pressControl('Save');

  expect(await screen.findByText('This term was already removed or sold out.')).toBeOnTheScreen();
});

import { act, screen, waitFor } from '@testing-library/react-native';
import { fillField, pressControl } from '../../../dev/testing/render-app';
import { createStockFixture, getVisibleTitles } from '../../../dev/testing/stock-fixture';

async function openTags(role = 'manager') {
  const fixture = createStockFixture({ role });
  const tag = fixture.server.seedTag({ name: 'Promo' });
  const term = fixture.seedStock('Kefir', { tagIds: [tag.id] });
  fixture.seedStock('Bagel');
  await fixture.renderTab('More');
  await pressControl(/Tags/);
  const getStoredTags = () => [...fixture.server.database.tags.values()];
  return { ...fixture, term, getStoredTags };
}

it('creates a tag in a color that is not in use', async () => {
  const { getStoredTags } = await openTags();
  await pressControl('New tag');

  await fillField('Name', ' Shelf B ');
  await pressControl('Save');

  await waitFor(() => expect(getStoredTags()[1]).toMatchObject({ name: 'Shelf B', color: 'blue' }));
});

it('refuses a name that is in use, in any letter case', async () => {
  await openTags();
  await pressControl('New tag');

  await fillField('Name', 'PROMO');
  await pressControl('Save');

  expect(await screen.findByText(/already has a tag with this name/)).toBeOnTheScreen();
});

it('keeps a color that a colleague sets during a rename', async () => {
  const { server, getStoredTags } = await openTags();
  await pressControl('Edit Promo');
  await act(async () => server.seedTag({ ...getStoredTags()[0], color: 'pink' }));

  await fillField('Name', 'Sale');
  await pressControl('Save');

  await waitFor(() => expect(getStoredTags()[0]).toMatchObject({ name: 'Sale', color: 'pink' }));
});

it('renames and recolors a tag', async () => {
  const { getStoredTags } = await openTags();
  await pressControl('Edit Promo');

  await fillField('Name', 'Sale');
  await pressControl('Pink', 'radio');
  await pressControl('Save');

  await waitFor(() => expect(getStoredTags()).toMatchObject([{ name: 'Sale', color: 'pink' }]));
});

it('takes a deleted tag off its terms', async () => {
  const { term, getStoredTerm } = await openTags();
  await pressControl('Edit Promo');

  await pressControl('Delete tag');
  await pressControl('Delete');

  await waitFor(() => expect(getStoredTerm(term).tagIds).toEqual([]));
});

it("opens a tag's terms", async () => {
  await openTags('worker');

  await pressControl(/Promo/);

  await waitFor(() => expect(getVisibleTitles(['Kefir', 'Bagel'])).toEqual(['Kefir']));
});

it('gives a worker no way to change tags', async () => {
  await openTags('worker');

  await screen.findByText(/Your manager creates them/);

  expect(screen.queryByRole('button', { name: /^(New tag|Edit Promo)$/ })).toBeNull();
});

it('keeps the typed name when the user declines to discard it', async () => {
  await openTags();
  await pressControl('New tag');
  await fillField('Name', 'Shelf B');
  await pressControl('Close');

  await pressControl('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Shelf B');
});

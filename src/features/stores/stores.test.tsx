import { act, screen } from '@testing-library/react-native';
import { createAdminFixture } from '../../../dev/testing/more-menu';
import { fillField, pressControl } from '../../../dev/testing/render-app';

it('lists an added store', async () => {
  await createAdminFixture().renderEntry('Stores');
  await pressControl('Add store');
  await fillField('Store name', 'Station Road');

  await pressControl('Save');

  expect(await screen.findByRole('button', { name: /^Station Road/ })).toBeOnTheScreen();
});

it('counts the people of each store', async () => {
  const { server, renderEntry } = createAdminFixture();
  server.seedUser();
  server.seedUser();

  await renderEntry('Stores');

  expect(await screen.findByText(/^2 people · UTC/)).toBeOnTheScreen();
});

it('renames a store without overwriting its other fields', async () => {
  const { store, writes, renderEntry } = createAdminFixture();
  await renderEntry('Stores');
  await pressControl(/^Store 1/);
  await fillField('Store name', '  Station Road ');

  await pressControl('Save');

  await screen.findByText('Station Road saved');
  expect(writes).toEqual([{ id: store.id, name: 'Station Road' }]);
});

it('keeps the input when the server is unreachable', async () => {
  const { server, renderEntry } = createAdminFixture();
  await renderEntry('Stores');
  await pressControl('Add store');
  await fillField('Store name', 'Station Road');
  await act(async () => server.setReachable(false));

  await pressControl('Save');

  expect(await screen.findByText(/^Can’t reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Store name')).toHaveDisplayValue('Station Road');
});

it('offers the upgrade for a second store on the free plan', async () => {
  await createAdminFixture({ plan: 'free' }).renderEntry('Stores');

  await pressControl('Add store');

  expect(screen.getByText('Room for more stores')).toBeOnTheScreen();
});

it('finds one of 500 stores by name', async () => {
  const { server, renderEntry } = createAdminFixture();
  for (let count = 1; count < 500; count += 1) server.seedStore();
  await renderEntry('Stores');

  await fillField('Search stores', '437');

  expect(await screen.findByText('Store 437')).toBeOnTheScreen();
});

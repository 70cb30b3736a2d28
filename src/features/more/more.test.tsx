import { act, screen, waitFor } from '@testing-library/react-native';
import { createAdminFixture } from '../../../dev/testing/more-menu';
import { createAppFixture, pressControl } from '../../../dev/testing/render-app';

const ENTRY_TITLES = [
  'Items',
  'Tags',
  'Insights',
  'Reports',
  'Staff',
  'Stores',
  'Subscription',
  'Settings',
];

it.each([
  ['worker', ['Items', 'Tags', 'Settings']],
  ['manager', ['Items', 'Tags', 'Insights', 'Reports', 'Settings']],
  ['admin', ENTRY_TITLES],
])('lists the entries that the role %s may open', async (role, expectedTitles) => {
  await createAdminFixture({ role }).renderSignedIn();

  await pressControl('More', 'tab');

  await waitFor(() => expect(screen.queryByText('Accounts and roles')).toBeNull());
  expect(ENTRY_TITLES.filter((title) => screen.queryByText(title))).toEqual(expectedTitles);
});

it('names two tags and counts the rest', async () => {
  const { server, renderSignedIn } = createAppFixture();
  for (const name of ['A', 'B', 'C', 'D']) server.seedTag({ name });
  await renderSignedIn();

  await pressControl('More', 'tab');

  expect(screen.getByText('A, B and 2 more')).toBeOnTheScreen();
});

it('replaces an open screen when the role no longer allows it', async () => {
  const { server, user, renderEntry } = createAdminFixture({ role: 'manager' });
  await renderEntry('Reports');

  await act(async () => server.seedUser({ id: user.id, role: 'worker' }));

  expect(await screen.findByText('Not available for your role')).toBeOnTheScreen();
});

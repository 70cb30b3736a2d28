import { getStaffRows, groupStaff } from './staff-list';

const STORES = [
  { id: 'harbour', name: 'Harbour Street' },
  { id: 'market', name: 'Market Square' },
];

const USERS = [
  ['Café worker', 'worker', 'market'],
  ['Worker 10', 'worker', 'harbour'],
  ['Worker 2', 'worker', 'harbour'],
  ['Yard manager', 'manager', 'harbour'],
  ['Owner', 'admin', null],
].map(([displayName, role, storeId], index) => ({
  id: displayName,
  displayName,
  role,
  storeId,
  email: `user${index}@example.com`,
}));

function getRowKeys(query) {
  return getStaffRows(groupStaff(USERS, STORES), query).map(({ key }) => key);
}

it('lists the admins, then each store with its managers first', () => {
  expect(getRowKeys('')).toEqual([
    'admins',
    'Owner',
    'harbour',
    'Yard manager',
    'Worker 2',
    'Worker 10',
    'market',
    'Café worker',
  ]);
});

it.each([
  ['name, without its accent', 'WORKER cafe'],
  ['email', 'user0@'],
  ['store', 'square'],
])('finds a user by %s', (_field, query) => {
  expect(getRowKeys(query)).toEqual(['market', 'Café worker']);
});

import { createAppFixture, pressControl } from './render-app';

/** Opens the More tab and then the entry whose name starts with `title`. */
export async function openMoreEntry(title) {
  await pressControl('More', 'tab');
  await pressControl(new RegExp(`^${title}`));
}

/**
 * A `createAppFixture` for an admin, whose server also answers the chain's management routes.
 * `writes` collects the input of each of their writes.
 */
export function createAdminFixture({ plan = 'paid', role = 'admin' } = {}) {
  const fixture = createAppFixture({ role });
  const { server } = fixture;
  const writes = [];
  server.updateChain({ plan, subscriptionStatus: plan === 'paid' ? 'active' : 'none' });

  function setWriteRoute(route, saveRow) {
    server.setRoute(route, ({ input: { clientOpId, ...input } }) => {
      writes.push(input);
      return saveRow(input);
    });
  }

  server.setRoute('GET /users', ({ database }) => ({
    users: [...database.accounts.values()].map(({ user }) => user).filter(({ active }) => active),
  }));
  const saveUser = ({ password, ...fields }) => server.seedUser(fields);
  setWriteRoute('POST /users', saveUser);
  setWriteRoute('PATCH /users/:id', saveUser);
  setWriteRoute('DELETE /users/:id', ({ id }) => server.seedUser({ id, active: false }));
  setWriteRoute('POST /stores', server.seedStore);
  setWriteRoute('PATCH /stores/:id', server.seedStore);
  setWriteRoute('POST /sections', server.seedSection);
  setWriteRoute('PATCH /sections/:id', server.seedSection);
  setWriteRoute('PUT /sections/order', ({ sectionIds }) => ({
    sections: sectionIds.map((id, sortOrder) => server.seedSection({ id, sortOrder })),
  }));

  /** Renders the app and opens the entry `title` of the More tab. */
  async function renderEntry(title) {
    const session = await fixture.renderSignedIn();
    await openMoreEntry(title);
    return session;
  }

  return { ...fixture, writes, renderEntry };
}

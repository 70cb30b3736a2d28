import { act, screen, waitFor } from '@testing-library/react-native';
import { ProblemError } from '../../../dev/memory-server';
import { createAdminFixture, openMoreEntry } from '../../../dev/testing/more-menu';
import { fillField, pressControl } from '../../../dev/testing/render-app';

async function fillNewUser() {
  await pressControl('Add person');
  await fillField('Name', 'Night worker');
  await fillField('Email', 'night@example.com');
}

async function renderColleague() {
  const fixture = createAdminFixture();
  const colleague = fixture.server.seedUser({ displayName: 'Day worker' });
  await fixture.renderEntry('Staff');
  await pressControl(/Day worker/);
  return { ...fixture, colleague };
}

function refuseRoute(server, route, status, code) {
  server.setRoute(route, () => {
    throw new ProblemError(status, code);
  });
}

describe('the list', () => {
  it('loads by itself when the connection returns', async () => {
    const { server, platform, renderSignedIn } = createAdminFixture();
    await renderSignedIn();
    server.setReachable(false);
    await act(async () => platform.network.setConnected(false));
    await openMoreEntry('Staff');
    await screen.findByText('You’re offline');

    server.setReachable(true);
    await act(async () => platform.network.setConnected(true));

    expect(await screen.findByText('It’s only you so far')).toBeOnTheScreen();
  });

  it('follows a change by another admin', async () => {
    const { server, renderEntry } = createAdminFixture();
    const colleague = server.seedUser();
    await renderEntry('Staff');
    await screen.findByText('Worker');

    await act(async () => server.seedUser({ id: colleague.id, role: 'manager' }));

    expect(await screen.findByText('Manager')).toBeOnTheScreen();
  });

  it('loads on a retry after a server error', async () => {
    const { server, user, renderEntry } = createAdminFixture();
    refuseRoute(server, 'GET /users', 500, 'internal_error');
    await renderEntry('Staff');
    await screen.findByText('Couldn’t load this');
    server.setRoute('GET /users', () => ({ users: [user] }));

    await pressControl('Try again');

    expect(await screen.findByText(user.email)).toBeOnTheScreen();
  });
});

describe('adding a person', () => {
  it('shares the password that the server received', async () => {
    const { platform, writes, renderEntry } = createAdminFixture();
    await renderEntry('Staff');
    await fillNewUser();

    await pressControl('Create account');
    await pressControl('Share sign-in details');

    expect(platform.files.sharedTexts).toEqual([
      expect.stringContaining(`night@example.com\nPassword: ${writes[0].password}`),
    ]);
  });

  it('shows them in the list', async () => {
    await createAdminFixture().renderEntry('Staff');
    await fillNewUser();

    await pressControl('Create account');
    await pressControl('Done');

    expect(await screen.findByRole('button', { name: /Night worker/ })).toBeOnTheScreen();
  });

  it('repeats the clientOpId when an unchanged form is submitted again', async () => {
    const { server, renderEntry } = createAdminFixture();
    const clientOpIds = [];
    server.setRoute('POST /users', ({ input }) => {
      clientOpIds.push(input.clientOpId);
      throw new ProblemError(503, 'service_unavailable');
    });
    await renderEntry('Staff');
    await fillNewUser();
    await pressControl('Create account');
    await screen.findByText(/^The server is busy/);

    await pressControl('Create account');

    await waitFor(() => expect(clientOpIds).toEqual([clientOpIds[0], clientOpIds[0]]));
  });

  it('names an email that is in use', async () => {
    const { server, renderEntry } = createAdminFixture();
    refuseRoute(server, 'POST /users', 409, 'email_in_use');
    await renderEntry('Staff');
    await fillNewUser();

    await pressControl('Create account');

    expect(await screen.findByText('Someone already uses this email.')).toBeOnTheScreen();
  });

  it('offers the upgrade at the limit, before the form opens', async () => {
    const { server, renderEntry } = createAdminFixture({ plan: 'free' });
    for (let count = 1; count < 5; count += 1) server.seedUser();
    await renderEntry('Staff');

    await pressControl('Add person');

    expect(screen.getByText('Room for more people')).toBeOnTheScreen();
  });

  it('keeps the input while the upgrade is offered after plan_limit_reached', async () => {
    const { server, renderEntry } = createAdminFixture({ plan: 'free' });
    refuseRoute(server, 'POST /users', 403, 'plan_limit_reached');
    await renderEntry('Staff');
    await fillNewUser();
    await pressControl('Create account');

    await pressControl('See plans');
    await screen.findByRole('button', { name: 'Upgrade' });
    await pressControl('Back');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Night worker');
  });

  it('asks before the input is discarded', async () => {
    await createAdminFixture().renderEntry('Staff');
    await fillNewUser();

    await pressControl('Back');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });
});

describe('an existing person', () => {
  it('is saved with the changed fields only', async () => {
    const { writes, colleague } = await renderColleague();

    await pressControl(/^Store manager/, 'radio');
    await pressControl('Save');

    await screen.findByText('Day worker saved');
    expect(writes).toEqual([{ id: colleague.id, role: 'manager' }]);
  });

  it('loses the store on becoming an admin', async () => {
    const { writes } = await renderColleague();

    await pressControl(/^Chain admin/, 'radio');
    await pressControl('Save');

    await screen.findByText('Day worker saved');
    expect(writes).toMatchObject([{ role: 'admin', storeId: null }]);
  });

  it('gets a new password that is shown after the reset', async () => {
    const { writes } = await renderColleague();

    await pressControl('Reset password');
    await pressControl('Create new password');

    await screen.findByText('New password');
    expect(screen.getByText(writes[0].password)).toBeOnTheScreen();
  });

  it('leaves the list when deleted', async () => {
    await renderColleague();

    await pressControl('Delete account');
    await pressControl('Delete');

    expect(await screen.findByText('It’s only you so far')).toBeOnTheScreen();
  });

  it('cannot be deleted by themselves', async () => {
    await createAdminFixture().renderEntry('Staff');

    await pressControl(/\(you\)/);

    expect(screen.getByText(/^This is your own account/)).toBeOnTheScreen();
    expect(screen.queryByText('Delete account')).toBeNull();
  });
});

import { act, screen, waitFor } from '@testing-library/react-native';
import { ProblemError } from '../../../dev/memory-server';
import { createAppFixture, pressControl } from '../../../dev/testing/render-app';
import { buildOperation } from '../../../dev/testing/sync-fixture';
import { ShelfIndex } from '../../sync/shelf';

async function renderWithCard() {
  const fixture = createAppFixture();
  const card = fixture.server.seedCard({ title: 'Whole milk' });
  const { engine } = await fixture.renderSignedIn();
  const fields = { itemId: card.id, expiryDate: '2027-01-20', quantity: 5, tagIds: [] };
  const saveTerm = () => act(() => engine.enqueue(buildOperation('createTerm', fields)));
  return { ...fixture, saveTerm };
}

async function renderWithUnsentTerm() {
  const fixture = await renderWithCard();
  await act(async () => fixture.platform.network.setConnected(false));
  await fixture.saveTerm();
  return fixture;
}

async function renderWithRefusedTerm(code = 'quantity_limit_exceeded') {
  const fixture = await renderWithCard();
  fixture.server.setRoute('POST /terms', () => {
    throw new ProblemError(422, code);
  });
  await fixture.saveTerm();
  await pressControl(/^1 change wasn’t saved/);
  return fixture;
}

async function pressSignOut() {
  await pressControl('More', 'tab');
  await pressControl(/^Settings/);
  await pressControl('Sign out');
}

it('lists an unsent change with its date and quantity', async () => {
  await renderWithUnsentTerm();

  await pressControl('Offline. 1 change will be sent later.');

  expect(await screen.findByText('New term · 20 Jan · 5 pcs')).toBeOnTheScreen();
});

it('says that the server is unreachable when Send now fails', async () => {
  const { server } = await renderWithUnsentTerm();
  server.setReachable(false);
  await pressControl('Sync status: Offline');

  await pressControl('Send now');

  expect(await screen.findByText(/^Can’t reach the server/)).toBeOnTheScreen();
});

describe('a refused change', () => {
  it('shows the reason', async () => {
    await renderWithRefusedTerm();

    expect(await screen.findByText(/^A term can hold at most/)).toBeOnTheScreen();
  });

  it('can be sent again', async () => {
    const { server } = await renderWithRefusedTerm();
    server.setRoute('POST /terms', null);

    await pressControl('Send again');

    await waitFor(() => expect(server.database.terms.size).toBe(1));
  });

  it('offers no resend when the refusal is permanent', async () => {
    await renderWithRefusedTerm('term_closed');

    await screen.findByRole('button', { name: 'Dismiss' });
    expect(screen.queryByRole('button', { name: 'Send again' })).toBeNull();
  });

  it('can be dismissed', async () => {
    await renderWithRefusedTerm();

    await pressControl('Dismiss');

    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  });
});

describe('signing out with an unsent change', () => {
  it('lists the change and asks', async () => {
    await renderWithUnsentTerm();

    await pressSignOut();

    expect(await screen.findByText('New term · 20 Jan · 5 pcs')).toBeOnTheScreen();
  });

  it('opens the sign-in screen after the user discards it', async () => {
    await renderWithUnsentTerm();
    await pressSignOut();

    await pressControl('Discard and sign out');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

describe('after a screen fails to render', () => {
  async function renderWithCrash() {
    const fixture = await renderWithUnsentTerm();
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const getRound = jest.spyOn(ShelfIndex.prototype, 'getRound').mockImplementation(() => {
      throw new Error('The query failed.');
    });
    await fixture.saveTerm();
    await screen.findByText('Something went wrong');
    getRound.mockRestore();
    consoleError.mockRestore();
    return fixture;
  }

  it('reports the error', async () => {
    const { platform } = await renderWithCrash();

    expect(platform.recordedErrors).toEqual([new Error('The query failed.')]);
  });

  it('recovers with the queue intact', async () => {
    await renderWithCrash();

    await pressControl('Back to the app');

    expect(await screen.findByText('Offline. 2 changes will be sent later.')).toBeOnTheScreen();
  });
});

import { fireEventAsync, render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import { createAppClient } from '../../src/auth/app-client';
import { createClientDependencies } from '../../src/auth/client-dependencies';
import { createMemoryServer, SEEDED_PASSWORD } from '../memory-server';
import { createMemoryPlatform } from '../stand-ins/memory-platform';

export const TODAY = '2027-01-10';

/**
 * Creates an in-memory server with a chain and one user, and a phone. Seed what the test needs,
 * then call `renderSignedIn`. Rendering again after `screen.unmount()` restarts the app.
 */
export function createAppFixture({ role = 'worker', locale = {} } = {}) {
  const server = createMemoryServer(() => new Date(`${TODAY}T08:00:00Z`));
  const seededChain = server.seedChain();
  const user = server.seedUser({ role });
  const platform = createMemoryPlatform(locale);

  function createClient() {
    const { fetch, createHubConnection } = server;
    return createAppClient({ ...createClientDependencies(platform), fetch, createHubConnection });
  }

  /** Renders the app with whatever session the phone has stored. */
  async function renderApp() {
    const client = createClient();
    render(<App platform={platform} client={client} />);
    await screen.findAllByRole('heading');
    return client;
  }

  /** Renders the app on Home. */
  async function renderSignedIn() {
    const signInClient = createClient();
    await signInClient.signIn(user.email, SEEDED_PASSWORD);
    await signInClient.stop();
    const client = await renderApp();
    await screen.findAllByRole('tab');
    return { client, engine: client.session.getState().engine };
  }

  return { ...seededChain, server, user, platform, renderApp, renderSignedIn };
}

/** Waits for a control and presses it. */
export async function pressControl(name, role = 'button') {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

/** Waits for a text field and replaces its text. */
export async function fillField(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

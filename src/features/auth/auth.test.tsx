import { screen } from '@testing-library/react-native';
import { SEEDED_PASSWORD } from '../../../dev/memory-server';
import { createAppFixture, fillField, pressControl } from '../../../dev/testing/render-app';

async function submitSignIn(email, password) {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressControl('Sign in');
}

async function fillChainForm(email) {
  await pressControl('Create chain');
  await fillField('Chain name', 'Corner Shop');
  await fillField('First store', 'Store 1');
  await fillField('Your name', 'Owner');
  await fillField('Email', email);
  await fillField('Password', 'owner-password');
}

describe('sign in', () => {
  it('says that the credentials are wrong', async () => {
    const { renderApp, user } = createAppFixture();
    await renderApp();

    await submitSignIn(user.email, 'wrong-password');

    expect(await screen.findByText('Wrong email or password.')).toBeOnTheScreen();
  });

  it('names an invalid email beside its field', async () => {
    await createAppFixture().renderApp();

    await submitSignIn('worker', SEEDED_PASSWORD);

    expect(await screen.findByText(/^Enter an email like/)).toBeOnTheScreen();
  });

  it('opens Home on a retry after the server was unreachable', async () => {
    const { renderApp, server, user } = createAppFixture();
    await renderApp();
    server.setReachable(false);
    await submitSignIn(user.email, SEEDED_PASSWORD);
    await screen.findByText(/^Can’t reach the server/);

    server.setReachable(true);
    await pressControl('Try again');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('follows the language of the device', async () => {
    await createAppFixture({ locale: { languageTag: 'ru-KZ' } }).renderApp();

    expect(await screen.findByRole('button', { name: 'Войти' })).toBeOnTheScreen();
  });
});

describe('create chain', () => {
  it('says beside the field that the email is in use', async () => {
    const { renderApp, user } = createAppFixture();
    await renderApp();
    await fillChainForm(user.email);

    await pressControl('Create chain');

    expect(await screen.findByText('Someone already uses this email.')).toBeOnTheScreen();
  });

  it('asks before going back discards the form', async () => {
    await createAppFixture().renderApp();
    await fillChainForm('owner@example.com');

    await pressControl('Back');

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';
import { createAdminFixture, openMoreEntry } from '../../../dev/testing/more-menu';
import { fillField, pressControl } from '../../../dev/testing/render-app';
import { SEEDED_PASSWORD } from '../../../dev/memory-server';

describe('removal criteria', () => {
  it('are not offered to a worker', async () => {
    await createAdminFixture({ role: 'worker' }).renderEntry('Settings');

    expect(screen.queryByText('Removal criteria')).toBeNull();
  });

  it('count the terms that the typed days would remove today', async () => {
    const { server, renderEntry } = createAdminFixture({ role: 'manager' });
    const itemId = server.seedCard().id;
    for (const expiryDate of ['2027-01-10', '2027-01-12', '2027-01-13'])
      server.seedTerm({ itemId, expiryDate });
    await renderEntry('Settings');
    await pressControl(/^Removal criteria/);

    await fillField('Days before expiry', '2');

    expect(screen.getByText('2 terms to remove today')).toBeOnTheScreen();
  });

  it('show in Settings once saved', async () => {
    await createAdminFixture({ role: 'manager' }).renderEntry('Settings');
    await pressControl(/^Removal criteria/);
    await fillField('Days before expiry', '2');

    await pressControl('Save');

    expect(
      await screen.findByRole('button', { name: /Remove 2 days before expiry/ }),
    ).toBeOnTheScreen();
  });
});

describe('appearance', () => {
  it('applies the theme to system dialogs', async () => {
    const { platform, renderEntry } = createAdminFixture({ role: 'worker' });
    await renderEntry('Settings');

    await pressControl('Dark', 'radio');

    expect(platform.appearance.appliedThemes.at(-1)).toBe('dark');
  });

  it('keeps the theme after a restart', async () => {
    const { renderEntry, renderApp } = createAdminFixture({ role: 'worker' });
    await renderEntry('Settings');
    await pressControl('Dark', 'radio');

    await screen.unmountAsync();
    await renderApp();
    await openMoreEntry('Settings');

    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });

  it('says so when a choice cannot be stored', async () => {
    const { renderEntry, platform } = createAdminFixture({ role: 'worker' });
    await renderEntry('Settings');
    platform.storage.setCapacity(0);

    await pressControl('Dark', 'radio');

    expect(await screen.findByText(/the phone is out of space/)).toBeOnTheScreen();
  });
});

describe('change password', () => {
  async function submitPasswords(currentPassword, newPassword) {
    await createAdminFixture({ role: 'worker' }).renderEntry('Settings');
    await pressControl(/^Change password/);
    await fillField('Current password', currentPassword);
    await fillField('New password', newPassword);
    await pressControl('Save');
  }

  it('confirms the change', async () => {
    await submitPasswords(SEEDED_PASSWORD, 'another password');

    expect(await screen.findByText('Password changed')).toBeOnTheScreen();
  });

  it('names a wrong current password', async () => {
    await submitPasswords('wrong password', 'another password');

    expect(await screen.findByText('That isn’t your current password.')).toBeOnTheScreen();
  });

  it('refuses a short new password', async () => {
    await submitPasswords(SEEDED_PASSWORD, 'short');

    expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
  });
});

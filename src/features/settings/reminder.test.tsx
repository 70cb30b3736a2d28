import { act, screen, waitFor } from '@testing-library/react-native';
import { openMoreEntry } from '../../../dev/testing/more-menu';
import { createAppFixture, fillField, pressControl } from '../../../dev/testing/render-app';

async function renderSettings(fixture = createAppFixture()) {
  await fixture.renderSignedIn();
  await openMoreEntry('Settings');
  return { ...fixture, reminders: fixture.platform.reminders };
}

const toggleReminder = () => pressControl('Daily reminder', 'switch');

it('schedules the reminder once notifications are allowed', async () => {
  const { reminders } = await renderSettings();

  await toggleReminder();

  expect(reminders.getScheduledReminder()).toMatchObject({ time: '08:00' });
});

it('reschedules the reminder at the picked time', async () => {
  const { reminders } = await renderSettings();
  await toggleReminder();

  await pressControl(/^Reminder time/);
  await fillField('Reminder time', '06:45');
  await pressControl('OK');

  expect(reminders.getScheduledReminder().time).toBe('06:45');
});

it('cancels the reminder when it is switched off', async () => {
  const { reminders } = await renderSettings();
  await toggleReminder();

  await toggleReminder();

  expect(reminders.getScheduledReminder()).toBeNull();
});

it('schedules the reminder again on each start', async () => {
  const { reminders, renderApp } = await renderSettings();
  await toggleReminder();
  await screen.unmountAsync();
  await reminders.cancelDaily();

  await renderApp();

  await waitFor(() => expect(reminders.getScheduledReminder()).not.toBeNull());
});

it('reschedules the reminder in a newly selected language', async () => {
  const { reminders } = await renderSettings();
  await toggleReminder();

  await pressControl(/^Language/);
  await pressControl('Русский', 'radio');

  expect(reminders.getScheduledReminder().title).toBe('Пора на обход');
});

it.each(['blocked', 'requestable'])(
  'disables the switch and explains why after a prompt that ends %s',
  async (status) => {
    const { reminders } = await renderSettings();
    reminders.permission.setPromptResult(status);

    await toggleReminder();

    expect(screen.getByRole('switch', { name: 'Daily reminder' })).toBeDisabled();
    expect(screen.getByText(/^Notifications are turned off/)).toBeOnTheScreen();
    expect(reminders.getScheduledReminder()).toBeNull();
  },
);

it('enables the switch after notifications are allowed in the system settings', async () => {
  const fixture = createAppFixture();
  const { reminders, appState } = fixture.platform;
  reminders.permission.setStatus('blocked');
  await renderSettings(fixture);
  await pressControl(/^Open settings/);

  await act(async () => appState.setForeground(false));
  reminders.permission.setStatus('granted');
  await act(async () => appState.setForeground(true));

  expect(screen.getByRole('switch', { name: 'Daily reminder' })).toBeEnabled();
});

describe('a tap on the reminder', () => {
  const findTodayTab = () => screen.findByRole('tab', { name: /^Today/, selected: true });

  it('opens Today when it launched the app', async () => {
    const { platform, renderSignedIn } = createAppFixture();
    platform.reminders.emitTap();

    await renderSignedIn();

    expect(await findTodayTab()).toBeOnTheScreen();
  });

  it('opens Today from a pushed screen, also the second time', async () => {
    const { reminders } = await renderSettings();
    await act(async () => reminders.emitTap());
    await openMoreEntry('Settings');

    await act(async () => reminders.emitTap());

    expect(await findTodayTab()).toBeOnTheScreen();
  });

  it('asks before it closes a form with unsaved input', async () => {
    const { reminders } = await renderSettings();
    await pressControl(/^Change password/);
    await fillField('Current password', 'typed');

    await act(async () => reminders.emitTap());

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });
});

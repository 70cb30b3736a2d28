import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { fillField, pressControl } from '../../../dev/testing/render-app';
import { createScanFixture, MILK_BARCODE, typeDigits } from '../../../dev/testing/scanning';

const SCALE_LABEL = '2302148210869';
const OTHER_SCALE_LABEL = '2302148200006';

function findHeading(name) {
  return screen.findByRole('heading', { name });
}

describe('camera', () => {
  afterEach(() => jest.spyOn(Date, 'now').mockRestore());

  it('opens a known card while offline', async () => {
    const { server, openScan, scanCode } = createScanFixture();
    await openScan();
    server.setReachable(false);

    await scanCode(MILK_BARCODE);

    expect(await findHeading('Whole milk')).toBeOnTheScreen();
  });

  it('gives one haptic signal for a package that is in several frames', async () => {
    const { platform, openScan } = createScanFixture();
    await openScan();
    await waitFor(() => expect(platform.camera.isScanning()).toBe(true));

    await act(async () => [1, 2, 3].forEach(() => platform.camera.emitScan(MILK_BARCODE)));

    expect(platform.haptics.playedEffects.filter((effect) => effect === 'impact')).toHaveLength(1);
  });

  it('reads the package that is still in view after a save only on request', async () => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    const { renderAfterScan, scanCode } = createScanFixture();
    await renderAfterScan();
    await typeDigits('20');
    await pressControl('Save');

    await scanCode(MILK_BARCODE);
    await pressControl('Scan this item again');

    expect(await findHeading('Whole milk')).toBeOnTheScreen();
  });

  it('keeps scanning after an ordinary web address', async () => {
    const { platform, renderAfterScan } = createScanFixture();

    await renderAfterScan('https://example.com/recipes');

    expect(platform.camera.isScanning()).toBe(true);
  });

  it('stops in the background', async () => {
    const { platform, openScan } = createScanFixture();
    await openScan();
    await waitFor(() => expect(platform.camera.isScanning()).toBe(true));

    await act(async () => platform.appState.setForeground(false));

    expect(platform.camera.isScanning()).toBe(false);
  });

  it('turns the torch on', async () => {
    const { platform, openScan } = createScanFixture();
    await openScan();

    await pressControl('Turn the torch on');

    expect(platform.camera.isTorchOn()).toBe(true);
  });

  it('says so when the device has no camera', async () => {
    const { platform, openScan } = createScanFixture();
    platform.camera.setError('no_camera');

    await openScan();

    expect(await findHeading('No camera on this device')).toBeOnTheScreen();
  });

  it('starts on a retry after a failure', async () => {
    const { platform, openScan } = createScanFixture();
    platform.camera.setError('camera_failed');
    await openScan();
    await findHeading('The camera didn’t start');
    platform.camera.setError(null);

    await pressControl('Try again');

    expect(platform.camera.isScanning()).toBe(true);
  });
});

describe('permission', () => {
  async function openScanWithStatus(status) {
    const { platform, openScan } = createScanFixture();
    platform.camera.permission.setStatus(status);
    await openScan();
    return platform;
  }

  it('explains the camera before the system prompt', async () => {
    const { camera } = await openScanWithStatus('requestable');

    expect(await findHeading('Let the camera do the typing')).toBeOnTheScreen();
    expect(await camera.permission.getStatus()).toBe('requestable');
  });

  it('starts the camera when the prompt is accepted', async () => {
    const { camera } = await openScanWithStatus('requestable');

    await pressControl('Continue');

    await waitFor(() => expect(camera.isScanning()).toBe(true));
  });

  it('offers the settings when the prompt is declined', async () => {
    const { camera } = await openScanWithStatus('requestable');
    camera.permission.setPromptResult('requestable');

    await pressControl('Continue');
    await pressControl('Open settings');

    expect(camera.permission.getOpenSettingsCount()).toBe(1);
  });

  it('starts the camera on return from the settings', async () => {
    const { camera, appState } = await openScanWithStatus('blocked');
    await findHeading('Camera access is off');

    await act(async () => appState.setForeground(false));
    camera.permission.setStatus('granted');
    await act(async () => appState.setForeground(true));

    await waitFor(() => expect(camera.isScanning()).toBe(true));
  });
});

describe('typed codes', () => {
  it('opens the card for a code from a hardware scanner', async () => {
    await createScanFixture().openScan();

    await fireEventAsync(await screen.findByLabelText('Hardware scanner input'), 'submitEditing', {
      nativeEvent: { text: `]E0${MILK_BARCODE}` },
    });

    expect(await findHeading('Whole milk')).toBeOnTheScreen();
  });

  it('waits for a hardware scanner without the soft keyboard', async () => {
    await createScanFixture().openScan();

    const input = await screen.findByLabelText('Hardware scanner input');

    expect(input).toHaveProp('showSoftInputOnFocus', false);
  });

  it('accepts digits typed in their printed groups', async () => {
    await createScanFixture().openScan();

    await pressControl('Enter manually');
    await fillField('Barcode', '4 044782 317112');
    await pressControl('Continue');

    expect(await findHeading('Whole milk')).toBeOnTheScreen();
  });

  it('refuses text that is not a barcode', async () => {
    await createScanFixture().openScan();

    await pressControl('Enter manually');
    await fillField('Barcode', 'www.example.com');
    await pressControl('Continue');

    expect(await screen.findByText(/^That isn’t an item’s barcode/)).toBeOnTheScreen();
  });
});

describe('Find item', () => {
  it('opens Term entry for a card found by its PLU', async () => {
    await createScanFixture().openScan();

    await pressControl('Find item');
    await fillField('Search title or PLU', '10432');
    await pressControl(/Whole milk/);

    expect(await findHeading('Whole milk')).toBeOnTheScreen();
  });

  it('creates a card with the searched title and no barcode', async () => {
    const { openScan, findStoredCard } = createScanFixture();
    await openScan();

    await pressControl('Find item');
    await fillField('Search title or PLU', 'Cinnamon knot');
    await pressControl('New item');
    await pressControl('Save');

    await waitFor(() => expect(findStoredCard('Cinnamon knot')).toMatchObject({ barcode: null }));
  });
});

describe('scale labels', () => {
  it('opens a card that is sold by weight for another of its labels', async () => {
    const card = { title: 'Ribeye', barcode: SCALE_LABEL, variableMeasurePrefix: '2302148' };

    await createScanFixture({ card }).renderAfterScan(OTHER_SCALE_LABEL);

    expect(await findHeading('Ribeye')).toBeOnTheScreen();
  });

  it.each([
    [OTHER_SCALE_LABEL, '2302148'],
    ['2302149300005', '230214'],
  ])('gives the card chosen for label %s the prefix %s', async (label, expectedPrefix) => {
    const fixture = createScanFixture({ card: { title: 'Ribeye', barcode: SCALE_LABEL } });
    await fixture.renderAfterScan(label);

    await pressControl(/Ribeye/);

    await waitFor(() =>
      expect(fixture.findStoredCard('Ribeye').variableMeasurePrefix).toBe(expectedPrefix),
    );
  });

  it('creates a second card for a store code that only shares a prefix', async () => {
    const fixture = createScanFixture({ card: { barcode: '2000000000015' } });
    await fixture.renderAfterScan('2000000000022');

    await pressControl('No, it’s a new item');
    await fillField('Title', 'Seeded roll');
    await pressControl('Save');

    await waitFor(() => expect(fixture.server.database.cards.size).toBe(2));
  });
});

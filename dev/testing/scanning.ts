import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createAppFixture, pressControl } from './render-app';

export const MILK_BARCODE = '4044782317112';

/** An app fixture with a card "Whole milk" in Dairy, which is discounted by 30% for 3 days. */
export function createScanFixture({ card: cardFields = {}, ...options } = {}) {
  const fixture = createAppFixture(options);
  const { server, platform, sections } = fixture;
  server.seedSection({ id: sections.dairy.id, discountDays: 3, discountPercent: 30 });
  const card = server.seedCard({
    title: 'Whole milk',
    barcode: MILK_BARCODE,
    plu: '10432',
    sectionId: sections.dairy.id,
    ...cardFields,
  });

  async function openScan() {
    const session = await fixture.renderSignedIn();
    await pressControl('Scan');
    return session;
  }

  /** Delivers `text` as one camera frame, once the scanner runs. */
  async function scanCode(text) {
    await waitFor(() => expect(platform.camera.isScanning()).toBe(true));
    await act(async () => platform.camera.emitScan(text));
  }

  /** Renders the app and scans `text`. */
  async function renderAfterScan(text = card.barcode) {
    const session = await openScan();
    await scanCode(text);
    return session;
  }

  return {
    ...fixture,
    card,
    openScan,
    scanCode,
    renderAfterScan,
    getStoredTerms: () => [...server.database.terms.values()],
    findStoredCard: (title) =>
      [...server.database.cards.values()].find((row) => row.title === title),
  };
}

/** Presses the keys of Term entry's keypad. */
export async function typeDigits(digits) {
  for (const digit of digits) await fireEventAsync.press(await screen.findByLabelText(digit));
}

export async function typeQuantity(quantity) {
  await pressControl(/^Quantity:/);
  await typeDigits(String(quantity));
}

/** Confirms the open date or time picker with `value`. */
export async function confirmPicker(value) {
  await fireEventAsync.changeText(await screen.findByTestId('date-time-picker'), value);
  await pressControl('OK');
}

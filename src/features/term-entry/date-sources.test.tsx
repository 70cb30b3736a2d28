import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressControl } from '../../../dev/testing/render-app';
import {
  confirmPicker,
  createScanFixture,
  MILK_BARCODE,
  typeDigits,
} from '../../../dev/testing/scanning';

const GTIN = `(01)0${MILK_BARCODE}`;
const CARD_WITH_SHELF_LIFE = { shelfLife: { amount: 10, unit: 'days' } };

describe('barcode', () => {
  it('fills in and marks an expiry date', async () => {
    await createScanFixture().renderAfterScan(`${GTIN}(17)270215`);

    expect(await screen.findByText('15.02.2027')).toBeOnTheScreen();
    expect(screen.getByText('Read from the barcode')).toBeOnTheScreen();
  });

  it('drops the mark when another date is typed', async () => {
    await createScanFixture().renderAfterScan(`${GTIN}(17)270215`);

    await typeDigits('20');

    expect(screen.queryByText('Read from the barcode')).toBeNull();
  });

  it('adds the shelf life to a production date', async () => {
    await createScanFixture({ card: CARD_WITH_SHELF_LIFE }).renderAfterScan(`${GTIN}(11)270105`);

    expect(await screen.findByText('15.01.2027')).toBeOnTheScreen();
  });

  it('takes no date from a production date in the future', async () => {
    await createScanFixture({ card: CARD_WITH_SHELF_LIFE }).renderAfterScan(`${GTIN}(11)270111`);

    expect(await screen.findByText('DD.MM.YYYY')).toBeOnTheScreen();
  });

  it('passes a production date to the calculator when the card has no shelf life', async () => {
    await createScanFixture().renderAfterScan(`${GTIN}(11)270105`);

    await pressControl('Calculator');

    expect(screen.getByLabelText('Production date: Tuesday, 5 January')).toBeOnTheScreen();
  });
});

describe('calendar', () => {
  it('fills in the picked date', async () => {
    await createScanFixture().renderAfterScan();

    await pressControl('Calendar');
    await confirmPicker('2027-06-30');

    expect(screen.getByText('30.06.2027')).toBeOnTheScreen();
  });
});

describe('calculator', () => {
  async function renderCalculator(card = {}) {
    const fixture = createScanFixture({ card });
    await fixture.renderAfterScan();
    await pressControl('Calculator');
    return fixture;
  }

  it('needs only the production date when the card has a shelf life', async () => {
    await renderCalculator(CARD_WITH_SHELF_LIFE);

    await pressControl('Yesterday', 'checkbox');
    await pressControl('Use this date');

    expect(await screen.findByText('19.01.2027')).toBeOnTheScreen();
  });

  it('counts hours from the production time', async () => {
    await renderCalculator({ shelfLife: { amount: 36, unit: 'hours' } });

    await pressControl('Yesterday', 'checkbox');
    await pressControl(/^Production time/);
    await confirmPicker('20:00');
    await pressControl('Use this date');

    expect(await screen.findByText('11.01.2027')).toBeOnTheScreen();
  });

  it('stores the shelf life on the card', async () => {
    const { findStoredCard } = await renderCalculator();

    await fillField('Shelf life', '6');
    await pressControl('Months', 'radio');
    await pressControl('Use this date');

    await waitFor(() =>
      expect(findStoredCard('Whole milk').shelfLife).toEqual({ amount: 6, unit: 'months' }),
    );
  });

  it('rejects a production date later than today', async () => {
    await renderCalculator(CARD_WITH_SHELF_LIFE);

    await pressControl(/^Production date/);
    await confirmPicker('2027-01-11');

    expect(screen.getByText(/can’t be later than today/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Use this date' })).toBeDisabled();
  });
});

describe('photo', () => {
  async function renderAfterPhoto(recognizedText) {
    const { platform, renderAfterScan } = createScanFixture();
    platform.textRecognizer.setText(recognizedText);
    await renderAfterScan();
    await pressControl('Photo');
    await pressControl('Take photo');
    return platform;
  }

  it('fills in the candidate that the user picks', async () => {
    await renderAfterPhoto('10/08/2027 18:15 C22');

    await pressControl(/Friday, 8 October/);

    expect(screen.getByText('08.10.2027')).toBeOnTheScreen();
  });

  it('waits for confirmation of a single candidate', async () => {
    await renderAfterPhoto('EXP 15MAR27');

    await screen.findByRole('button', { name: /Monday, 15 March/ });

    expect(screen.queryByText('15.03.2027')).toBeNull();
  });

  it.each([
    ['MFG 05.01.2027', /^No date found/],
    [null, /^This phone couldn’t read the photo/],
  ])('offers the keypad when recognition gives %p', async (recognizedText, message) => {
    await renderAfterPhoto(recognizedText);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Type the date' })).toBeOnTheScreen();
  });

  it('deletes the photo after recognition', async () => {
    const { photos } = await renderAfterPhoto('EXP 15MAR27');

    await screen.findByText(/^Tap the date/);

    expect(photos.blobs.size).toBe(0);
  });
});

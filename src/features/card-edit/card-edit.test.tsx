import { act, screen, waitFor } from '@testing-library/react-native';
import { ProblemError } from '../../../dev/memory-server';
import { fillField, pressControl } from '../../../dev/testing/render-app';
import { createScanFixture, MILK_BARCODE } from '../../../dev/testing/scanning';

const NEW_BARCODE = '4600000000017';

async function renderNewCard(barcode = NEW_BARCODE, options = {}) {
  const fixture = createScanFixture(options);
  await fixture.renderAfterScan(barcode);
  await fillField('Title', 'Kefir');
  return fixture;
}

async function saveAndExpectCard({ findStoredCard }, expectedFields, title = 'Kefir') {
  await pressControl('Save');
  await waitFor(() => expect(findStoredCard(title)).toMatchObject(expectedFields));
}

describe('lookup', () => {
  it('prefills the card', async () => {
    const { server, renderAfterScan } = createScanFixture();
    server.seedProduct(NEW_BARCODE, { title: 'Goat milk', plu: '20101' });

    await renderAfterScan(NEW_BARCODE);

    expect(await screen.findByDisplayValue('Goat milk')).toBeOnTheScreen();
    expect(screen.getByLabelText('PLU')).toHaveDisplayValue('20101');
  });

  it('leaves a blank card with the barcode when the server is unreachable', async () => {
    const { server, openScan, scanCode } = createScanFixture();
    await openScan();
    server.setReachable(false);

    await scanCode(NEW_BARCODE);

    await screen.findByText(/^New barcode/);
    expect(screen.getByLabelText('Barcode')).toHaveDisplayValue(NEW_BARCODE);
  });

  it('keeps a title that was typed before a slow answer', async () => {
    const { server, renderAfterScan } = createScanFixture();
    let answerLookup;
    const product = new Promise((resolve) => (answerLookup = resolve));
    server.setRoute('GET /lookup/:id', () => product);
    await renderAfterScan(NEW_BARCODE);
    await fillField('Title', 'Kefir');

    answerLookup({ title: 'Goat milk', plu: null, photoUrl: null });

    await screen.findByText(/^Filled in from/);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Kefir');
  });
});

describe('new card', () => {
  it('stores every field', async () => {
    const fixture = await renderNewCard();

    await fillField('PLU', '0042');
    await pressControl('Section: Other');
    await pressControl('Bakery', 'radio');
    await fillField('Shelf life', '36');
    await pressControl('Hours', 'radio');

    await saveAndExpectCard(fixture, {
      barcode: NEW_BARCODE,
      plu: '0042',
      sectionId: fixture.sections.bakery.id,
      shelfLife: { amount: 36, unit: 'hours' },
    });
  });

  it('continues to Term entry with the scanned date', async () => {
    await renderNewCard(`(01)0${NEW_BARCODE}(17)270215`);

    await pressControl('Save');

    expect(await screen.findByText('15.02.2027')).toBeOnTheScreen();
  });

  it('requires a title', async () => {
    await renderNewCard();

    await fillField('Title', '  ');
    await pressControl('Save');

    expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
  });

  it('stays open with an invalid shelf life', async () => {
    await renderNewCard();

    await fillField('Shelf life', '1.5');
    await pressControl('Save');

    expect(screen.getByText('Enter a whole number from 1 to 9,999.')).toBeOnTheScreen();
  });

  it('asks before discarding the input', async () => {
    await renderNewCard();

    await pressControl('Back');

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });

  it('opens the card that already has the barcode', async () => {
    await renderNewCard();

    await fillField('Barcode', `0${MILK_BARCODE}`);
    await pressControl('Save');
    await pressControl('Open that item');

    expect(await screen.findByRole('heading', { name: 'Whole milk' })).toBeOnTheScreen();
  });

  it('is corrected and resent after a refusal', async () => {
    const fixture = await renderNewCard();
    fixture.server.setRoute('POST /cards', () => {
      throw new ProblemError(400, 'validation_failed');
    });
    await pressControl('Save');
    await screen.findByRole('heading', { name: 'This item isn’t in the catalog' });
    await pressControl(/wasn’t saved/);
    fixture.server.setRoute('POST /cards', null);

    await pressControl('Edit');

    await saveAndExpectCard(fixture, { barcode: NEW_BARCODE });
  });
});

describe('Sold by weight', () => {
  it('is not offered for an ordinary barcode', async () => {
    await renderNewCard();

    expect(screen.queryByRole('switch')).toBeNull();
  });

  it('stores the first 7 digits by default', async () => {
    const fixture = await renderNewCard('2302148210869');

    await pressControl('Sold by weight', 'switch');

    await saveAndExpectCard(fixture, { variableMeasurePrefix: '2302148' });
  });

  it('counts the chosen length on the 13-digit form of a UPC label', async () => {
    const fixture = await renderNewCard('212345008991');

    await pressControl('Sold by weight', 'switch');
    await pressControl('6 digits', 'radio');

    await saveAndExpectCard(fixture, { variableMeasurePrefix: '021234' });
  });

  it('names the card that already has the prefix', async () => {
    const card = { title: 'Ribeye', barcode: '2302148210869', variableMeasurePrefix: '2302148' };
    await renderNewCard(NEW_BARCODE, { card });

    await fillField('Barcode', '2302148200006');
    await pressControl('Sold by weight', 'switch');

    expect(await screen.findByText('Already belongs to “Ribeye”.')).toBeOnTheScreen();
  });
});

describe('photo', () => {
  it('uploads a picture from the camera', async () => {
    const fixture = await renderNewCard();

    await pressControl('Camera');
    await pressControl('Take photo');

    await saveAndExpectCard(fixture, { photoUrl: expect.stringMatching(/^\/media\//) });
  });

  it('deletes the file of a picture that is replaced', async () => {
    const { platform } = await renderNewCard();

    await pressControl('Gallery');
    await pressControl('Gallery');

    expect([...platform.photos.blobs.keys()]).toEqual(['photo-2.jpg']);
  });

  it('deletes the file when the card is discarded', async () => {
    const { platform } = await renderNewCard();
    await pressControl('Gallery');

    await pressControl('Back');
    await pressControl('Leave');

    await waitFor(() => expect(platform.photos.blobs.size).toBe(0));
  });

  it('says so when the gallery fails', async () => {
    const { platform } = await renderNewCard();
    platform.photos.setGalleryOutcome('failed');

    await pressControl('Gallery');

    expect(await screen.findByText(/^That picture couldn’t be opened/)).toBeOnTheScreen();
  });
});

describe('existing card', () => {
  async function renderEditor(card = {}) {
    const fixture = createScanFixture({ card });
    await fixture.renderAfterScan();
    await pressControl('Edit item');
    return fixture;
  }

  it('keeps a field that a colleague changed meanwhile', async () => {
    const fixture = await renderEditor({ shelfLife: { amount: 5, unit: 'days' } });
    const shelfLife = { amount: 7, unit: 'days' };
    await act(async () => fixture.server.seedCard({ id: fixture.card.id, shelfLife }));

    await fillField('Title', 'Kefir');

    await saveAndExpectCard(fixture, { shelfLife });
  });

  it('removes the photo', async () => {
    const fixture = await renderEditor({ photoUrl: '/media/milk' });

    await pressControl('Remove photo');

    await saveAndExpectCard(fixture, { photoUrl: null }, 'Whole milk');
  });

  it('takes a new barcode from the camera', async () => {
    const fixture = await renderEditor();

    await pressControl('Scan the barcode');
    await fixture.scanCode(`(01)0${NEW_BARCODE}(10)A17`);

    await saveAndExpectCard(fixture, { barcode: NEW_BARCODE }, 'Whole milk');
  });
});

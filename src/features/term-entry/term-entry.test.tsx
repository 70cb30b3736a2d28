import { act, screen, waitFor } from '@testing-library/react-native';
import { ProblemError } from '../../../dev/memory-server';
import { pressControl } from '../../../dev/testing/render-app';
import { createScanFixture, typeDigits, typeQuantity } from '../../../dev/testing/scanning';

async function renderTermEntry({ shelfTerm = null, ...options } = {}) {
  const fixture = createScanFixture(options);
  const term = shelfTerm && fixture.server.seedTerm({ itemId: fixture.card.id, ...shelfTerm });
  return { ...fixture, term, ...(await fixture.renderAfterScan()) };
}

function waitForTerms({ getStoredTerms }, expectedTerms) {
  return waitFor(() => expect(getStoredTerms()).toMatchObject(expectedTerms));
}

describe('date', () => {
  it.each([
    ['08', 'Friday, 8 January · 2 days ago', 'Expired'],
    ['10', 'Sunday, 10 January · today', 'To remove'],
    ['13', 'Wednesday, 13 January · in 3 days', 'Discount −30%'],
    ['150328', 'Wednesday, 15 March 2028 · in 430 days', 'In date'],
  ])('shows %s in words with its status', async (digits, words, status) => {
    await renderTermEntry();

    await typeDigits(digits);

    expect(screen.getByText(words)).toBeOnTheScreen();
    expect(screen.getByText(status)).toBeOnTheScreen();
  });

  it('follows a month-first region', async () => {
    await renderTermEntry({ locale: { dateOrder: 'MDY' } });

    await typeDigits('0315');

    expect(screen.getByText('03/15/2027')).toBeOnTheScreen();
  });

  it.each([
    ['150', /^Keep typing/],
    ['3102', /^There is no such date/],
    ['110137', /^That’s over 10 years away/],
  ])('disables Save for %s and says why', async (digits, reason) => {
    await renderTermEntry();

    await typeDigits(digits);

    expect(screen.getByText(reason)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('save', () => {
  it('stores the date, quantity and tags', async () => {
    const fixture = createScanFixture();
    const tag = fixture.server.seedTag({ name: 'Promo' });
    await fixture.renderAfterScan();

    await typeDigits('20');
    await typeQuantity(12);
    await pressControl('Choose tags');
    await pressControl('Promo', 'checkbox');
    await pressControl('Done');
    await pressControl('Save');

    await waitForTerms(fixture, [{ expiryDate: '2027-01-20', quantity: 12, tagIds: [tag.id] }]);
  });

  it('returns to Scan without the server', async () => {
    const { server } = await renderTermEntry();
    server.setReachable(false);

    await typeDigits('28');
    await pressControl('Save');

    expect(await screen.findByText('Saved · 28 Jan · 1 pc')).toBeOnTheScreen();
  });

  it('keeps the input when the phone cannot store it', async () => {
    const { platform } = await renderTermEntry();
    await typeDigits('20');
    platform.storage.setCapacity(0);

    await pressControl('Save');

    expect(await screen.findByText(/the phone is out of space/)).toBeOnTheScreen();
    expect(screen.getByText('20.01.2027')).toBeOnTheScreen();
  });

  it('refuses a quantity of zero', async () => {
    await renderTermEntry();

    await typeDigits('20');
    await typeQuantity(0);

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('asks before discarding a typed date', async () => {
    await renderTermEntry();

    await typeDigits('20');
    await pressControl('Back');

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });

  it('resends a refused term from its prefilled form', async () => {
    const fixture = await renderTermEntry();
    fixture.server.setRoute('POST /terms', () => {
      throw new ProblemError(400, 'validation_failed');
    });
    await typeDigits('20');
    await typeQuantity(7);
    await pressControl('Save');
    await pressControl(/wasn’t saved/);
    fixture.server.setRoute('POST /terms', null);

    await pressControl('Edit');
    await pressControl('Save');

    await waitForTerms(fixture, [{ expiryDate: '2027-01-20', quantity: 7 }]);
    expect(fixture.engine.status.getState().notices).toEqual([]);
  });
});

describe('Add another', () => {
  async function renderWithFinishedRow() {
    const fixture = await renderTermEntry();
    await typeDigits('20');
    await pressControl('Add another');
    return fixture;
  }

  it('confirms the finished row above the keypad', async () => {
    await renderWithFinishedRow();

    expect(screen.getByText('Added 20 Jan · 1 pc. Type the next date.')).toBeOnTheScreen();
  });

  it('saves several terms at once', async () => {
    const fixture = await renderWithFinishedRow();

    await typeDigits('25');
    await pressControl('Save 2 terms');

    await waitForTerms(fixture, [{ expiryDate: '2027-01-20' }, { expiryDate: '2027-01-25' }]);
  });

  it('leaves out a last row that is blank', async () => {
    const fixture = await renderWithFinishedRow();

    await pressControl('Save 1 term');

    await waitForTerms(fixture, [{ expiryDate: '2027-01-20' }]);
  });

  it('disables Save while the last row is unfinished', async () => {
    await renderWithFinishedRow();

    await typeDigits('150');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('changes a finished row', async () => {
    const fixture = await renderWithFinishedRow();

    await pressControl('Change 20 Jan · 1 pc');
    await typeQuantity(9);
    await pressControl('Save');

    await waitForTerms(fixture, [{ expiryDate: '2027-01-20', quantity: 9 }]);
  });

  it('removes a finished row', async () => {
    const fixture = await renderWithFinishedRow();

    await typeDigits('25');
    await pressControl('Remove 20 Jan · 1 pc');
    await pressControl('Save');

    await waitForTerms(fixture, [{ expiryDate: '2027-01-25' }]);
  });
});

describe('On the shelf', () => {
  const shelfTerm = { expiryDate: '2027-01-19', quantity: 12 };

  it('shows the resulting total for a date that exists', async () => {
    await renderTermEntry({ shelfTerm });

    await typeDigits('19');
    await typeQuantity(8);

    expect(screen.getByText('12 pcs already on this date · 20 pcs in total')).toBeOnTheScreen();
  });

  it('refuses a total over the limit', async () => {
    await renderTermEntry({ shelfTerm: { ...shelfTerm, quantity: 1_000_000 } });

    await typeDigits('19');

    expect(screen.getByText('A date can hold at most 1,000,000 pieces.')).toBeOnTheScreen();
  });

  it('replaces the quantity in a recount', async () => {
    const fixture = await renderTermEntry({ shelfTerm });

    await pressControl('Recount 19 Jan · 12 pcs', 'checkbox');
    await typeDigits('9');
    await pressControl('Save');

    await waitForTerms(fixture, [{ quantity: 9 }]);
  });

  it('turns a typed row of the same date into the recount', async () => {
    const fixture = await renderTermEntry({ shelfTerm });
    await typeDigits('19');

    await pressControl(/^Recount 19 Jan/, 'checkbox');
    await typeDigits('9');
    await pressControl('Save');

    await waitForTerms(fixture, [{ quantity: 9 }]);
  });

  it('keeps the pieces that a colleague adds during a recount', async () => {
    const fixture = await renderTermEntry({ shelfTerm });
    await pressControl(/^Recount 19 Jan/, 'checkbox');
    await act(async () => fixture.server.seedTerm({ ...fixture.term, quantity: 22 }));
    await screen.findByText('19 Jan · 22 pcs');

    await typeDigits('9');
    await pressControl('Save');

    await waitForTerms(fixture, [{ quantity: 19 }]);
  });
});

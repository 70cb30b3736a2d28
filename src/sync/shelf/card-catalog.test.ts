import { createShelfFixture } from '../../../dev/testing/shelf-fixture';

const SCALE_LABEL = '2302148210869';

function searchCards(shelf, query) {
  return shelf.searchCards(query).map(({ card }) => card);
}

describe('card search', () => {
  it.each([
    ['молоко', 'Молоко'],
    ['creme', 'Crème'],
    ['milk whole', 'Whole milk'],
  ])('finds "%s" in "%s"', (query, title) => {
    const { shelf, addCard } = createShelfFixture();
    const card = addCard({ title });
    addCard({ title: 'Oat milk' });

    expect(searchCards(shelf, query)).toEqual([card]);
  });

  it('lists all cards by title for an empty query', () => {
    const { shelf, addCard } = createShelfFixture();
    for (const title of ['Fig', 'Éclair', 'dates']) addCard({ title });

    expect(searchCards(shelf, ' ').map(({ title }) => title)).toEqual(['dates', 'Éclair', 'Fig']);
  });

  it('puts the card with exactly that PLU first', () => {
    const { shelf, addCard } = createShelfFixture();
    const partialMatch = addCard({ title: 'Apple', plu: '1420' });
    const exactMatch = addCard({ title: 'Pear', plu: '42' });

    expect(searchCards(shelf, '42')).toEqual([exactMatch, partialMatch]);
  });

  it('drops a deleted card', () => {
    const { shelf, data, addCard } = createShelfFixture();
    const [deleted, kept] = [addCard({ plu: '1' }), addCard({ plu: '11' })];
    shelf.searchCards('');

    data.deleteRow('cards', deleted.id);

    expect(searchCards(shelf, '1')).toEqual([kept]);
  });
});

describe('barcode lookup', () => {
  it.each([
    ['050000463916', '0050000463916'],
    ['02345673', '023456000073'],
  ])('finds the card of %s by %s', (barcode, scannedBarcode) => {
    const { shelf, addCard } = createShelfFixture();
    const card = addCard({ barcode });

    expect(shelf.findCardByBarcode(scannedBarcode)).toBe(card);
  });

  it('matches a scale label to the card that is sold by weight', () => {
    const { shelf, addCard } = createShelfFixture();
    const card = addCard({ barcode: '2302148200006', variableMeasurePrefix: '2302148' });

    expect(shelf.findCardByBarcode(SCALE_LABEL)).toBe(card);
  });

  it('prefers the exact barcode to a prefix', () => {
    const { shelf, addCard } = createShelfFixture();
    addCard({ barcode: '2302148200006', variableMeasurePrefix: '2302148' });
    const card = addCard({ barcode: SCALE_LABEL });

    expect(shelf.findCardByBarcode(SCALE_LABEL)).toBe(card);
  });

  it('prefers the longest prefix', () => {
    const { shelf, addCard } = createShelfFixture();
    addCard({ barcode: '2302148210005', variableMeasurePrefix: '230214' });
    const card = addCard({ barcode: '2302148200006', variableMeasurePrefix: '23021482' });

    expect(shelf.findCardByBarcode(SCALE_LABEL)).toBe(card);
  });

  it('keeps store codes with a common prefix apart', () => {
    const { shelf, addCard } = createShelfFixture();
    addCard({ barcode: '2000000000015' });

    expect(shelf.findCardByBarcode('2000000000022')).toBeUndefined();
  });

  it('offers the cards that share the prefix of an unknown label, closest first', () => {
    const { shelf, addCard } = createShelfFixture();
    const barcodes = ['2302149000000', '2302148200006', '2399999000000'];
    const [distant, close] = barcodes.map((barcode) => addCard({ barcode }));

    expect(shelf.findCardsSharingPrefix(SCALE_LABEL)).toEqual([close, distant]);
  });

  it("forgets a card's previous barcode", () => {
    const { shelf, data, addCard } = createShelfFixture();
    const card = addCard({ barcode: '111' });
    shelf.findCardByBarcode('111');

    data.saveRows('cards', [{ ...card, barcode: '222' }]);

    expect(shelf.findCardByBarcode('111')).toBeUndefined();
  });

  it('stops offering a card whose scale label was replaced', () => {
    const { shelf, data, addCard } = createShelfFixture();
    const card = addCard({ barcode: '2302148200006' });
    shelf.findCardsSharingPrefix(SCALE_LABEL);

    data.saveRows('cards', [{ ...card, barcode: '222' }]);

    expect(shelf.findCardsSharingPrefix(SCALE_LABEL)).toEqual([]);
  });

  it('offers a card whose scale label has 12 digits', () => {
    const { shelf, addCard } = createShelfFixture();
    const card = addCard({ barcode: '212345000007' });

    expect(shelf.findCardsSharingPrefix('0212345001509')).toEqual([card]);
  });

  it("keeps a colleague's card when the queued duplicate is merged away", () => {
    const { shelf, data, addCard } = createShelfFixture();
    const [queued, stored] = [addCard({ barcode: '111' }), addCard({ barcode: '111' })];
    shelf.findCardByBarcode('111');

    data.deleteRow('cards', queued.id);

    expect(shelf.findCardByBarcode('111')).toBe(stored);
  });
});

describe('background indexing', () => {
  const CARD_COUNT = 1_200;

  function createLargeCatalog() {
    const fixture = createShelfFixture();
    const titles = Array.from({ length: CARD_COUNT }, (_, index) => `${(index * 7) % CARD_COUNT}`);
    for (const title of titles) fixture.addCard({ title });
    return { ...fixture, sortedTitles: [...titles].sort() };
  }

  it.each([0, 4, Infinity])('gives a complete, sorted result after %d chunks', (chunkCount) => {
    const { shelf, scheduledTasks, sortedTitles } = createLargeCatalog();

    for (let index = 0; index < chunkCount && scheduledTasks.length > 0; index += 1) {
      scheduledTasks.shift()();
    }

    expect(searchCards(shelf, '').map(({ title }) => title)).toEqual(sortedTitles);
  });

  it('stops when the index is disposed', () => {
    const { shelf, scheduledTasks } = createLargeCatalog();

    shelf.dispose();

    expect(scheduledTasks).toEqual([]);
  });
});

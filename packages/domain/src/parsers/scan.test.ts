import fc from 'fast-check';
import { getBarcodeKey } from '../barcodes';
import { isIsoDate } from '../dates';
import { LIMITS } from '../limits';
import { parseScan } from './scan';

const GS = '\u001d';
const TODAY = '2027-01-10';
const BARCODE = '4044782317112';
const GTIN_ELEMENT = `010${BARCODE}`;

function getScannedKey(text: string): string {
  return getBarcodeKey(parseScan(text, TODAY).barcode);
}

describe('parseScan with a plain barcode', () => {
  it.each([
    ['a wrong check digit', '4600000000017'],
    ['EAN-8', '96385074'],
    ['UPC-A', '050000463916'],
    ['ITF-14', '15000159407233'],
    ['ITF-14 that starts like AI 01', '01234567890128'],
    ['a scale label', '2302148210869'],
    ['a store code with letters', 'DELI-0042'],
  ])('keeps %s as it was read', (_, barcode) => {
    expect(parseScan(barcode, TODAY)).toEqual({ barcode });
  });

  it('strips the symbology identifier and line ending that a hardware scanner adds', () => {
    expect(parseScan(`]E0${BARCODE}\r\n`, TODAY)).toEqual({ barcode: BARCODE });
  });

  it.each([
    ['050000463916', '0050000463916'],
    ['02345673', '023456000073'],
    ['02345673', '(01)00023456000073'],
    ['96385074', '0100000096385074'],
  ])('gives %s and %s one key', (first, second) => {
    expect(getScannedKey(first)).toBe(getScannedKey(second));
  });

  it('gives two store codes with prefix 2 different keys', () => {
    expect(getScannedKey('2000000000015')).not.toBe(getScannedKey('2000000000022'));
  });
});

describe('parseScan with GS1 elements', () => {
  it.each([
    `${GS}${GTIN_ELEMENT}17270101`,
    `]d2${GTIN_ELEMENT}17270101`,
    `]C1${GTIN_ELEMENT}17270101`,
    `]d2${GS}${GTIN_ELEMENT}17270101`,
    `${GTIN_ELEMENT}17270101`,
    `17270101${GTIN_ELEMENT}`,
    `${GTIN_ELEMENT}310300025017270101`,
    `${GTIN_ELEMENT}${GS}17270101${GS}`,
    `${GTIN_ELEMENT}70032701011830`,
    `020${BARCODE}172701013712`,
    '(01)04044782317112(17)270101',
    '(01) 04044782317112 (10) A17 (17) 270101',
  ])('reads the barcode and expiry date of %j', (text) => {
    expect(parseScan(text, TODAY)).toEqual({ barcode: BARCODE, expiryDate: '2027-01-01' });
  });

  it('reads a date that follows a separated lot number', () => {
    expect(parseScan(`0107032069804988100329${GS}15270526`, TODAY).expiryDate).toBe('2027-05-26');
  });

  it('reads no date when the separator after the lot number was dropped', () => {
    expect(parseScan('010703206980498810032915270526', TODAY)).toEqual({
      barcode: '7032069804988',
    });
  });

  it('reads day 00 as the last day of the month', () => {
    expect(parseScan('(01)38425876095074(17)280200', TODAY)).toEqual({
      barcode: '38425876095074',
      expiryDate: '2028-02-29',
    });
  });

  it.each(['(17)270229', '(17)271301', '(17)2701', '(17)270229(15)270301', '(13)270105'])(
    'reads the barcode and no date from %s',
    (elements) => {
      expect(parseScan(`(01)95012345678903${elements}`, TODAY)).toEqual({
        barcode: '95012345678903',
      });
    },
  );

  it('reads AI 11 as the production date', () => {
    expect(parseScan('(01)12345678901231(11)270105', TODAY)).toEqual({
      barcode: '12345678901231',
      productionDate: '2027-01-05',
    });
  });

  it.each([
    ['(16)270104(15)270103(7003)2701021200(17)270101', '2027-01-01'],
    ['(16)270104(15)270103(7003)2701021200', '2027-01-02'],
    ['(16)270104(15)270103', '2027-01-03'],
    ['(16)270104', '2027-01-04'],
  ])('takes the expiry date of %s by precedence', (elements, expected) => {
    expect(parseScan(`(01)0${BARCODE}${elements}`, TODAY).expiryDate).toBe(expected);
  });

  it.each([
    ['770101', '2077-01-01'],
    ['780101', '1978-01-01'],
  ])('resolves the two-digit year of %s to %s', (value, expected) => {
    expect(parseScan(`${GTIN_ELEMENT}17${value}`, TODAY).expiryDate).toBe(expected);
  });

  it('prefers AI 01 to AI 02', () => {
    expect(parseScan(`(02)12345678901231(01)0${BARCODE}`, TODAY).barcode).toBe(BARCODE);
  });

  it.each(['5<pGKy', '5(17)2', '17270101'])('ignores the serial number %s', (serialNumber) => {
    expect(parseScan(`010467054017609921${serialNumber}${GS}93dGVz`, TODAY)).toEqual({
      barcode: '4670540176099',
    });
  });
});

describe('parseScan with a GS1 Digital Link', () => {
  it.each([
    'https://example.com/01/05051277937280/10/101150200?17=270505&90=A46',
    'HTTPS://EXAMPLE.COM/01/05051277937280/10/101150200?17=270505&90=A46',
    'http://shop.example.org:8080/en/01/p/01/05051277937280?linkType=all&17=270505#top',
    'https://example.com/01/5051277937280?15=270505',
    ']Q1https://example.com/01/05051277937280/?17=270505',
  ])('reads %s', (text) => {
    expect(parseScan(text, TODAY)).toEqual({ barcode: '5051277937280', expiryDate: '2027-05-05' });
  });
});

describe('parseScan with a code that identifies no item', () => {
  it.each([
    'https://example.com/recipes',
    'https://example.com/news/01/20270115',
    'https://example.com/search?q=/01/05051277937280',
    'www.example.com',
    'example.com/win',
    'WIFI:S:Store;T:WPA;P:secret;;',
    'BEGIN:VCARD\nFN:Supplier\nEND:VCARD',
    ']C100340123450000000017',
    '(00)340123450000000017',
    '  ',
    '7'.repeat(LIMITS.barcodeLength.max + 1),
  ])('ignores %j', (text) => {
    expect(parseScan(text, TODAY)).toBeNull();
  });
});

describe('parseScan with arbitrary text', () => {
  const fragmentArbitrary = fc.oneof(
    fc.constantFrom(GS, ']d2', GTIN_ELEMENT, '(17)', '(11)', '17', '11', '7003', '?17=', '&11='),
    fc.stringMatching(/^[0-9]{2}[01][0-9][0-3][0-9]$/),
    fc.string({ unit: 'binary', maxLength: 6 }),
  );
  const textArbitrary = fc
    .tuple(
      fc.constantFrom('', `${GTIN_ELEMENT}17`, `(01)0${BARCODE}`, `https://a.b/01/0${BARCODE}`),
      fc.array(fragmentArbitrary, { maxLength: 6 }),
    )
    .map(([prefix, fragments]) => prefix + fragments.join(''));

  it('never throws or returns an impossible date', () => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        const result = parseScan(text, TODAY);
        return [result?.expiryDate, result?.productionDate].filter(Boolean).every(isIsoDate);
      }),
      { seed: 3, numRuns: 3000 },
    );
  });
});

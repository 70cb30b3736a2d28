import { getBarcodeKey, getVariableMeasurePrefix, isVariableMeasurePrefixOf } from '.';

describe('getBarcodeKey', () => {
  it('accepts a wrong check digit', () => {
    expect(getBarcodeKey('4600000000017')).toBe('4600000000017');
  });

  it.each([
    ['050000463916', '0050000463916'],
    ['4044782317112', '04044782317112'],
    ['02345673', '023456000073'],
    ['2345673', '023456000073'],
    ['04252614', '042100005264'],
    ['01234531', '012300000451'],
    ['01234543', '012340000053'],
    [' ABC-1 ', 'ABC-1'],
  ])('gives "%s" and "%s" one key', (first, second) => {
    expect(getBarcodeKey(first)).toBe(getBarcodeKey(second));
  });

  it('does not expand a short code that is not a valid UPC-E', () => {
    expect(getBarcodeKey('02345674')).toBe('2345674');
  });

  it('keeps store codes with the prefix 2 apart', () => {
    expect(getBarcodeKey('2000000000015')).not.toBe(getBarcodeKey('2000000000022'));
  });
});

describe('getVariableMeasurePrefix', () => {
  it.each(['2302148210869', '2302148200006'])('gives the scale label %s its item part', (label) => {
    expect(getVariableMeasurePrefix(label)).toBe('2302148');
  });

  it('reads a 12-digit label in its 13-digit form', () => {
    expect(getVariableMeasurePrefix('212345012349')).toBe('0212345');
  });

  it('is null for an ordinary barcode', () => {
    expect(getVariableMeasurePrefix('4044782317112')).toBeNull();
  });
});

it.each([
  ['230214', true],
  ['23021482', true],
  ['23021', false],
  ['2302149', false],
])('isVariableMeasurePrefixOf(%s) is %s', (prefix, expected) => {
  expect(isVariableMeasurePrefixOf(prefix, '2302148210869')).toBe(expected);
});

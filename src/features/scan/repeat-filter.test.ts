import { createRepeatFilter, REPEAT_TIMEOUT_MS } from './repeat-filter';

const MILK = { barcode: '4044782317112' };

function createFilterAfter(scan) {
  let timeMs = 0;
  const filter = createRepeatFilter(() => timeMs);
  filter.acceptScan(scan);
  return { filter, advanceTime: (durationMs) => (timeMs += durationMs) };
}

it('ignores a package for as long as it stays in view', () => {
  const { filter, advanceTime } = createFilterAfter(MILK);

  const results = [1, 2, 3].map(() => {
    advanceTime(REPEAT_TIMEOUT_MS - 1);
    return filter.acceptScan(MILK);
  });

  expect(results).toEqual([false, false, false]);
});

it('accepts a package again after it has been out of view', () => {
  const { filter, advanceTime } = createFilterAfter(MILK);

  advanceTime(REPEAT_TIMEOUT_MS);

  expect(filter.acceptScan(MILK)).toBe(true);
});

it('does not count the time during which the camera was paused', () => {
  const { filter, advanceTime } = createFilterAfter(MILK);

  advanceTime(10 * REPEAT_TIMEOUT_MS);
  filter.restartTimeout();

  expect(filter.acceptScan(MILK)).toBe(false);
});

it('accepts another item at once', () => {
  const { filter } = createFilterAfter(MILK);

  expect(filter.acceptScan({ barcode: '4600000000017' })).toBe(true);
});

it('ignores the plain barcode of a package whose dated code was read', () => {
  const { filter } = createFilterAfter({ ...MILK, expiryDate: '2027-01-15' });

  expect(filter.acceptScan({ barcode: `0${MILK.barcode}` })).toBe(false);
});

it('accepts the same item with another date at once', () => {
  const { filter } = createFilterAfter({ ...MILK, expiryDate: '2027-01-15' });

  expect(filter.acceptScan({ ...MILK, expiryDate: '2027-01-20' })).toBe(true);
});

import { getPresetPeriod } from './report-options';

it.each([
  ['next7Days', '2027-01-10', '2027-01-10', '2027-01-17'],
  ['last7Days', '2027-01-03', '2026-12-28', '2027-01-03'],
  ['thisMonth', '2027-01-10', '2027-01-01', '2027-01-10'],
  ['lastMonth', '2027-01-10', '2026-12-01', '2026-12-31'],
  ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
])('resolves %s on %s', (preset, today, from, to) => {
  expect(getPresetPeriod(preset, today)).toEqual({ from, to });
});

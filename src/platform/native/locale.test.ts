import { getLocales } from 'expo-localization';
import { createNativeLocale } from './locale';

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(),
  getCalendars: () => [{ timeZone: 'Europe/Berlin' }],
}));

it.each([
  ['en-US', 'US', 'MDY'],
  ['en-US', 'DE', 'DMY'],
  ['ru', null, 'DMY'],
])('gives language %s in region %s the date order %s', (languageTag, regionCode, dateOrder) => {
  (getLocales as jest.Mock).mockReturnValue([{ languageTag, regionCode }]);

  expect(createNativeLocale().getDeviceLocale()).toEqual({
    languageTag,
    dateOrder,
    timeZone: 'Europe/Berlin',
  });
});

import { getCalendars, getLocales } from 'expo-localization';
import { getDateOrder, type Locale } from '../locale';

export function createNativeLocale(): Locale {
  return {
    getDeviceLocale() {
      const { languageTag, regionCode } = getLocales()[0];
      const timeZone = getCalendars()[0].timeZone ?? 'UTC';
      return { languageTag, dateOrder: getDateOrder(regionCode), timeZone };
    },
  };
}

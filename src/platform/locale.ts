export interface DeviceLocale {
  /** The BCP 47 tag of the preferred language, such as `ru-RU`. */
  languageTag: string;
  /** The order of day and month in the device's region. */
  dateOrder: 'DMY' | 'MDY';
  /** An IANA time zone name. */
  timeZone: string;
}

export interface Locale {
  getDeviceLocale(): DeviceLocale;
}

const MONTH_FIRST_REGIONS = ['US', 'AS', 'FM', 'GU', 'MH', 'MP', 'PH', 'PR', 'PW', 'UM', 'VI'];

/** `regionCode` is an ISO 3166-1 alpha-2 code. An unknown region is day first. */
export function getDateOrder(regionCode: string | null): DeviceLocale['dateOrder'] {
  return regionCode !== null && MONTH_FIRST_REGIONS.includes(regionCode) ? 'MDY' : 'DMY';
}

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

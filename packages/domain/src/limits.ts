/** Input bounds. Forms, request schemas and database constraints all read them from here. */
export const LIMITS = {
  quantity: { min: 1, max: 1_000_000 },
  removalLeadDays: { min: 0, max: 30 },
  discountDays: { min: 0, max: 60 },
  discountPercent: { min: 0, max: 90 },
  shelfLifeAmount: { min: 1, max: 9_999 },
  passwordLength: { min: 8, max: 200 },
  titleLength: { min: 1, max: 120 },
  tagNameLength: { min: 1, max: 30 },
  /** Names of chains, stores, sections and users. */
  nameLength: { min: 1, max: 80 },
  emailLength: { max: 254 },
  barcodeLength: { max: 128 },
  pluLength: { max: 32 },
  tagsPerTerm: { max: 50 },
  operationsPerBatch: { max: 25 },
  expiryYearsAhead: 10,
  photoBytes: 15 * 1024 * 1024,
  photoPixels: 60_000_000,
  importBytes: 20 * 1024 * 1024,
  importRows: 200_000,
  importNewSections: 200,
  freePlan: { storeCount: 1, activeUserCount: 5 },
} as const;

/** The number of days for which a closed term stays in `/sync` and in the app's cache. */
export const CLOSED_TERM_RETENTION_DAYS = 7;

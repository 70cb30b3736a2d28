const DIGITS_PATTERN = /^\d+$/;
const UPC_E_LENGTH = 8;

export const VARIABLE_MEASURE_PREFIX_LENGTHS = [6, 7, 8] as const;
export const DEFAULT_VARIABLE_MEASURE_PREFIX_LENGTH = 7;

function stripLeadingZeros(digits: string): string {
  return digits.replace(/^0+(?=\d)/, '');
}

/** Checks the GS1 modulo-10 digit at the end of `digits`. */
export function hasValidCheckDigit(digits: string): boolean {
  let sum = 0;
  for (let index = 0; index < digits.length; index += 1) {
    const weight = (digits.length - index) % 2 === 0 ? 3 : 1;
    sum += Number(digits[index]) * weight;
  }
  return sum % 10 === 0;
}

/** The sixth data digit of a UPC-E code says where its suppressed zeros belong. */
function expandUpcE(upcE: string): string {
  const data = upcE.slice(1, 7);
  const checkDigit = upcE.slice(7);
  const mode = Number(data[5]);
  if (mode <= 2) return `0${data.slice(0, 2)}${mode}0000${data.slice(2, 5)}${checkDigit}`;
  if (mode <= 4) return `0${data.slice(0, mode)}00000${data.slice(mode, 5)}${checkDigit}`;
  return `0${data.slice(0, 5)}0000${mode}${checkDigit}`;
}

/**
 * Returns the value by which barcodes are compared. Scanners and spreadsheets disagree on leading
 * zeros and on UPC-E expansion, so all such forms of one code share a key.
 */
export function getBarcodeKey(barcode: string): string {
  const text = barcode.trim();
  if (!DIGITS_PATTERN.test(text)) return text;

  const digits = stripLeadingZeros(text);
  if (digits.length >= UPC_E_LENGTH) return digits;

  const upcA = expandUpcE(digits.padStart(UPC_E_LENGTH, '0'));
  return hasValidCheckDigit(upcA) ? stripLeadingZeros(upcA) : digits;
}

/** Returns the 13-digit form of a code that starts with 02 or 20 to 29, and otherwise null. */
export function getInStoreCode(barcode: string): string | null {
  const code = getBarcodeKey(barcode).padStart(13, '0');
  return /^(02|2\d)\d{11}$/.test(code) ? code : null;
}

/** Returns the digits that identify the item on a scale label, or null for any other barcode. */
export function getVariableMeasurePrefix(
  barcode: string,
  length: number = DEFAULT_VARIABLE_MEASURE_PREFIX_LENGTH,
): string | null {
  return getInStoreCode(barcode)?.slice(0, length) ?? null;
}

/** True when `prefix` is the first 6, 7 or 8 digits of the scale label `barcode`. */
export function isVariableMeasurePrefixOf(prefix: string, barcode: string): boolean {
  return VARIABLE_MEASURE_PREFIX_LENGTHS.some(
    (length) => getVariableMeasurePrefix(barcode, length) === prefix,
  );
}

import type { IsoDate } from '../dates';
import { LIMITS } from '../limits';
import {
  GROUP_SEPARATOR,
  parseBracketedElements,
  parseDigitalLink,
  parseElementString,
  type Gs1Elements,
} from './gs1';
import { createDateOrMonthEnd, expandYear } from './partial-dates';

export interface ScanResult {
  barcode: string;
  expiryDate?: IsoDate;
  productionDate?: IsoDate;
}

/** In order of precedence: expiry date, expiry time, best before, sell by. */
const EXPIRY_AIS = ['17', '7003', '15', '16'];
const PRODUCTION_AI = '11';

const SYMBOLOGY_IDENTIFIER_PATTERN = /^\][A-Za-z]\d/;
/** GS1-128, GS1 DataMatrix, GS1 QR Code, GS1 DataBar and GS1 DotCode. */
const GS1_SYMBOLOGY_PATTERN = /^\](C1|d2|Q3|e0|J1)/;
const BRACKETED_AI_PATTERN = /^\(\d{2,4}\)/;
const WEB_ADDRESS_PATTERN = /^([a-z]+:\/\/|www\.|[a-z\d.-]+\.[a-z]{2,}\/)/i;
const QR_ACTION_PATTERN = /^(mailto|tel|sms|smsto|geo|wifi|mecard|matmsg|begin):/i;
const PRINTABLE_TEXT_PATTERN = /^[ -~\u00a0-\uffff]+$/;

/** Parses YYMMDD, which AI 7003 follows with HHMM. */
function parseGs1Date(value: string | undefined, today: IsoDate): IsoDate | null {
  const [, year, month, day] = /^(\d\d)(\d\d)(\d\d)(?:\d{4})?$/.exec(value ?? '') ?? [];
  if (!year) return null;
  return createDateOrMonthEnd({
    year: expandYear(year, today),
    month: Number(month),
    day: Number(day),
  });
}

function toScanResult(elements: Gs1Elements, today: IsoDate): ScanResult | null {
  const gtin = elements.get('01') ?? elements.get('02');
  if (!gtin || !/^\d{8,14}$/.test(gtin)) return null;

  const expiryValue = EXPIRY_AIS.map((ai) => elements.get(ai)).find(Boolean);
  const expiryDate = parseGs1Date(expiryValue, today);
  const productionDate = parseGs1Date(elements.get(PRODUCTION_AI), today);
  return {
    // Without its padding zero, the GTIN is the EAN-13 that is printed on the package.
    barcode: gtin.replace(/^0(?=\d{13})/, ''),
    ...(expiryDate && { expiryDate }),
    ...(productionDate && { productionDate }),
  };
}

function isPlainBarcode(text: string): boolean {
  return (
    text.length <= LIMITS.barcodeLength.max &&
    PRINTABLE_TEXT_PATTERN.test(text) &&
    !QR_ACTION_PATTERN.test(text)
  );
}

/**
 * Extracts the item's barcode and dates from a scanner's raw text. Returns null for a code that
 * identifies no item, such as an ordinary web address or a pallet label. Check digits are not
 * enforced.
 */
export function parseScan(text: string, today: IsoDate): ScanResult | null {
  const rawText = text.trim();
  const data = rawText.replace(SYMBOLOGY_IDENTIFIER_PATTERN, '').trim();
  if (WEB_ADDRESS_PATTERN.test(data)) return toScanResult(parseDigitalLink(data), today);
  if (BRACKETED_AI_PATTERN.test(data)) return toScanResult(parseBracketedElements(data), today);

  const gs1Result = toScanResult(parseElementString(data), today);
  if (gs1Result) return gs1Result;

  const isGs1 = GS1_SYMBOLOGY_PATTERN.test(rawText) || data.includes(GROUP_SEPARATOR);
  return !isGs1 && isPlainBarcode(data) ? { barcode: data } : null;
}

import { hasValidCheckDigit } from '../barcodes';

/** Values by GS1 Application Identifier (AI). */
export type Gs1Elements = Map<string, string>;

/** The GS character, which ends a variable-length element. */
export const GROUP_SEPARATOR = '\u001d';

const GTIN_LENGTH = 14;

/** The AIs that the GS1 Syntax Dictionary flags as predefined length. They need no separator. */
const PREDEFINED_LENGTH_PATTERNS = [
  /^(00)(\d{18})/,
  /^(0[1-3])(\d{14})/,
  /^(1[1-35-7])(\d{6})/,
  /^(20)(\d{2})/,
  /^(3[1-6]\d\d)(\d{6})/,
  /^(41\d)(\d{13})/,
];

/** Any other element runs to the next separator. AI 7003 is the only one of them that is used. */
const EXPIRY_TIME_PATTERN = /^(7003)(\d{10})$/;

function matchElement(text: string): RegExpExecArray | null {
  for (const pattern of [...PREDEFINED_LENGTH_PATTERNS, EXPIRY_TIME_PATTERN]) {
    const match = pattern.exec(text);
    if (match) return match;
  }
  return null;
}

/**
 * Parses concatenated elements. Whatever follows a variable-length element without a separator is
 * part of its value, so no date is read from it.
 */
export function parseElementString(text: string): Gs1Elements {
  const elements: Gs1Elements = new Map();
  for (let remainder of text.split(GROUP_SEPARATOR)) {
    for (let match = matchElement(remainder); match; match = matchElement(remainder)) {
      const [element, ai = '', value = ''] = match;
      elements.set(ai, value);
      remainder = remainder.slice(element.length);
    }
  }
  return elements;
}

/** Parses the human-readable form, such as `(01)04044782317112(17)270101`. */
export function parseBracketedElements(text: string): Gs1Elements {
  const matches = text.replaceAll(GROUP_SEPARATOR, '').matchAll(/\((\d{2,4})\)([^(]*)/g);
  return new Map(Array.from(matches, ([, ai = '', value = '']) => [ai, value.trim()]));
}

/** Parses a GS1 Digital Link. Any other web address gives no elements. */
export function parseDigitalLink(url: string): Gs1Elements {
  const [, path = '', query = ''] = /^([^?#]*)\??([^#]*)/.exec(url) ?? [];
  const gtin = /\/01\/(\d{12,14}|\d{8})(?:\/|$)/.exec(path)?.[1];
  // Older links have unpadded GTINs, which only the check digit tells from other numbers in a path.
  if (!gtin || (gtin.length < GTIN_LENGTH && !hasValidCheckDigit(gtin))) return new Map();

  const attributes = query.matchAll(/(?:^|[&;])(\d{2,4})=([^&;]*)/g);
  const elements = new Map(Array.from(attributes, ([, ai = '', value = '']) => [ai, value]));
  return elements.set('01', gtin.padStart(GTIN_LENGTH, '0'));
}

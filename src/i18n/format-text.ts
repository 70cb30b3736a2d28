const NO_BREAK_SPACE = '\u00A0';
const SPACE_BEFORE_UNIT = /(\d) (?=[a-zа-яё]{1,4}(?![a-zа-яё]))/gi;
const SPACE_AFTER_PLU = /(PLU) (?=\d)/g;
const SPACE_BEFORE_SEPARATOR = / (?=· )/g;

/** Joins the parts that are present, as in `4 pcs · Dairy · Promo`. */
export function joinDetails(parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Cuts `text` after `maxLength` code points, and marks the cut with an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  const characters = Array.from(text);
  if (characters.length <= maxLength) return text;
  return `${characters.slice(0, maxLength).join('').trimEnd()}…`;
}

/** Keeps `200 g` and `PLU 10401` on one line, and a separator off a line's start. */
export function insertNoBreakSpaces(text: string): string {
  return text
    .replace(SPACE_BEFORE_UNIT, `$1${NO_BREAK_SPACE}`)
    .replace(SPACE_AFTER_PLU, `$1${NO_BREAK_SPACE}`)
    .replace(SPACE_BEFORE_SEPARATOR, NO_BREAK_SPACE);
}

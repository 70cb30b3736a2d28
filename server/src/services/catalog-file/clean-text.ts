/** Drops invisible characters, NUL included, and turns each run of white space into one space. */
export function cleanText(cell: string): string {
  return cell
    .replace(/[\u200b\ufeff\p{Surrogate}]|(?!\s)\p{Cc}/gu, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize();
}

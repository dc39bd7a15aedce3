/**
 * Returns the canonical form of a typed or pasted student ID: upper case, with full-width
 * characters converted, and whitespace and invisible formatting characters removed.
 */
export function normalizeStudentId(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\s\p{Cf}]/gu, '')
    .toUpperCase();
}

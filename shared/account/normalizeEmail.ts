/** Returns the bare, lower-case address. Mail apps copy one as "Ana Silva <ana@example.com>" or as a mailto link. */
export function normalizeEmail(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .replace(/^[^<@]*<(.*)>$/, '$1')
    .replace(/^mailto:/i, '')
    .toLowerCase();
}

/** Returns each non-empty prefix of `text`, by code point, shortest first. */
export function listPrefixes(text: string): string[] {
  const characters = [...text];
  return characters.map((_, index) => characters.slice(0, index + 1).join(''));
}

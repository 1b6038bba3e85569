/** Folded articles, conjunctions and prepositions, which do not identify a product. */
export const STOP_WORDS: ReadonlySet<string> = new Set(
  [
    'a an and at by for from in my of on or the to with',
    'al con de del el en la las los para por un una y',
    'com da das do dos e em o os um uma',
    'aus der die ein eine fur mit und von',
    'au avec des du et le les pour une',
    'della di il per',
    'icin ile ve',
    'в для и из на с',
  ].flatMap((languageWords) => languageWords.split(' ')),
);

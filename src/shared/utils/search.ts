/** Folds case and Turkish letters, so that `ILAC`, `ilaç` and `İlaç` are equal. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/ı/g, "i")
    .toLowerCase();
}

/** Returns a test of whether every word of `query` occurs in an already normalized text. */
export function createSearchMatcher(query: string): (normalizedText: string) => boolean {
  const words = normalizeSearchText(query).split(/\s+/);
  return (normalizedText) => words.every((word) => normalizedText.includes(word));
}

/** True when every word of `query` occurs in one of `texts`. */
export function matchesSearch(query: string, texts: string[]): boolean {
  return createSearchMatcher(query)(normalizeSearchText(texts.join(" ")));
}

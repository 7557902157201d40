/** Folds case and Turkish letters, so that `ILAC`, `ilaç` and `İlaç` are equal. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/ı/g, "i")
    .toLowerCase();
}

/** True when every word of `query` occurs in one of `texts`. */
export function matchesSearch(query: string, texts: string[]): boolean {
  const searchedText = normalizeSearchText(texts.join(" "));
  return normalizeSearchText(query)
    .split(/\s+/)
    .every((word) => searchedText.includes(word));
}

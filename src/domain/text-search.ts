const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Lower case, without accents and with single spaces: " São  Bento" gives "sao bento". */
export function normalizeSearchText(text: string): string {
  return text.toLowerCase().normalize('NFD').replace(COMBINING_MARKS, '').replace(/\s+/g, ' ').trim();
}

/** Empty for a blank query. */
export function toSearchTerms(query: string): string[] {
  const normalizedQuery = normalizeSearchText(query);
  return normalizedQuery === '' ? [] : normalizedQuery.split(' ');
}

/** True when every term occurs, in any order. Normalise a text once and keep it: Hermes does it in native code. */
export function matchesSearchTerms(normalizedText: string, terms: readonly string[]): boolean {
  return terms.every((term) => normalizedText.includes(term));
}

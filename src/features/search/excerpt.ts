import type { SearchEntry } from './search-index';

const LEADING_WORD_COUNT = 3;
const MAX_WORD_COUNT = 14;

type ExcerptWord = { text: string; isMatch: boolean };

const ELLIPSIS: ExcerptWord = { text: '…', isMatch: false };

/** The words around the first one that contains a term, with "…" in place of the omitted ones. */
export function createExcerpt(
  { text, normalizedText }: Pick<SearchEntry, 'text' | 'normalizedText'>,
  terms: readonly string[],
): ExcerptWord[] {
  const words = text.trim().split(/\s+/);
  const matchFlags = normalizedText.split(' ').map((word) => terms.some((term) => word.includes(term)));
  const matchIndex = matchFlags.indexOf(true);
  const startIndex = matchIndex > 2 * LEADING_WORD_COUNT ? matchIndex - LEADING_WORD_COUNT : 0;
  const endIndex = startIndex + MAX_WORD_COUNT;
  return [
    ...(startIndex > 0 ? [ELLIPSIS] : []),
    ...words
      .slice(startIndex, endIndex)
      .map((word, index) => ({ text: word, isMatch: matchFlags[startIndex + index] === true })),
    ...(endIndex < words.length ? [ELLIPSIS] : []),
  ];
}

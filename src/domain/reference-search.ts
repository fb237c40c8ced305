import { matchesSearchTerms, normalizeSearchText, toSearchTerms } from './text-search';

/** `id` is unique across all tables, e.g. "train:4412". `searchCode` and `searchText` are normalised. */
export type ReferenceEntry<Item> = { id: string; searchCode: string; searchText: string; item: Item };

/** `code` is what identifies the item to a user. It is searched together with `texts`. */
export function createReferenceEntry<Item>(
  id: string,
  item: Item,
  code: string,
  ...texts: string[]
): ReferenceEntry<Item> {
  return {
    id,
    item,
    searchCode: normalizeSearchText(code),
    searchText: normalizeSearchText([code, ...texts].join(' ')),
  };
}

/** The exact code comes first, then codes that start with `query`, then other matches, each in their given order. */
export function searchReference<Item>(entries: readonly ReferenceEntry<Item>[], query: string): ReferenceEntry<Item>[] {
  const terms = toSearchTerms(query);
  const code = terms.join(' ');
  const matches = entries.filter((entry) => matchesSearchTerms(entry.searchText, terms));
  return [
    ...matches.filter((entry) => entry.searchCode === code),
    ...matches.filter((entry) => entry.searchCode !== code && entry.searchCode.startsWith(code)),
    ...matches.filter((entry) => !entry.searchCode.startsWith(code)),
  ];
}

import type { ReferenceEntry } from '../../domain/reference-search';

export type EntrySection<Item> = { title: string; entries: readonly ReferenceEntry<Item>[] };

export type EntryListRow<Item> =
  | { kind: 'heading'; key: string; title: string }
  | { kind: 'entry'; key: string; entry: ReferenceEntry<Item>; sectionTitle: string; index: number; count: number };

/** Flattens `sections` for a virtualised list. An empty section is left out, and so is an empty title. */
export function toListRows<Item>(sections: readonly EntrySection<Item>[]): EntryListRow<Item>[] {
  return sections.flatMap(({ title, entries }) => {
    const entryRows = entries.map((entry, index): EntryListRow<Item> => ({
      kind: 'entry',
      key: `${title}/${entry.id}`,
      entry,
      sectionTitle: title,
      index,
      count: entries.length,
    }));
    return title === '' || entries.length === 0 ? entryRows : [{ kind: 'heading', key: title, title }, ...entryRows];
  });
}

/** The entries with `entryIds`, in that order. An id of another table, or of a removed row, is skipped. */
export function pickEntries<Item>(
  entries: readonly ReferenceEntry<Item>[],
  entryIds: readonly string[],
): ReferenceEntry<Item>[] {
  return entryIds.flatMap((entryId) => entries.find((entry) => entry.id === entryId) ?? []);
}

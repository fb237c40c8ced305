import { type ReactElement, useMemo } from 'react';

import type { ReferenceQuery } from '../../api/reference';
import type { ReferenceEntry } from '../../domain/reference-search';
import type { IconName } from '../../shared/ui/Icon';
import type { EntrySection } from './list-rows';
import { ReferenceList } from './ReferenceList';
import { useReferenceTable } from './table-status';

type TableListProps<Item> = {
  query: string;
  tableQuery: ReferenceQuery<{ updatedAt: string | null; items: Item[] }>;
  icon: IconName;
  /** Both functions must keep their identity between renders. */
  toEntry: (item: Item) => ReferenceEntry<Item>;
  getSectionTitle: (item: Item) => string;
  renderEntry: (entry: ReferenceEntry<Item>, sectionTitle: string) => ReactElement;
};

/** The list of a table that is cached as one response. */
export function TableList<Item>({
  tableQuery,
  toEntry,
  getSectionTitle,
  ...listProps
}: TableListProps<Item>): ReactElement {
  const { items, status } = useReferenceTable(tableQuery);
  const entries = useMemo(() => items?.map(toEntry), [items, toEntry]);
  const sections = useMemo(() => groupEntries(entries ?? [], getSectionTitle), [entries, getSectionTitle]);
  return <ReferenceList {...listProps} status={status} entries={entries} sections={sections} />;
}

function groupEntries<Item>(entries: ReferenceEntry<Item>[], getTitle: (item: Item) => string): EntrySection<Item>[] {
  const entriesByTitle = new Map<string, ReferenceEntry<Item>[]>();
  for (const entry of entries) {
    const title = getTitle(entry.item);
    if (!entriesByTitle.has(title)) entriesByTitle.set(title, []);
    entriesByTitle.get(title)?.push(entry);
  }
  return [...entriesByTitle].map(([title, sectionEntries]) => ({ title, entries: sectionEntries }));
}

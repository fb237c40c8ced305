import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { type ReferenceEntry, searchReference } from '../../domain/reference-search';
import { spacing } from '../../shared/theme/tokens';
import { EmptyState } from '../../shared/ui/EmptyState';
import type { IconName } from '../../shared/ui/Icon';
import { PullToRefresh } from '../../shared/ui/PullToRefresh';
import { RowGroupItem } from '../../shared/ui/RowGroup';
import { screenStyles } from '../../shared/ui/Screen';
import { SectionHeader } from '../../shared/ui/SectionHeader';
import { useAccountState } from '../../state/context';
import { type EntryListRow, type EntrySection, pickEntries, toListRows } from './list-rows';
import { useRecentEntryIds } from './recent-entries';
import type { TableStatus } from './table-status';
import { DownloadProgress, MissingTable, TableFootnote } from './TableStatusViews';

const MAX_RESULT_COUNT = 100;
const MAX_RECENT_COUNT = 5;
const ROW_COUNT_ABOVE_KEYBOARD = 6;

type ReferenceListProps<Item> = {
  query: string;
  status: TableStatus;
  /** Undefined while they load. */
  entries: readonly ReferenceEntry<Item>[] | undefined;
  /** Shown after the pinned and recent entries while there is no query. */
  sections: readonly EntrySection<Item>[];
  icon: IconName;
  /** `sectionTitle` is the heading above the entry, and empty among search results. */
  renderEntry: (entry: ReferenceEntry<Item>, sectionTitle: string) => ReactElement;
  /** Shown in full above the results, in place of the row of the entry with `entryId`. */
  expandedResult?: { entryId: string; content: ReactNode };
};

export function ReferenceList<Item>(props: ReferenceListProps<Item>): ReactElement {
  const { query, status, entries, icon, renderEntry, expandedResult } = props;
  const { t } = useTranslation('reference');
  const rows = useListRows(props);

  function renderPlaceholder(): ReactElement | null {
    if (!status.isDownloaded || entries === undefined) return <MissingTable status={status} />;
    if (entries.length === 0) return <EmptyState icon={icon} title={t('empty.title')} message={t('empty.message')} />;
    if (expandedResult) return null;
    return <EmptyState icon="search_off" title={t('noMatch.title', { query })} message={t('noMatch.message')} />;
  }

  function renderRow({ item: row }: { item: EntryListRow<Item> }): ReactElement {
    if (row.kind === 'heading') return <SectionHeader variant="list" title={row.title} />;
    return (
      <RowGroupItem index={row.index} count={row.count}>
        {renderEntry(row.entry, row.sectionTitle)}
      </RowGroupItem>
    );
  }

  return (
    <FlatList
      // A new search starts at the top, with only the first rows rendered.
      key={query}
      data={rows}
      renderItem={renderRow}
      initialNumToRender={query === '' ? undefined : ROW_COUNT_ABOVE_KEYBOARD}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[screenStyles.listContent, styles.content]}
      refreshControl={<PullToRefresh onRefresh={() => status.refresh()} />}
      ListHeaderComponent={
        <View style={styles.header}>
          {status.isDownloaded && status.downloadFraction !== null && (
            <DownloadProgress fraction={status.downloadFraction} />
          )}
          {expandedResult?.content}
        </View>
      }
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={<TableFootnote status={status} />}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

function useListRows<Item>({
  query,
  entries,
  sections,
  expandedResult,
}: ReferenceListProps<Item>): EntryListRow<Item>[] {
  const { t } = useTranslation('reference');
  const pinnedIds = useAccountState((state) => state.settings.pinnedReferenceIds);
  const recentIds = useRecentEntryIds();
  const expandedId = expandedResult?.entryId;

  return useMemo(() => {
    if (entries === undefined) return [];
    if (query !== '') {
      const results = searchReference(entries, query).slice(0, MAX_RESULT_COUNT);
      const title = expandedId === undefined ? '' : t('sections.otherResults');
      return toListRows([{ title, entries: results.filter((entry) => entry.id !== expandedId) }]);
    }
    const unpinnedRecentIds = (recentIds ?? []).filter((id) => !pinnedIds.includes(id));
    return toListRows([
      { title: t('sections.pinned'), entries: pickEntries(entries, pinnedIds) },
      { title: t('sections.recent'), entries: pickEntries(entries, unpinnedRecentIds).slice(0, MAX_RECENT_COUNT) },
      ...sections,
    ]);
  }, [entries, query, expandedId, pinnedIds, recentIds, sections, t]);
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs },
  header: { gap: spacing.md },
  footer: { paddingTop: spacing.xs },
});

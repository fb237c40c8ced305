import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';

import type { IsoDate } from '../../domain/dates';
import { toSearchTerms } from '../../domain/text-search';
import { formatNumber } from '../../shared/i18n/format-number';
import { EmptyState } from '../../shared/ui/EmptyState';
import { RowGroupItem } from '../../shared/ui/RowGroup';
import { screenStyles } from '../../shared/ui/Screen';
import { SectionHeader } from '../../shared/ui/SectionHeader';
import {
  SEARCH_CATEGORIES,
  type SearchCategory,
  type SearchEntry,
  searchEntries,
  type SearchIndex,
} from './search-index';
import { SearchResultRow } from './SearchResultRow';

/** The rows that each category shows while several categories have results. */
const PREVIEW_ROW_COUNT = 4;
/** A SectionList counts a header and a footer for each section. */
const ITEM_COUNT_ABOVE_KEYBOARD = 8;

type ResultSection = { key: SearchCategory; matchCount: number; data: SearchEntry[] };

type SearchResultsProps = {
  index: SearchIndex;
  query: string;
  /** Null searches all categories. */
  category: SearchCategory | null;
  today: IsoDate;
  onCategoryChange: (category: SearchCategory | null) => void;
};

/** Memoised, so that a keystroke renders the field first and the results with the deferred query. */
export const SearchResults = memo(function SearchResults(props: SearchResultsProps): ReactElement {
  const { index, query, category, today, onCategoryChange } = props;
  const { t } = useTranslation('records');
  const terms = toSearchTerms(query);
  const sections = createSections(index, category === null ? SEARCH_CATEGORIES : [category], terms, today);

  function renderHeader({ key, matchCount, data }: ResultSection): ReactElement {
    const title = `${t(`search.categories.${key}`)} · ${formatNumber(matchCount)}`;
    const action = { label: t('search.showAll'), onPress: () => onCategoryChange(key) };
    return <SectionHeader variant="list" title={title} action={data.length < matchCount ? action : undefined} />;
  }

  return (
    <SectionList<SearchEntry, ResultSection>
      // A new search starts at the top, with only the first rows rendered.
      key={`${category}:${query}`}
      sections={sections}
      keyExtractor={({ id }) => id}
      renderSectionHeader={({ section }) => renderHeader(section)}
      renderItem={({ item, index: rowIndex, section }) => (
        <RowGroupItem index={rowIndex} count={section.data.length}>
          <SearchResultRow entry={item} terms={terms} today={today} />
        </RowGroupItem>
      )}
      initialNumToRender={ITEM_COUNT_ABOVE_KEYBOARD}
      windowSize={7}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[screenStyles.listContent, styles.content]}
      ListEmptyComponent={
        <EmptyState
          icon="search_off"
          title={t('search.noResultsTitle')}
          message={t('search.noResultsMessage')}
          action={
            category === null ? undefined : { label: t('search.searchAll'), onPress: () => onCategoryChange(null) }
          }
        />
      }
    />
  );
});

function createSections(
  index: SearchIndex,
  categories: readonly SearchCategory[],
  terms: readonly string[],
  today: IsoDate,
): ResultSection[] {
  const results = categories
    .map((key) => ({ key, matches: searchEntries(index[key], terms, today) }))
    .filter(({ matches }) => matches.length > 0);
  const rowLimit = results.length > 1 ? PREVIEW_ROW_COUNT : Infinity;
  return results.map(({ key, matches }) => ({ key, matchCount: matches.length, data: matches.slice(0, rowLimit) }));
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
});

import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../shared/theme/tokens';
import { Chip, ChipRow } from '../../shared/ui/Chip';
import { EmptyState } from '../../shared/ui/EmptyState';
import { ErrorState } from '../../shared/ui/ErrorState';
import { Screen, screenStyles } from '../../shared/ui/Screen';
import { SearchField } from '../../shared/ui/SearchField';
import { SkeletonList } from '../../shared/ui/Skeleton';
import { useToday } from '../../state/clock-hooks';
import { SEARCH_CATEGORIES, type SearchCategory } from './search-index';
import { SearchResults } from './SearchResults';
import { TagSuggestions } from './TagSuggestions';
import { useSearchIndex } from './use-search-index';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation('records');
  const today = useToday();
  const { index, isError, retry } = useSearchIndex(today);
  const [text, setText] = useState('');
  const [category, setCategory] = useState<SearchCategory | null>(null);
  const query = useDeferredValue(text.trim());

  function searchTag(name: string): void {
    setText(name);
    setCategory('tag');
  }

  function renderStatus(): ReactElement {
    if (isError) return <ErrorState message={t('search.loadFailed')} onRetry={retry} />;
    if (query !== '') return <SkeletonList />;
    return (
      <>
        <TagSuggestions onSelect={searchTag} />
        <EmptyState icon="search" title={t('search.introTitle')} message={t('search.introMessage')} />
      </>
    );
  }

  return (
    <Screen variant="fixed">
      <View style={styles.controls}>
        <SearchField label={t('search.field')} value={text} onChangeText={setText} autoFocus />
        <ChipRow variant="scroll">
          {[null, ...SEARCH_CATEGORIES].map((option) => (
            <Chip
              key={option ?? 'all'}
              label={t(`search.categories.${option ?? 'all'}`)}
              isSelected={option === category}
              onPress={() => setCategory(option)}
            />
          ))}
        </ChipRow>
      </View>
      {index === null || isError || query === '' ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={screenStyles.listContent}>
          {renderStatus()}
        </ScrollView>
      ) : (
        <SearchResults index={index} query={query} category={category} today={today} onCategoryChange={setCategory} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});

import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import type { Tag } from '../../domain/day-records';
import type { RootScreenProps } from '../../shared/navigation/routes';
import { useHeaderAction } from '../../shared/navigation/use-header-action';
import { EmptyState } from '../../shared/ui/EmptyState';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroupItem } from '../../shared/ui/RowGroup';
import { Screen, screenStyles } from '../../shared/ui/Screen';
import { TagIcon } from '../../shared/ui/TagIcon';
import { useAccountState } from '../../state/context';
import { useDayCountsByTagId } from './tag-hooks';

export function TagsScreen({ navigation }: RootScreenProps<'Tags'>): ReactElement {
  const { t } = useTranslation(['records', 'common']);
  const tags = useAccountState((state) => state.tags);
  const dayCountsByTagId = useDayCountsByTagId();

  useHeaderAction({ icon: 'add', label: t('tags.new'), onPress: openNewTagForm });

  function openNewTagForm(): void {
    navigation.navigate('TagForm', {});
  }

  function renderTag(tag: Tag, index: number): ReactElement {
    const count = dayCountsByTagId.get(tag.id);
    return (
      <RowGroupItem index={index} count={tags.length}>
        <ListRow
          leading={<TagIcon colorName={tag.color} />}
          title={tag.name}
          value={count === undefined ? t('tags.unused') : t('common:dates.dayCount', { count })}
          onPress={() => navigation.navigate('TagForm', { tag })}
        />
      </RowGroupItem>
    );
  }

  return (
    <Screen variant="fixed">
      <FlatList
        data={tags}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => renderTag(item, index)}
        contentContainerStyle={screenStyles.listContent}
        ListEmptyComponent={
          <EmptyState
            icon="sell"
            title={t('tags.emptyTitle')}
            message={t('tags.emptyMessage')}
            action={{ label: t('tags.createFirst'), onPress: openNewTagForm }}
          />
        }
      />
    </Screen>
  );
}

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import type { IsoDate } from '../../domain/dates';
import type { Tag } from '../../domain/day-records';
import { reportError } from '../../services/report-error';
import { useRootNavigation } from '../../shared/navigation/routes';
import { spacing } from '../../shared/theme/tokens';
import { Banner } from '../../shared/ui/Banner';
import { BottomSheet } from '../../shared/ui/BottomSheet';
import { Button } from '../../shared/ui/Button';
import { ButtonRow } from '../../shared/ui/ButtonRow';
import { Divider } from '../../shared/ui/Divider';
import { EmptyState } from '../../shared/ui/EmptyState';
import { Icon } from '../../shared/ui/Icon';
import { ListRow } from '../../shared/ui/ListRow';
import { TagIcon } from '../../shared/ui/TagIcon';
import { useAccount, useAccountState } from '../../state/context';
import { addDayTag, removeDayTag } from '../../state/tag-actions';
import { useTagsOfDay } from './tag-hooks';

/** Each tap on a tag is saved at once. */
export function DayTagsSheet({ date, onClose }: { date: IsoDate; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['records', 'common']);
  const account = useAccount();
  const navigation = useRootNavigation();
  const tags = useAccountState((state) => state.tags);
  const selectedTags = useTagsOfDay(date);
  const [hasFailed, setHasFailed] = useState(false);

  function toggleTag(tag: Tag): void {
    const writeDayTag = selectedTags.includes(tag) ? removeDayTag : addDayTag;
    setHasFailed(false);
    writeDayTag(account, { date, tagId: tag.id }).catch((error: unknown) => {
      reportError(error);
      setHasFailed(true);
    });
  }

  function openTagForm(): void {
    onClose();
    navigation.navigate('TagForm', { date });
  }

  function openTagList(): void {
    onClose();
    navigation.navigate('Tags');
  }

  function renderTag(tag: Tag): ReactElement {
    const isSelected = selectedTags.includes(tag);
    return (
      <ListRow
        role="checkbox"
        aria-checked={isSelected}
        title={tag.name}
        leading={<TagIcon colorName={tag.color} />}
        trailing={
          isSelected ? (
            <Icon name="check_circle-fill" color="accent" />
          ) : (
            <Icon name="radio_button_unchecked" color="secondary" />
          )
        }
        hasChevron={false}
        onPress={() => toggleTag(tag)}
      />
    );
  }

  return (
    <BottomSheet isVisible variant="fixed" title={t('tags.title')} onClose={onClose}>
      {hasFailed && <Banner variant="danger" message={t('common:errors.saveFailed')} style={styles.banner} />}
      <FlatList
        data={tags}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderTag(item)}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<EmptyState icon="sell" title={t('tags.emptyTitle')} message={t('tags.emptyMessage')} />}
      />
      <ButtonRow style={styles.buttons}>
        {tags.length > 0 && <Button variant="secondary" label={t('tags.manage')} onPress={openTagList} />}
        <Button label={t('tags.new')} onPress={openTagForm} />
      </ButtonRow>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  buttons: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});

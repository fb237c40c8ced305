import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IsoDate } from '../../domain/dates';
import { formatRelativeDate } from '../../shared/i18n/format-date';
import { useRootNavigation } from '../../shared/navigation/routes';
import { getDayTitle } from '../../shared/rotation/day-texts';
import { RotationBadge } from '../../shared/rotation/RotationBadge';
import { radius } from '../../shared/theme/tokens';
import { IconCircle } from '../../shared/ui/IconCircle';
import { RowChevron } from '../../shared/ui/RowChevron';
import { RowContainer } from '../../shared/ui/RowContainer';
import { TagIcon } from '../../shared/ui/TagIcon';
import { Text } from '../../shared/ui/Text';
import { Thumbnail } from '../../shared/ui/Thumbnail';
import { useAccount } from '../../state/context';
import { getPhotoUri } from '../../state/photo-actions';
import { createExcerpt } from './excerpt';
import type { SearchEntry } from './search-index';

type SearchResultRowProps = { entry: SearchEntry; terms: readonly string[]; today: IsoDate };

export function SearchResultRow({ entry, terms, today }: SearchResultRowProps): ReactElement {
  const { t } = useTranslation('records');
  const navigation = useRootNavigation();
  const dateText = formatRelativeDate(entry.date, today, 'shortWithYear');
  const isRotation = entry.category === 'rotation';

  function getSubtitle(): string {
    if (entry.category === 'rotation') return getDayTitle(entry.day);
    return entry.category === 'note' ? `${dateText} · ${t(`notes.kinds.${entry.note.kind}`)}` : dateText;
  }

  return (
    <RowContainer onPress={() => navigation.navigate('DayDetail', { date: entry.date })}>
      <EntryGraphic entry={entry} />
      <View style={styles.texts}>
        <Text numberOfLines={3}>{isRotation ? dateText : <Excerpt entry={entry} terms={terms} />}</Text>
        <Text variant="caption" color="secondary" isTabular>
          {getSubtitle()}
        </Text>
      </View>
      <RowChevron />
    </RowContainer>
  );
}

function Excerpt({ entry, terms }: Pick<SearchResultRowProps, 'entry' | 'terms'>): ReactElement[] {
  return createExcerpt(entry, terms).map(({ text, isMatch }, index) => (
    <Text key={index} weight={isMatch ? 'semibold' : 'regular'} color={isMatch ? 'accent' : 'primary'}>
      {index === 0 ? text : ` ${text}`}
    </Text>
  ));
}

function EntryGraphic({ entry }: { entry: SearchEntry }): ReactElement {
  const account = useAccount();
  switch (entry.category) {
    case 'note':
      return <IconCircle icon="sticky_note_2" />;
    case 'photo':
      return <Thumbnail uri={getPhotoUri(account, entry.photo)} style={styles.thumbnail} />;
    case 'tag':
      return <TagIcon colorName={entry.tag.color} />;
    case 'rotation':
      return <RotationBadge day={entry.day} />;
  }
}

const styles = StyleSheet.create({
  texts: { flex: 1, paddingVertical: 2 },
  thumbnail: { width: 36, borderRadius: radius.cell },
});

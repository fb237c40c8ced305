import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IsoDate } from '../../domain/dates';
import { useRootNavigation } from '../../shared/navigation/routes';
import { spacing } from '../../shared/theme/tokens';
import { Banner } from '../../shared/ui/Banner';
import { SectionHeader } from '../../shared/ui/SectionHeader';
import { Text } from '../../shared/ui/Text';
import { Thumbnail } from '../../shared/ui/Thumbnail';
import { Touchable } from '../../shared/ui/Touchable';
import { useAccount } from '../../state/context';
import { useDayPhotos } from '../../state/day-record-queries';
import { getPhotoUri } from '../../state/photo-actions';
import { describePhoto } from './photo-texts';

export function PhotoSection({ date }: { date: IsoDate }): ReactElement | null {
  const { t } = useTranslation(['records', 'common']);
  const account = useAccount();
  const navigation = useRootNavigation();
  const { data: photos = [], isError, refetch } = useDayPhotos(date);

  if (isError) {
    const action = { label: t('common:actions.retry'), onPress: () => void refetch() };
    return <Banner variant="danger" message={t('photos.loadFailed')} action={action} />;
  }
  if (photos.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('photos.title')} />
      <View style={styles.grid}>
        {photos.map((photo, index) => (
          <Touchable
            key={photo.id}
            aria-label={describePhoto(photo, index, photos.length)}
            onPress={() => navigation.navigate('PhotoViewer', { date, initialIndex: index })}
            style={styles.cell}
          >
            <Thumbnail uri={getPhotoUri(account, photo)} />
            {photo.caption !== '' && (
              <Text variant="footnote" color="secondary" numberOfLines={2}>
                {photo.caption}
              </Text>
            )}
          </Touchable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.3%', gap: spacing.xs, padding: spacing.xs },
});

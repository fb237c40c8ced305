import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';

import type { Photo } from '../../domain/day-records';
import { formatDate } from '../../shared/i18n/format-date';
import type { RootScreenProps } from '../../shared/navigation/routes';
import { ThemeProvider } from '../../shared/theme/ThemeProvider';
import { spacing } from '../../shared/theme/tokens';
import { Button } from '../../shared/ui/Button';
import { useConfirm } from '../../shared/ui/ConfirmDialog';
import { IconButton } from '../../shared/ui/IconButton';
import { Screen } from '../../shared/ui/Screen';
import { Text } from '../../shared/ui/Text';
import { useToast } from '../../shared/ui/Toast';
import { useRunWrite } from '../../shared/ui/use-run-write';
import { useAccount } from '../../state/context';
import { useDayPhotos } from '../../state/day-record-queries';
import { deletePhoto } from '../../state/photo-actions';
import { PhotoPager } from './PhotoPager';

/** Dark in both themes. */
export function PhotoViewerScreen({ navigation, route }: RootScreenProps<'PhotoViewer'>): ReactElement {
  const { t } = useTranslation(['records', 'common']);
  const account = useAccount();
  const confirm = useConfirm();
  const runWrite = useRunWrite();
  const showToast = useToast();
  const isFocused = useIsFocused();
  const { date, initialIndex } = route.params;
  const { data: photos = [] } = useDayPhotos(date);
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  const index = Math.min(selectedIndex, photos.length - 1);
  const photo = photos[index];

  async function confirmAndDelete(deletedPhoto: Photo): Promise<void> {
    const isConfirmed = await confirm({
      title: t('photos.deleteTitle'),
      message: t('photos.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deletePhoto(account, deletedPhoto);
    if (photos.length === 1) navigation.goBack();
    showToast(t('photos.deleted'));
  }

  return (
    <ThemeProvider colorScheme="dark">
      {isFocused && <StatusBar barStyle="light-content" />}
      <Screen variant="fixed" hasTopInset>
        <View style={styles.toolbar}>
          <IconButton icon="close" label={t('common:actions.close')} onPress={navigation.goBack} />
          <View style={styles.fill}>
            <Text role="heading" variant="heading" align="center" maxFontSizeMultiplier={1.3}>
              {formatDate(date, 'shortWithYear')}
            </Text>
            {photo && (
              <Text variant="caption" color="secondary" align="center" isTabular>
                {t('photos.position', { position: index + 1, total: photos.length })}
              </Text>
            )}
          </View>
          {photo && (
            <IconButton
              icon="delete"
              label={t('photos.delete')}
              onPress={() => runWrite(() => confirmAndDelete(photo))}
            />
          )}
        </View>
        {photo && (
          <>
            <PhotoPager photos={photos} index={index} onIndexChange={setSelectedIndex} />
            <ScrollView style={styles.caption} contentContainerStyle={styles.captionContent}>
              <Text align="center">{photo.caption}</Text>
            </ScrollView>
            <View style={styles.toolbar}>
              <IconButton
                icon="chevron_left"
                label={t('photos.previous')}
                isDisabled={index === 0}
                onPress={() => setSelectedIndex(index - 1)}
              />
              <Button
                variant="text"
                icon="edit"
                label={t(photo.caption === '' ? 'photos.addCaption' : 'photos.editCaption')}
                onPress={() => navigation.navigate('PhotoCaption', { photo })}
                style={styles.fill}
              />
              <IconButton
                icon="chevron_right"
                label={t('photos.next')}
                isDisabled={index === photos.length - 1}
                onPress={() => setSelectedIndex(index + 1)}
              />
            </View>
          </>
        )}
      </Screen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  // The height is fixed so that the photo does not move between pages with and without a caption.
  caption: { flexGrow: 0, height: 72 },
  captionContent: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});

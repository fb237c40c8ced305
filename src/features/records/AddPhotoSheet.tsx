import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { IsoDate } from '../../domain/dates';
import type { ImageSource } from '../../platform/image-picker';
import { reportError } from '../../services/report-error';
import { useTheme } from '../../shared/theme/ThemeProvider';
import { spacing } from '../../shared/theme/tokens';
import { Banner } from '../../shared/ui/Banner';
import { BottomSheet } from '../../shared/ui/BottomSheet';
import { Divider } from '../../shared/ui/Divider';
import { ListRow } from '../../shared/ui/ListRow';
import { useToast } from '../../shared/ui/Toast';
import { useAccount } from '../../state/context';
import { addPhotos } from '../../state/photo-actions';

const SOURCE_ICONS = { camera: 'photo_camera', gallery: 'photo_library' } as const;

type Attempt = { source: ImageSource; status: 'pending' | 'cancelled' | 'denied' | 'unavailable' | 'failed' };

/** Stays open under the picker, because iOS cannot present one from a modal that is being dismissed. */
export function AddPhotoSheet({ date, onClose }: { date: IsoDate; onClose: () => void }): ReactElement {
  const { t } = useTranslation('records');
  const { colors } = useTheme();
  const account = useAccount();
  const showToast = useToast();
  const [attempt, setAttempt] = useState<Attempt | null>(null);
  const pendingSource = attempt?.status === 'pending' ? attempt.source : null;

  async function pickPhotos(source: ImageSource): Promise<void> {
    setAttempt({ source, status: 'pending' });
    try {
      const result = await account.platform.imagePicker.pickImages(source);
      if (result.status !== 'picked') return setAttempt({ source, status: result.status });
      await addPhotos(account, date, result.uris);
      onClose();
      showToast(t('photos.added', { count: result.uris.length }));
    } catch (error) {
      reportError(error);
      setAttempt({ source, status: 'failed' });
    }
  }

  function renderSourceRow(source: ImageSource): ReactElement {
    return (
      <ListRow
        icon={SOURCE_ICONS[source]}
        title={t(`photos.sources.${source}`)}
        hasChevron={false}
        isDisabled={pendingSource !== null}
        trailing={pendingSource === source && <ActivityIndicator aria-hidden color={colors.accent.default} />}
        onPress={() => void pickPhotos(source)}
      />
    );
  }

  return (
    <BottomSheet isVisible variant="fixed" title={t('photos.add')} onClose={onClose}>
      {attempt && <AttemptBanner {...attempt} />}
      {renderSourceRow('camera')}
      <Divider />
      {renderSourceRow('gallery')}
    </BottomSheet>
  );
}

function AttemptBanner({ source, status }: Attempt): ReactElement | null {
  const { t } = useTranslation(['records', 'common']);
  const { links } = useAccount().platform;
  switch (status) {
    case 'pending':
    case 'cancelled':
      return null;
    case 'denied':
      return (
        <Banner
          icon="block"
          title={t(`photos.denied.${source}`)}
          message={t('photos.deniedMessage')}
          action={{
            label: t('common:actions.openSettings'),
            onPress: () => void links.openAppSettings().catch(reportError),
          }}
          style={styles.banner}
        />
      );
    case 'unavailable':
      return <Banner message={t('photos.unavailable')} style={styles.banner} />;
    case 'failed':
      return <Banner variant="danger" message={t('photos.addFailed')} style={styles.banner} />;
  }
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});

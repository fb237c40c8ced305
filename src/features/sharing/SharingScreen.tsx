import { useQuery } from '@tanstack/react-query';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SharingStatus } from '../../api/generated/types.gen';
import { createSharingQuery } from '../../api/sharing';
import { describeLoadFailure } from '../../services/error-message';
import { reportError } from '../../services/report-error';
import { synchronizeSharing } from '../../services/shared-days';
import { formatTimestamp } from '../../shared/i18n/format-date';
import { Banner } from '../../shared/ui/Banner';
import { LoadFailureState } from '../../shared/ui/LoadFailureState';
import { OfflineBanner } from '../../shared/ui/OfflineBanner';
import { Screen } from '../../shared/ui/Screen';
import { SkeletonList } from '../../shared/ui/Skeleton';
import { Text } from '../../shared/ui/Text';
import { useNow } from '../../state/clock-hooks';
import { useAccount, useAccountState } from '../../state/context';
import { useIsOnline } from '../../state/network-hooks';
import { selectTimeZone } from '../../state/selectors';
import { CalendarFeedSection } from './CalendarFeedSection';
import { SwapFinderSection } from './SwapFinderSection';

export function SharingScreen(): ReactElement {
  const { t } = useTranslation('sharing');
  const account = useAccount();
  const isOnline = useIsOnline();
  const timeZone = useAccountState(selectTimeZone);
  const { data: status, dataUpdatedAt, error, isPending, isError } = useQuery(createSharingQuery(account.api));
  const refreshSharing = (): Promise<void> => synchronizeSharing(account).catch(reportError);

  function renderStatus(): ReactElement {
    if (isPending) return <SkeletonList />;
    return (
      <LoadFailureState
        failure={describeLoadFailure(error)}
        errorTitle={t('loadFailed')}
        offlineTitle={t('offlineTitle')}
        offlineMessage={t('offlineMessage')}
        onRetry={() => void refreshSharing()}
      />
    );
  }

  if (status === undefined) return <Screen>{renderStatus()}</Screen>;

  return (
    <Screen onRefresh={refreshSharing}>
      {(!isOnline || isError) && <OfflineBanner updatedAt={dataUpdatedAt} timeZone={timeZone} />}
      <Banner variant="info" icon="lock" message={t('neverShared')} />
      <SwapFinderSection isEnabled={status.isSwapFinderEnabled} />
      <CalendarFeedSection status={status} />
      {status.uploadRange !== null && <UploadStatus status={status} />}
    </Screen>
  );
}

function UploadStatus({ status: { uploadedAt } }: { status: SharingStatus }): ReactElement {
  const { t } = useTranslation('sharing');
  const now = useNow();
  const timeZone = useAccountState(selectTimeZone);
  const hasSchedule = useAccountState((state) => state.assignments.length > 0);
  if (!hasSchedule) return <Banner message={t('upload.noSchedule')} />;
  return (
    <Text variant="caption" color="secondary" align="center">
      {uploadedAt === null
        ? t('upload.pending')
        : t('upload.sent', { time: formatTimestamp(Date.parse(uploadedAt), now, timeZone) })}
    </Text>
  );
}

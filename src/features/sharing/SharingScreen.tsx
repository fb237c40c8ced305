import { useMutation, useQuery } from '@tanstack/react-query';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NetworkError } from '../../api/errors';
import type { SharingStatus } from '../../api/generated/types.gen';
import { createSharingQuery } from '../../api/sharing';
import { getErrorMessage } from '../../services/error-message';
import { synchronizeSharing } from '../../services/shared-days';
import { formatTimestamp } from '../../shared/i18n/format-date';
import { Banner } from '../../shared/ui/Banner';
import { ErrorState } from '../../shared/ui/ErrorState';
import { OfflineBanner } from '../../shared/ui/OfflineBanner';
import { OfflineState } from '../../shared/ui/OfflineState';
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
  const refresh = useMutation({ mutationFn: () => synchronizeSharing(account) });

  function renderStatus(): ReactElement {
    const retry = (): void => refresh.mutate();
    if (isPending) return <SkeletonList />;
    if (error instanceof NetworkError) {
      return <OfflineState title={t('offlineTitle')} message={t('offlineMessage')} onRetry={retry} />;
    }
    return <ErrorState title={t('loadFailed')} message={getErrorMessage(error)} onRetry={retry} />;
  }

  if (status === undefined) return <Screen>{renderStatus()}</Screen>;

  return (
    <Screen onRefresh={() => refresh.mutate()} isRefreshing={refresh.isPending}>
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

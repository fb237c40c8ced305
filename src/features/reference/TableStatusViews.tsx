import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NetworkError } from '../../api/errors';
import { describeLoadFailure } from '../../services/error-message';
import { formatTimestamp } from '../../shared/i18n/format-date';
import { formatPercent } from '../../shared/i18n/format-number';
import { spacing } from '../../shared/theme/tokens';
import { Card } from '../../shared/ui/Card';
import { Icon } from '../../shared/ui/Icon';
import { LoadFailureState } from '../../shared/ui/LoadFailureState';
import { ProgressBar } from '../../shared/ui/ProgressBar';
import { SkeletonList } from '../../shared/ui/Skeleton';
import { Text } from '../../shared/ui/Text';
import { useNow } from '../../state/clock-hooks';
import { useAccountState } from '../../state/context';
import { selectTimeZone } from '../../state/selectors';
import type { TableStatus } from './table-status';

type StatusProps = { status: TableStatus };

/** Takes the place of a table that is not on the phone yet. */
export function MissingTable({ status }: StatusProps): ReactElement {
  const { t } = useTranslation('reference');
  if (status.downloadFraction !== null)
    return (
      <View style={styles.download}>
        <DownloadProgress fraction={status.downloadFraction} />
        <SkeletonList />
      </View>
    );
  if (status.error === null) return <SkeletonList />;
  const title = t('status.notDownloaded');
  return (
    <LoadFailureState
      failure={describeLoadFailure(status.error)}
      errorTitle={title}
      offlineTitle={title}
      offlineMessage={t('status.connectOnce')}
      onRetry={() => void status.refresh()}
    />
  );
}

export function DownloadProgress({ fraction }: { fraction: number }): ReactElement {
  const { t } = useTranslation('reference');
  const label = t('status.downloading', { percent: formatPercent(Math.round(fraction * 100) / 100) });
  return (
    <Card style={styles.progress}>
      <Text isTabular>{label}</Text>
      <ProgressBar label={label} fraction={fraction} />
    </Card>
  );
}

export function TableFootnote({ status }: StatusProps): ReactElement | null {
  const { t } = useTranslation('reference');
  const now = useNow();
  const timeZone = useAccountState(selectTimeZone);
  if (status.updatedAt === null) return null;

  const hasFailed = status.error !== null && !(status.error instanceof NetworkError);
  const time = formatTimestamp(Date.parse(status.updatedAt), now, timeZone);
  return (
    <View style={styles.footnote}>
      <Icon name={hasFailed ? 'sync_problem' : 'check_circle'} size={16} color="secondary" />
      <Text variant="caption" color="secondary" style={styles.footnoteText}>
        {t(hasFailed ? 'status.updateFailed' : 'status.available', { time })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  download: { gap: spacing.md },
  progress: { gap: spacing.md },
  footnote: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  footnoteText: { flexShrink: 1 },
});

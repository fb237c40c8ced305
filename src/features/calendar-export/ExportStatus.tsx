import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { type ExportResult } from '../../services/calendar-export/calendar-export';
import { formatTimestamp } from '../../shared/i18n/format-date';
import { joinDetails } from '../../shared/i18n/join-details';
import { spacing } from '../../shared/theme/tokens';
import { Banner } from '../../shared/ui/Banner';
import { ProgressBar } from '../../shared/ui/ProgressBar';
import { Text } from '../../shared/ui/Text';
import { useNow } from '../../state/clock-hooks';
import { useAccount, useAccountState } from '../../state/context';
import { selectTimeZone } from '../../state/selectors';
import type { ExportOperation } from './use-export-operation';

const CHANGE_COUNT_NAMES = ['addedCount', 'updatedCount', 'removedCount'] as const;

/** The progress or outcome of `operation`, and before any operation the state of the latest export. */
export function ExportStatus({ operation }: { operation: ExportOperation }): ReactElement {
  const { t } = useTranslation('calendarExport');
  switch (operation.status) {
    case 'idle':
      return <LatestExport />;
    case 'running':
      return <Progress {...operation} />;
    case 'exported':
      return <ExportResultBanner result={operation.result} calendar={operation.calendarTitle} />;
    case 'removed': {
      const { removedCount: count, calendarTitle: calendar } = operation;
      const message = count === 0 ? t('removal.none', { calendar }) : t('removal.done', { count, calendar });
      return <Banner variant="info" icon="check_circle" message={message} />;
    }
    case 'failed':
      if (operation.action === 'removal') return <Banner variant="danger" message={t('removal.failed')} />;
      return <Banner variant="danger" title={t('failure.title')} message={t('failure.message')} />;
  }
}

function ExportResultBanner({ result, calendar }: { result: ExportResult; calendar: string }): ReactElement {
  const { t } = useTranslation('calendarExport');
  const count = result.eventCount;
  const changeNames = CHANGE_COUNT_NAMES.filter((name) => result[name] > 0);
  if (count > 0 && result.addedCount === count && changeNames.length === 1) {
    return <Banner variant="info" icon="check_circle" title={t('result.allAdded', { count, calendar })} />;
  }
  const changes = changeNames.map((name) => t(`result.${name}`, { count: result[name] })).join(' ');
  return (
    <Banner
      variant="info"
      icon="check_circle"
      title={t('result.title', { count, calendar })}
      message={changes || t('result.noChanges')}
    />
  );
}

function Progress({ completedCount, totalCount }: { completedCount: number; totalCount: number }): ReactElement {
  const { t } = useTranslation('calendarExport');
  const countText = totalCount > 0 ? t('progressCount', { completedCount, totalCount }) : '';
  return (
    <View style={styles.progress}>
      <Text variant="caption" color="secondary" align="center" isTabular>
        {joinDetails([t('progress'), countText])}
      </Text>
      <ProgressBar label={t('progress')} fraction={totalCount > 0 ? completedCount / totalCount : 0} />
    </View>
  );
}

function LatestExport(): ReactElement | null {
  const { t } = useTranslation('calendarExport');
  const { record, hasUpdateFailed } = useStore(useAccount().calendarExportStore);
  const timeZone = useAccountState(selectTimeZone);
  const now = useNow();
  if (record === null) return null;

  const calendar = record.calendarTitle;
  if (hasUpdateFailed) {
    return <Banner title={t('updateFailure.title', { calendar })} message={t('updateFailure.message')} />;
  }
  return (
    <Text variant="caption" color="secondary" align="center">
      {t('result.title', { count: record.eventCount, calendar })}{' '}
      {t('lastExport', { time: formatTimestamp(record.exportedAt, now, timeZone) })}
    </Text>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, paddingBottom: spacing.xs },
});

import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TRANSIENT_QUERY_OPTIONS } from '../../api/query-client';
import type { WritableCalendar } from '../../platform/device-calendar';
import { loadExportRecord } from '../../services/calendar-export/calendar-export';
import { reportError } from '../../services/report-error';
import { EmptyState } from '../../shared/ui/EmptyState';
import { ErrorState } from '../../shared/ui/ErrorState';
import { Screen } from '../../shared/ui/Screen';
import { SkeletonList } from '../../shared/ui/Skeleton';
import type { Account } from '../../state/account';
import { useAccount } from '../../state/context';
import { ExportForm } from './ExportForm';

export function CalendarExportScreen(): ReactElement {
  const { t } = useTranslation('calendarExport');
  const account = useAccount();
  // Always stale, so a permission or calendar changed outside the app is read again on foreground.
  const query = useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['writable-calendars'],
    queryFn: () => loadCalendars(account),
    staleTime: 0,
  });

  function renderState(): ReactNode {
    if (query.isError) return <ErrorState message={t('access.loadFailed')} onRetry={() => void query.refetch()} />;
    if (query.isPending) return <SkeletonList />;
    if (query.data === null) return <AccessRequest onAnswer={query.refetch} />;
    return (
      <EmptyState icon="event_busy" title={t('access.noCalendarsTitle')} message={t('access.noCalendarsMessage')} />
    );
  }

  const [firstCalendar] = query.data ?? [];
  if (query.data && firstCalendar) return <ExportForm calendars={query.data} defaultCalendar={firstCalendar} />;
  return <Screen>{renderState()}</Screen>;
}

/** Null without calendar permission. It also loads the latest export, from which the form starts. */
async function loadCalendars(account: Account): Promise<WritableCalendar[] | null> {
  const { deviceCalendar } = account.platform;
  await loadExportRecord(account);
  return (await deviceCalendar.hasPermission()) ? deviceCalendar.listWritableCalendars() : null;
}

function AccessRequest({ onAnswer }: { onAnswer: () => Promise<unknown> }): ReactElement {
  const { t } = useTranslation(['calendarExport', 'common']);
  const { deviceCalendar, links } = useAccount().platform;
  const request = useMutation({ mutationFn: () => deviceCalendar.requestPermission(), onSuccess: () => onAnswer() });

  if (request.data === false || request.isError) {
    return (
      <EmptyState
        icon="event_busy"
        title={t('access.deniedTitle')}
        message={t('access.deniedMessage')}
        action={{
          label: t('common:actions.openSettings'),
          onPress: () => void links.openAppSettings().catch(reportError),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon="calendar_add_on"
      title={t('access.title')}
      message={t('access.message')}
      action={{ label: t('access.allow'), onPress: () => request.mutate() }}
    />
  );
}

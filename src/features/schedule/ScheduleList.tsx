import { Footnote } from '../../shared/ui/Footnote';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScheduleSummary } from '../../api/generated/types.gen';
import { EmptyState } from '../../shared/ui/EmptyState';
import { ListRow } from '../../shared/ui/ListRow';
import { OfflineBanner } from '../../shared/ui/OfflineBanner';
import { RowGroup } from '../../shared/ui/RowGroup';
import { SectionHeader } from '../../shared/ui/SectionHeader';
import { useAccountState } from '../../state/context';
import { useIsOnline } from '../../state/network-hooks';
import { selectTimeZone } from '../../state/selectors';
import { MissingDataState } from './MissingDataState';
import type { ScheduleCatalog } from './use-schedule-catalog';

type ScheduleListProps = { catalog: ScheduleCatalog; onSelect: (schedule: ScheduleSummary) => void };

export function ScheduleList({ catalog, onSelect }: ScheduleListProps): ReactElement {
  const { t } = useTranslation('schedule');
  const isOnline = useIsOnline();
  const timeZone = useAccountState(selectTimeZone);
  const { depot, schedules, schedulesQuery, refetch } = catalog;

  if (schedules.length === 0 && !schedulesQuery.isSuccess) {
    return <MissingDataState query={schedulesQuery} onRetry={refetch} />;
  }
  if (schedules.length === 0) {
    return (
      <EmptyState
        icon="route"
        title={t('setup.emptyTitle', { depot: depot.name })}
        message={t('setup.emptyMessage')}
        action={{ label: t('setup.checkAgain'), onPress: () => void refetch() }}
      />
    );
  }
  return (
    <>
      {!isOnline && <OfflineBanner updatedAt={schedulesQuery.dataUpdatedAt} timeZone={timeZone} />}
      <SectionHeader title={t('setup.scheduleQuestion')} />
      <RowGroup>
        {schedules.map((schedule) => (
          <ListRow
            key={schedule.id}
            icon="route"
            title={schedule.name}
            value={t('weekCount', { count: schedule.weekCount })}
            onPress={() => onSelect(schedule)}
          />
        ))}
      </RowGroup>
      <Footnote>{t('setup.missingSchedule')}</Footnote>
    </>
  );
}

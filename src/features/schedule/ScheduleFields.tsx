import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IsoDate } from '../../domain/dates';
import type { ScheduleVersion } from '../../domain/schedule';
import { formatDate } from '../../shared/i18n/format-date';
import { DateField } from '../../shared/ui/DateTimeField';
import { ListRow } from '../../shared/ui/ListRow';
import { OptionSheet } from '../../shared/ui/OptionSheet';
import { RowGroup } from '../../shared/ui/RowGroup';
import type { ScheduleDraft } from './schedule-draft';
import type { ScheduleCatalog } from './use-schedule-catalog';

type ScheduleFieldsProps = {
  draft: ScheduleDraft;
  catalog: ScheduleCatalog;
  version: ScheduleVersion | null;
  hasStartDateConflict: boolean;
  /** The first day of a cycle that the anchor date must precede. */
  conflictingCycleStart: IsoDate | null;
  onChange: (changes: Partial<ScheduleDraft>) => void;
};

export function ScheduleFields(props: ScheduleFieldsProps): ReactElement {
  const { t } = useTranslation('schedule');
  const { draft, hasStartDateConflict, conflictingCycleStart, onChange } = props;
  const isScheduleFixed = draft.mode === 'anchor';
  const startDate = isScheduleFixed ? null : draft.validFrom;
  const anchorDateError =
    conflictingCycleStart && t('setup.anchorDateConflict', { date: formatDate(conflictingCycleStart, 'dayMonthYear') });

  /** The anchor date follows the start date until the user sets it separately. */
  function changeStartDate(validFrom: string): void {
    const isAnchorLinked = draft.mode === 'change' && draft.anchorDate === draft.validFrom;
    onChange(isAnchorLinked ? { validFrom, anchorDate: validFrom } : { validFrom });
  }

  return (
    <RowGroup>
      {!isScheduleFixed && <DepotField {...props} />}
      {draft.schedule !== null && <ScheduleField {...props} schedule={draft.schedule} />}
      {draft.schedule !== null && startDate !== null && (
        <DateField
          variant="row"
          label={t('setup.validFrom')}
          value={startDate}
          error={hasStartDateConflict ? t('setup.validFromConflict') : null}
          onChange={changeStartDate}
        />
      )}
      {draft.schedule !== null && (
        <DateField
          variant="row"
          label={t(startDate === null ? 'setup.anchorDate' : 'setup.anchorDateBesideStart')}
          value={draft.anchorDate}
          error={anchorDateError}
          onChange={(anchorDate) => onChange({ anchorDate })}
        />
      )}
    </RowGroup>
  );
}

function DepotField({ catalog: { depot, depots }, onChange }: ScheduleFieldsProps): ReactElement {
  const { t } = useTranslation('schedule');
  const [isOpen, setIsOpen] = useState(false);

  function selectDepot(depotId: string): void {
    if (depotId !== depot.id) onChange({ depotId, schedule: null, weekIndex: null });
  }

  return (
    <>
      <ListRow title={t('setup.depot')} value={depot.name} onPress={() => setIsOpen(true)} />
      <OptionSheet
        isVisible={isOpen}
        title={t('setup.depot')}
        options={depots.map(({ id, name }) => ({ value: id, label: name }))}
        value={depot.id}
        onSelect={selectDepot}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

function ScheduleField({
  draft,
  schedule,
  catalog: { schedules },
  version,
  onChange,
}: ScheduleFieldsProps & { schedule: { id: string; name: string } }): ReactElement {
  const { t } = useTranslation(['schedule', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  const value = version === null ? schedule.name : `${schedule.name} · ${t('weekCount', { count: version.weekCount })}`;

  function selectSchedule(scheduleId: string): void {
    if (scheduleId === schedule.id) return;
    onChange({ schedule: schedules.find(({ id }) => id === scheduleId) ?? null, weekIndex: null });
  }

  return (
    <>
      <ListRow title={t('title')} value={value} onPress={draft.mode === 'anchor' ? undefined : () => setIsOpen(true)} />
      <OptionSheet
        isVisible={isOpen}
        title={t('title')}
        options={schedules.map(({ id, name, weekCount }) => ({
          value: id,
          label: name,
          subtitle: t('weekCount', { count: weekCount }),
        }))}
        value={schedule.id}
        emptyMessage={t('common:errors.loadFailed')}
        onSelect={selectSchedule}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

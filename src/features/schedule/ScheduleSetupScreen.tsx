import { type ReactElement, useCallback, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { v4 as createUuid } from 'uuid';

import type { IsoDate } from '../../domain/dates';
import { formatDate } from '../../shared/i18n/format-date';
import type { RootScreenProps } from '../../shared/navigation/routes';
import { Banner } from '../../shared/ui/Banner';
import { EmptyState } from '../../shared/ui/EmptyState';
import { Screen } from '../../shared/ui/Screen';
import { useCalendarInputs } from '../../state/calendar-hooks';
import { useToday } from '../../state/clock-hooks';
import { applyCycleBoundary, findCycleBoundary } from './draft-cycle';
import { LaterAssignmentsBanner } from './LaterAssignmentsBanner';
import { MissingDataState } from './MissingDataState';
import {
  buildAssignment,
  buildPendingAssignment,
  createScheduleDraft,
  findDraftVersion,
  hasStartDateConflict,
  type ScheduleDraft,
} from './schedule-draft';
import { ScheduleFields } from './ScheduleFields';
import { ScheduleList } from './ScheduleList';
import { SetupFooter } from './SetupFooter';
import { useScheduleCatalog } from './use-schedule-catalog';
import { WeekPicker } from './WeekPicker';

export function ScheduleSetupScreen({ navigation, route }: RootScreenProps<'ScheduleSetup'>): ReactElement {
  const { t } = useTranslation('schedule');
  const inputs = useCalendarInputs();
  const today = useToday();
  const [newId] = useState(() => createUuid());
  const [initialDraft] = useState(() => createScheduleDraft(inputs, route.params, today));
  const [draft, setDraft] = useState(initialDraft);
  const changeDraft = useCallback(
    (changes: Partial<ScheduleDraft>) => setDraft((last) => ({ ...last, ...changes })),
    [],
  );
  const selectWeek = useCallback((weekIndex: number) => changeDraft({ weekIndex }), [changeDraft]);

  const catalog = useScheduleCatalog(draft);
  const version = findDraftVersion(draft, catalog.versions);
  // The screen is still visible just after the save, when the new assignment must not conflict with itself.
  const assignments = inputs.assignments.filter(({ id }) => id !== newId);
  const hasConflict = hasStartDateConflict(draft, assignments);
  const boundary = findCycleBoundary(draft, catalog.versions, assignments);
  const isRefused = hasConflict || boundary?.kind === 'conflict';
  const draftToSave = applyCycleBoundary(draft, boundary);
  const pending = buildPendingAssignment(draftToSave, { assignments, today, newId });
  const assignment = buildAssignment(draftToSave, version, { assignments, today, newId });

  const title = t(`setup.title.${draft.mode}`);
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const header = (
    <>
      {draft.mode === 'anchor' && draft.validFrom !== null && <NewCycleBanner startDate={draft.validFrom} />}
      <ScheduleFields
        draft={draft}
        catalog={catalog}
        version={version}
        hasStartDateConflict={hasConflict}
        conflictingCycleStart={boundary?.kind === 'conflict' ? boundary.startDate : null}
        onChange={changeDraft}
      />
      {boundary?.kind === 'split' && <NewCycleBanner startDate={boundary.startDate} />}
      {pending !== null && !isRefused && <LaterAssignmentsBanner assignments={assignments} pending={pending} />}
    </>
  );

  if (version === null) {
    return (
      <Screen>
        {draft.mode === 'first' && draft.schedule === null && catalog.schedules.length > 0 && (
          <EmptyState
            icon="calendar_month"
            title={t('setup.introductionTitle')}
            message={t('setup.introductionMessage')}
            style={styles.introduction}
          />
        )}
        {header}
        {draft.schedule === null ? (
          <ScheduleList catalog={catalog} onSelect={(schedule) => changeDraft({ schedule })} />
        ) : (
          <MissingDataState query={catalog.versionsQuery} onRetry={catalog.refetch} />
        )}
      </Screen>
    );
  }

  const footer = (
    <SetupFooter
      mode={draft.mode}
      assignment={assignment}
      versions={catalog.versions}
      isDirty={draft !== initialDraft && assignment !== null}
      isDisabled={isRefused}
    />
  );
  return (
    <Screen variant="fixed" footer={footer}>
      <WeekPicker version={version} selectedWeekIndex={draft.weekIndex} onSelect={selectWeek} header={header} />
    </Screen>
  );
}

function NewCycleBanner({ startDate }: { startDate: IsoDate }): ReactElement {
  const { t } = useTranslation('schedule');
  return <Banner variant="info" message={t('setup.anchorHint', { date: formatDate(startDate, 'short') })} />;
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 0 },
});

import { type ReactElement, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { addDays, type DateRange, getLaterDate, getYear, getYearRange } from '../../domain/dates';
import { findLeaveOptions, type LeaveOption } from '../../domain/leave';
import { formatDateRange } from '../../shared/i18n/format-date';
import type { RootScreenProps } from '../../shared/navigation/routes';
import { EmptyState } from '../../shared/ui/EmptyState';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { Screen } from '../../shared/ui/Screen';
import { SectionHeader } from '../../shared/ui/SectionHeader';
import { Stepper } from '../../shared/ui/Stepper';
import { useRunWrite } from '../../shared/ui/use-run-write';
import { useUndoToast } from '../../shared/ui/use-undo-toast';
import { useCalendarInputs } from '../../state/calendar-hooks';
import { useToday } from '../../state/clock-hooks';
import { useAccount, useAccountState } from '../../state/context';
import { deleteHoliday, saveHoliday } from '../../state/holiday-actions';
import { usePublicHolidayNames } from '../../state/public-holidays';
import { BalanceRow } from './BalanceRow';
import { LeaveOptionRow } from './LeaveOptionRow';
import { NoScheduleScreen } from './NoScheduleScreen';
import { YearChips } from './YearChips';

const DEFAULT_LEAVE_DAY_COUNT = 5;
const MAX_LEAVE_DAY_COUNT = 30;
const MAX_OPTION_COUNT = 20;

export function LeavePlannerScreen({ navigation, route }: RootScreenProps<'LeavePlanner'>): ReactElement {
  const { t } = useTranslation('holidays');
  const hasSchedule = useAccountState((state) => state.assignments.length > 0);
  const currentYear = getYear(useToday());
  const [year, setYear] = useState(Math.max(route.params.year, currentYear));
  const [leaveDayCount, setLeaveDayCount] = useState(DEFAULT_LEAVE_DAY_COUNT);

  useLayoutEffect(() => {
    navigation.setOptions({ title: t('planner.title') });
  }, [navigation, t]);

  if (!hasSchedule) return <NoScheduleScreen />;
  const firstYear = Math.max(currentYear, Math.min(route.params.year, year) - 1);
  const label = t('planner.budget');
  return (
    <Screen>
      <YearChips firstYear={firstYear} year={year} onChange={setYear} />
      <RowGroup>
        <BalanceRow year={year} />
        <ListRow
          title={label}
          control={
            <Stepper
              label={label}
              value={leaveDayCount}
              min={1}
              max={MAX_LEAVE_DAY_COUNT}
              onChange={setLeaveDayCount}
            />
          }
        />
      </RowGroup>
      <LeaveOptionList year={year} maxLeaveDayCount={leaveDayCount} />
    </Screen>
  );
}

function LeaveOptionList({ year, maxLeaveDayCount }: { year: number; maxLeaveDayCount: number }): ReactElement {
  const { t } = useTranslation('holidays');
  const options = useLeaveOptions(year, maxLeaveDayCount);
  const publicHolidayNames = usePublicHolidayNames();
  const addToPlan = useAddToPlan();

  if (options.length === 0) {
    return (
      <EmptyState icon="event_busy" title={t('planner.emptyTitle', { year })} message={t('planner.emptyMessage')} />
    );
  }
  return (
    <>
      <SectionHeader title={t('planner.listTitle', { year })} />
      <RowGroup>
        {options.map((option) => (
          <LeaveOptionRow
            key={option.range.startDate}
            option={option}
            publicHolidayNames={publicHolidayNames}
            onAdd={() => addToPlan(option.range)}
          />
        ))}
      </RowGroup>
    </>
  );
}

function useLeaveOptions(year: number, maxLeaveDayCount: number): LeaveOption[] {
  const inputs = useCalendarInputs();
  const today = useToday();
  return useMemo(() => {
    const { startDate, endDate } = getYearRange(year);
    const searchRange = { startDate: getLaterDate(startDate, addDays(today, 1)), endDate };
    return findLeaveOptions(inputs, searchRange, maxLeaveDayCount).slice(0, MAX_OPTION_COUNT);
  }, [inputs, today, year, maxLeaveDayCount]);
}

/** Adds a planned, private holiday and offers Undo. Calls made during a save are ignored. */
function useAddToPlan(): (range: DateRange) => void {
  const { t } = useTranslation('holidays');
  const account = useAccount();
  const runWrite = useRunWrite();
  const showUndoToast = useUndoToast();
  const isSavingRef = useRef(false);

  async function addHoliday(range: DateRange): Promise<void> {
    const fields = { id: createUuid(), ...range, status: 'planned', sharedWithDepot: false } as const;
    const holiday = await saveHoliday(account, fields, null);
    showUndoToast(t('planner.added', { range: formatDateRange(range) }), () => deleteHoliday(account, holiday));
  }

  return (range) => {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    runWrite(() => addHoliday(range).finally(() => (isSavingRef.current = false)));
  };
}

import type { Absence } from '../../src/domain/absence';
import { listWeekdays } from '../../src/domain/dates';
import type { Holiday } from '../../src/domain/holiday';
import type { CalendarInputs } from '../../src/domain/resolved-day';
import { REST_ROTATION, type DayOverride, type Rotation } from '../../src/domain/rotation';
import type { RotationTemplate, ScheduleAssignment, ScheduleVersion } from '../../src/domain/schedule';

export const TIME_ZONE = 'Europe/Lisbon';

/** Rotation 101, 07:00–15:00. */
export function createRotation(fields: Partial<Rotation> = {}): Rotation {
  return {
    code: '101',
    startTime: '07:00',
    startPlace: 'Lisboa',
    endTime: '15:00',
    endPlace: 'Lisboa',
    endsNextDay: false,
    description: 'Regional services',
    restType: 'headquarters',
    isRestDay: false,
    ...fields,
  };
}

/** `cell` is a roster cell: "06:00-14:00", "RD" or "SPARE". */
export function parseRotation(cell: string, fields: Partial<Rotation> = {}): Rotation {
  if (cell === 'RD') return { ...REST_ROTATION, ...fields };
  if (cell === 'SPARE') return createRotation({ code: 'SP', startTime: null, endTime: null, ...fields });
  return createRotation({ startTime: cell.slice(0, 5), endTime: cell.slice(6), ...fields });
}

/** By default 6 weeks of 07:00–15:00 from Monday to Friday. The code "501" is Monday of week 5. */
export function createScheduleVersion(fields: Partial<ScheduleVersion> = {}): ScheduleVersion {
  const weekCount = fields.weekCount ?? 6;
  return {
    scheduleId: 'schedule-1',
    version: 1,
    validFrom: '2026-01-01',
    weekCount,
    weekStartsOn: 'monday',
    templates: createTemplates(weekCount, (weekIndex, weekday) =>
      weekday > 5 ? REST_ROTATION : createRotation({ code: `${weekIndex + 1}0${weekday}` }),
    ),
    ...fields,
  };
}

export function createTemplates(
  weekCount: number,
  getRotation: (weekIndex: number, weekday: number) => Rotation,
): RotationTemplate[] {
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    listWeekdays('monday').map((weekday) => ({ ...getRotation(weekIndex, weekday), weekIndex, weekday })),
  ).flat();
}

/** Monday 2 March 2026 is in week 3. */
export function createAssignment(fields: Partial<ScheduleAssignment> = {}): ScheduleAssignment {
  return {
    id: 'assignment-1',
    scheduleId: 'schedule-1',
    scheduleName: 'Drivers A',
    validFrom: '2026-03-02',
    anchorDate: '2026-03-02',
    anchorWeekIndex: 2,
    anchorVersion: 1,
    ...fields,
  };
}

export function createOverride(fields: Partial<DayOverride> = {}): DayOverride {
  return {
    date: '2026-03-10',
    rotation: createRotation({ code: '900', startTime: '09:00', endTime: '17:00' }),
    reason: '',
    swapId: null,
    createdAt: Date.UTC(2026, 2, 1),
    ...fields,
  };
}

export function createAbsence(fields: Partial<Absence> = {}): Absence {
  const startDate = fields.startDate ?? '2026-03-10';
  return {
    id: 'absence-1',
    code: 'SICK',
    label: 'Sick leave',
    minutes: null,
    startDate,
    endDate: startDate,
    ...fields,
  };
}

export function createHoliday(fields: Partial<Holiday> = {}): Holiday {
  const startDate = fields.startDate ?? '2026-03-10';
  return {
    id: crypto.randomUUID(),
    status: 'confirmed',
    sharedWithDepot: false,
    revision: crypto.randomUUID(),
    startDate,
    endDate: startDate,
    ...fields,
  };
}

type CalendarFields = Partial<CalendarInputs> & { overrides?: readonly DayOverride[] };

/** The default assignment on the default schedule version, in Lisbon. */
export function createCalendarInputs({ overrides = [], ...fields }: CalendarFields = {}): CalendarInputs {
  return {
    timeZone: TIME_ZONE,
    assignments: [createAssignment()],
    scheduleVersions: [createScheduleVersion()],
    overridesByDate: new Map(overrides.map((override) => [override.date, override])),
    absences: [],
    holidays: [],
    ...fields,
  };
}

/** A calendar without a schedule that has only the given days: `{ '2026-03-10': '22:00-06:00' }`. */
export function createInputsWithDays(
  cellsByDate: Record<string, string | Rotation>,
  fields: Partial<CalendarInputs> = {},
): CalendarInputs {
  const overrides = Object.entries(cellsByDate).map(([date, cell]) =>
    createOverride({ date, rotation: typeof cell === 'string' ? parseRotation(cell) : cell }),
  );
  return createCalendarInputs({ assignments: [], overrides, ...fields });
}

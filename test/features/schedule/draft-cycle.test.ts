import type { ScheduleAssignment } from '../../../src/domain/schedule';
import { findCycleBoundary } from '../../../src/features/schedule/draft-cycle';
import { createScheduleDraft, type ScheduleDraft } from '../../../src/features/schedule/schedule-draft';
import { createAssignment, createCalendarInputs, createScheduleVersion } from '../../factories/calendar';

const TODAY = '2026-04-14';
const CYCLE_START_DATE = '2026-04-06';
const VERSIONS = [
  createScheduleVersion(),
  createScheduleVersion({ version: 2, validFrom: CYCLE_START_DATE, weekCount: 8 }),
];
const FIRST = createAssignment();

/** Corrects `corrected` with today's date. Without `corrected` it is the first setup. */
function findBoundary(
  assignments: ScheduleAssignment[],
  corrected: ScheduleAssignment | undefined,
  changes: Partial<ScheduleDraft> = {},
  versions = VERSIONS,
) {
  const params = corrected && ({ mode: 'correct', assignmentId: corrected.id } as const);
  const draft = createScheduleDraft(createCalendarInputs({ assignments }), params, TODAY);
  const schedule = { id: FIRST.scheduleId, name: FIRST.scheduleName };
  return findCycleBoundary({ ...draft, schedule, anchorDate: TODAY, ...changes }, versions, assignments);
}

it('splits a change that started before the cycle', () => {
  const second = createAssignment({ id: 'second', validFrom: '2026-03-16' });

  expect(findBoundary([FIRST, second], second)).toEqual({ kind: 'split', startDate: CYCLE_START_DATE });
});

it('splits at the first of several versions with the same cycle', () => {
  const versions = [...VERSIONS, createScheduleVersion({ version: 3, validFrom: '2026-04-13', weekCount: 8 })];

  expect(findBoundary([FIRST], FIRST, {}, versions)).toEqual({ kind: 'split', startDate: CYCLE_START_DATE });
});

it('splits a correction from another schedule that was set up before the cycle', () => {
  const first = createAssignment({ scheduleId: 'schedule-2' });

  expect(findBoundary([first], first)?.kind).toBe('split');
});

it('refuses to correct an assignment that ended before the cycle', () => {
  const second = createAssignment({ id: 'second', scheduleId: 'schedule-2', validFrom: '2026-03-16' });

  expect(findBoundary([FIRST, second], FIRST)?.kind).toBe('conflict');
});

it('refuses to move the start of an assignment before its cycle', () => {
  const second = createAssignment({ id: 'second', validFrom: CYCLE_START_DATE, anchorVersion: 2 });

  expect(findBoundary([FIRST, second], second, { validFrom: '2026-03-30' })?.kind).toBe('conflict');
});

it('finds no boundary for a date in the earlier cycle', () => {
  expect(findBoundary([FIRST], FIRST, { anchorDate: '2026-04-05' })).toBeNull();
});

it('finds no boundary in the first setup', () => {
  expect(findBoundary([], undefined)).toBeNull();
});

it.each([
  ['the same', { anchorVersion: 2 }],
  ['another', { scheduleId: 'schedule-2' }],
])('finds no boundary when %s schedule was first set up during the cycle', (_, fields) => {
  const first = createAssignment({ validFrom: '2026-04-08', anchorDate: '2026-04-08', ...fields });

  expect(findBoundary([first], first)).toBeNull();
});

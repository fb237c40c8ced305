import {
  buildAssignment,
  createScheduleDraft,
  findDraftVersion,
  hasStartDateConflict,
} from '../../../src/features/schedule/schedule-draft';
import { createAssignment, createCalendarInputs, createScheduleVersion } from '../../factories/calendar';

const TODAY = '2026-03-04';
const FIRST_VERSION = createScheduleVersion();
const LONGER_VERSION = createScheduleVersion({ version: 2, validFrom: '2026-04-06', weekCount: 8 });
const VERSIONS = [FIRST_VERSION, LONGER_VERSION];

function createChangeDraft() {
  return createScheduleDraft(createCalendarInputs(), undefined, TODAY);
}

it('asks for the new week on the date that the new cycle starts', () => {
  const inputs = createCalendarInputs({ scheduleVersions: VERSIONS });

  const draft = createScheduleDraft(inputs, { mode: 'anchor' }, TODAY);

  expect(draft).toMatchObject({ assignmentId: null, validFrom: '2026-04-06', anchorDate: '2026-04-06' });
});

it('keeps the first assignment when the new cycle starts on the date of the first setup', () => {
  const scheduleVersions = [FIRST_VERSION, { ...LONGER_VERSION, validFrom: createAssignment().validFrom }];

  const draft = createScheduleDraft(createCalendarInputs({ scheduleVersions }), { mode: 'anchor' }, TODAY);

  expect(draft).toMatchObject({ mode: 'anchor', assignmentId: null });
});

it('previews the version in force when the assignment starts', () => {
  const draft = { ...createChangeDraft(), validFrom: '2026-05-04' };

  expect(findDraftVersion(draft, VERSIONS)).toBe(LONGER_VERSION);
});

it('builds no assignment for a week that the version does not have', () => {
  const draft = { ...createChangeDraft(), schedule: { id: 'schedule-1', name: 'Drivers A' }, weekIndex: 6 };

  expect(buildAssignment(draft, FIRST_VERSION, { assignments: [], today: TODAY, newId: 'new' })).toBeNull();
});

it('reports a start date that another change already has', () => {
  const assignments = [createAssignment(), createAssignment({ id: 'second', validFrom: TODAY })];

  expect(hasStartDateConflict(createChangeDraft(), assignments)).toBe(true);
});

import { summarizeAssignment } from '../../../src/features/schedule/assignment-summary';
import { initializeI18n } from '../../../src/shared/i18n/i18n';
import { createAssignment, createScheduleVersion } from '../../factories/calendar';

const FIRST = createAssignment();
const SECOND = createAssignment({ id: 'second', validFrom: '2026-03-14' });

beforeAll(() => initializeI18n('en'));

it.each([
  ['today for the current assignment', FIRST, '2026-03-10', 'Week 4: today you work 402 at 07:00.'],
  ['the start date of a future assignment', SECOND, '2026-03-10', 'Week 4: on Sat 14 Mar you have a rest day.'],
  ['the anchor date of an ended assignment', FIRST, '2026-03-20', 'Week 3: on Mon 2 Mar you work 301 at 07:00.'],
])('describes %s', (_, assignment, today, expectedSummary) => {
  const summary = summarizeAssignment(assignment, [createScheduleVersion()], { assignments: [FIRST, SECOND], today });

  expect(summary).toBe(expectedSummary);
});

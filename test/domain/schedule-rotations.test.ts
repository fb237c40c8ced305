import { findPlanVersion, listDistinctRotations } from '../../src/domain/schedule-rotations';
import { createCalendarInputs, createScheduleVersion, createTemplates, parseRotation } from '../factories/calendar';

test.each([
  ['a new version applies from its first day', 6, 2],
  ['a version that still needs an anchor does not apply', 8, 1],
])('%s', (_name, weekCount, expectedVersion) => {
  const newVersion = createScheduleVersion({ version: 2, validFrom: '2026-04-01', weekCount });
  const inputs = createCalendarInputs({ scheduleVersions: [createScheduleVersion(), newVersion] });

  expect(findPlanVersion(inputs, '2026-04-01')?.version).toBe(expectedVersion);
});

test('each timed rotation is listed once, earliest first', () => {
  const cells = ['14:00-22:00', '06:00-14:00', '14:00-22:00', 'SPARE'];
  const templates = createTemplates(2, (_weekIndex, weekday) => parseRotation(cells[weekday - 1] ?? 'RD'));

  const rotations = listDistinctRotations(createScheduleVersion({ weekCount: 2, templates }));

  expect(rotations.map(({ startTime }) => startTime)).toEqual(['06:00', '14:00']);
});

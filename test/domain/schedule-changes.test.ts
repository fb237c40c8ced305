import { findAnchorRequest, listPlanChanges } from '../../src/domain/schedule-changes';
import { createAssignment, createCalendarInputs, createOverride, createScheduleVersion } from '../factories/calendar';

const firstVersion = createScheduleVersion();
const secondVersionFields = { version: 2, validFrom: '2026-06-01' };

describe('findAnchorRequest', () => {
  test.each([{ weekCount: 8 }, { weekStartsOn: 'sunday' }] as const)('asks for an anchor when %o changes', (change) => {
    const version = createScheduleVersion({ ...secondVersionFields, ...change });
    const inputs = createCalendarInputs({ scheduleVersions: [firstVersion, version] });

    expect(findAnchorRequest(inputs, '2026-05-01')).toMatchObject({ version, validFrom: '2026-06-01' });
  });

  test('needs no anchor for a version with the same cycle', () => {
    const inputs = createCalendarInputs({
      scheduleVersions: [firstVersion, createScheduleVersion(secondVersionFields)],
    });

    expect(findAnchorRequest(inputs, '2026-05-01')).toBeNull();
  });

  test('asks for an anchor from the date of a new cycle that replaces a pending version', () => {
    const pendingVersion = createScheduleVersion({ version: 2, validFrom: '2027-06-01' });
    const version = createScheduleVersion({ version: 3, validFrom: '2026-06-01', weekCount: 8 });
    const inputs = createCalendarInputs({ scheduleVersions: [firstVersion, pendingVersion, version] });

    expect(findAnchorRequest(inputs, '2026-05-01')).toMatchObject({ version, validFrom: '2026-06-01' });
  });

  test('needs no anchor once an assignment has one on the new version', () => {
    const inputs = createCalendarInputs({
      scheduleVersions: [firstVersion, createScheduleVersion({ ...secondVersionFields, weekCount: 8 })],
      assignments: [createAssignment(), createAssignment({ validFrom: '2026-06-01', anchorVersion: 2 })],
    });

    expect(findAnchorRequest(inputs, '2026-05-01')).toBeNull();
  });
});

describe('listPlanChanges', () => {
  const version = createScheduleVersion({
    ...secondVersionFields,
    templates: firstVersion.templates.map((template) =>
      template.code === '401' ? { ...template, startTime: '05:00' } : template,
    ),
  });
  const scheduleVersions = [firstVersion, version];

  test('lists the changed days from the start of the version', () => {
    const changes = listPlanChanges(createCalendarInputs({ scheduleVersions }), version, '2026-04-01');

    expect(changes).toMatchObject([
      { date: '2026-06-01', previous: { startTime: '07:00' }, next: { startTime: '05:00' } },
      { date: '2026-07-13' },
    ]);
  });

  test('lists the days that change when a later version moves a pending one to an earlier date', () => {
    const movedVersion = { ...version, version: 3 };
    const inputs = createCalendarInputs({
      scheduleVersions: [firstVersion, { ...version, validFrom: '2027-06-01' }, movedVersion],
    });

    expect(listPlanChanges(inputs, movedVersion, '2026-04-01').map(({ date }) => date)).toEqual([
      '2026-06-01',
      '2026-07-13',
    ]);
  });

  test('lists the days of a replaced version that was to start months later', () => {
    const replacement = { ...firstVersion, version: 3, validFrom: '2026-01-05' };
    const inputs = createCalendarInputs({ scheduleVersions: [...scheduleVersions, replacement] });

    expect(listPlanChanges(inputs, replacement, '2026-01-05').map(({ date }) => date)).toEqual([
      '2026-06-01',
      '2026-07-13',
    ]);
  });

  test('restores the days of a pending version that a later one replaces', () => {
    const replacement = { ...firstVersion, version: 3, validFrom: '2026-05-25' };
    const inputs = createCalendarInputs({ scheduleVersions: [...scheduleVersions, replacement] });

    expect(listPlanChanges(inputs, replacement, '2026-04-01')).toMatchObject([
      { date: '2026-06-01', previous: { startTime: '05:00' }, next: { startTime: '07:00' } },
      { date: '2026-07-13' },
    ]);
  });

  test('leaves out days that have passed', () => {
    const changes = listPlanChanges(createCalendarInputs({ scheduleVersions }), version, '2026-06-02');

    expect(changes.map(({ date }) => date)).toEqual(['2026-07-13']);
  });

  test('marks a changed day that has an override', () => {
    const inputs = createCalendarInputs({ scheduleVersions, overrides: [createOverride({ date: '2026-06-01' })] });

    expect(listPlanChanges(inputs, version, '2026-04-01').map(({ hasOverride }) => hasOverride)).toEqual([true, false]);
  });
});

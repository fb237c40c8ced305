import { formatEventMarker } from '../../../src/domain/calendar-export';
import {
  type ExportOptions,
  exportToCalendar,
  removeExportedEvents,
  updateCalendarExport,
} from '../../../src/services/calendar-export/calendar-export';
import { saveOverride } from '../../../src/state/override-actions';
import { createCellOverride, createDailyShifts } from '../../factories/shifts';
import type { FakePlatform } from '../../fakes/create-fake-platform';
import { openTestAccount, restartTestAccount, type TestAccountOptions } from '../../support/open-test-account';

const OPTIONS: ExportOptions = {
  calendarId: 'personal',
  calendarTitle: 'Personal',
  period: { kind: 'rolling', dayCount: 30 },
  isKeptUpdated: false,
};

const OWN_EVENT = {
  title: 'Shift 101',
  location: 'Lisboa',
  notes: 'Dentist afterwards',
  startAt: Date.parse('2026-03-10T07:00Z'),
  endAt: Date.parse('2026-03-10T15:00Z'),
  isAllDay: false,
};

async function openExportedAccount(
  exportOptions: Partial<ExportOptions> = {},
  accountOptions: TestAccountOptions = createDailyShifts(20),
) {
  const testAccount = await openTestAccount({ ...accountOptions, calendarPermission: 'granted' });
  await exportToCalendar(testAccount.account, { ...OPTIONS, ...exportOptions });
  return testAccount;
}

function findEvent({ deviceCalendar }: FakePlatform, date: string) {
  return deviceCalendar.getAllEvents().find(({ notes }) => notes.includes(date));
}

describe('exportToCalendar', () => {
  test("writes a shift's code, times, places and marker", async () => {
    const { account, platform } = await openExportedAccount();

    expect(findEvent(platform, '2026-03-05')).toMatchObject({
      calendarId: 'personal',
      title: 'Shift 101',
      location: 'Lisboa',
      startAt: Date.parse('2026-03-05T07:00Z'),
      endAt: Date.parse('2026-03-05T15:00Z'),
      notes: `Regional services\nLisboa → Lisboa\n\nAdded by Turnout. ${formatEventMarker(account.userId, '2026-03-05')}`,
    });
  });

  test('writes a spare day as an all-day event', async () => {
    const { platform } = await openExportedAccount({}, { overrides: [createCellOverride('2026-03-10', 'SPARE')] });

    expect(findEvent(platform, '2026-03-10')).toMatchObject({
      title: 'Spare day · SP',
      isAllDay: true,
      startAt: Date.parse('2026-03-10T00:00Z'),
      endAt: Date.parse('2026-03-11T00:00Z'),
    });
  });

  test("leaves 19 of 20 events and the user's own after a rest day, a manual deletion and lost records", async () => {
    const testAccount = await openExportedAccount();
    const { deviceCalendar } = testAccount.platform;
    const ownEventId = await deviceCalendar.saveEvent('personal', null, OWN_EVENT);
    await saveOverride(testAccount.account, createCellOverride('2026-03-10', 'RD'));
    await deviceCalendar.removeEvent(findEvent(testAccount.platform, '2026-03-12')?.id ?? '');
    await testAccount.account.deviceDatabase.executeBatch([{ sql: 'DELETE FROM properties', parameters: [] }]);
    const { account } = await restartTestAccount(testAccount);

    const result = await exportToCalendar(account, OPTIONS);

    expect(result).toEqual({ eventCount: 19, addedCount: 1, updatedCount: 0, removedCount: 1 });
    expect(deviceCalendar.getAllEvents().filter(({ id }) => id !== ownEventId)).toHaveLength(19);
    expect(deviceCalendar.getAllEvents()).toContainEqual({ ...OWN_EVENT, id: ownEventId, calendarId: 'personal' });
  });

  test('updates a changed shift in place', async () => {
    const { account, platform } = await openExportedAccount();
    const eventId = findEvent(platform, '2026-03-10')?.id;
    await saveOverride(account, createCellOverride('2026-03-10', '09:00-17:00'));

    await exportToCalendar(account, OPTIONS);

    expect(findEvent(platform, '2026-03-10')).toMatchObject({ id: eventId, startAt: Date.parse('2026-03-10T09:00Z') });
  });

  test('changes nothing when repeated over a new year', async () => {
    const period = { kind: 'fixed', startDate: '2025-12-01', endDate: '2026-01-31' } as const;
    const { account } = await openExportedAccount({ period }, {});

    const result = await exportToCalendar(account, { ...OPTIONS, period });

    expect(result).toEqual({ eventCount: 45, addedCount: 0, updatedCount: 0, removedCount: 0 });
  });

  test('corrects an earlier event outside a shorter period', async () => {
    const { account, platform } = await openExportedAccount();
    await saveOverride(account, createCellOverride('2026-03-20', 'RD'));

    await exportToCalendar(account, { ...OPTIONS, period: { kind: 'rolling', dayCount: 3 } });

    expect(findEvent(platform, '2026-03-20')).toBeUndefined();
  });

  test('removes a duplicate of an exported event', async () => {
    const { account, platform } = await openExportedAccount();
    await platform.deviceCalendar.saveEvent('personal', null, { ...OWN_EVENT, ...findEvent(platform, '2026-03-10') });

    await exportToCalendar(account, OPTIONS);

    expect(platform.deviceCalendar.getAllEvents()).toHaveLength(20);
  });

  test('moves the events when another calendar is chosen', async () => {
    const { account, platform } = await openExportedAccount();

    await exportToCalendar(account, { ...OPTIONS, calendarId: 'family' });

    expect(platform.deviceCalendar.getAllEvents().map(({ calendarId }) => calendarId)).toEqual(
      Array(20).fill('family'),
    );
  });

  test('reports progress after each event', async () => {
    const { account } = await openTestAccount({ ...createDailyShifts(2), calendarPermission: 'granted' });
    const onProgress = jest.fn();

    await exportToCalendar(account, OPTIONS, onProgress);

    expect(onProgress.mock.calls).toEqual([
      [1, 2],
      [2, 2],
    ]);
  });
});

describe('updateCalendarExport', () => {
  test.each([
    [true, 19],
    [false, 20],
  ])('with isKeptUpdated %s, a new rest day leaves %i events', async (isKeptUpdated, expectedCount) => {
    const { account, platform } = await restartTestAccount(await openExportedAccount({ isKeptUpdated }));
    await saveOverride(account, createCellOverride('2026-03-10', 'RD'));

    await updateCalendarExport(account);

    expect(platform.deviceCalendar.getAllEvents()).toHaveLength(expectedCount);
  });

  test('moves a rolling period forward', async () => {
    const { account, platform } = await openExportedAccount({ isKeptUpdated: true }, {});
    platform.clock.setTime('2026-03-05T12:00Z');

    await updateCalendarExport(account);

    expect(findEvent(platform, '2026-04-03')).toBeDefined();
  });

  test('does not read the calendar while the days are unchanged', async () => {
    const { account, platform } = await openExportedAccount({ isKeptUpdated: true });
    const listEvents = jest.spyOn(platform.deviceCalendar, 'listEvents');

    await updateCalendarExport(account);

    expect(listEvents).not.toHaveBeenCalled();
  });

  test('reports a failure after permission was withdrawn', async () => {
    const { account, platform } = await openExportedAccount({ isKeptUpdated: true });
    platform.deviceCalendar.setPermission('denied');
    await saveOverride(account, createCellOverride('2026-03-10', 'RD'));

    await updateCalendarExport(account);

    expect(account.calendarExportStore.getState().hasUpdateFailed).toBe(true);
  });
});

describe('removeExportedEvents', () => {
  test("keeps the user's own events and those that a relative's Turnout added", async () => {
    const { account, platform } = await openExportedAccount();
    const relativeNotes = formatEventMarker('relative', '2026-03-10');
    await platform.deviceCalendar.saveEvent('personal', null, OWN_EVENT);
    await platform.deviceCalendar.saveEvent('personal', null, { ...OWN_EVENT, notes: relativeNotes });

    await removeExportedEvents(account, 'personal');

    expect(platform.deviceCalendar.getAllEvents().map(({ notes }) => notes)).toEqual([OWN_EVENT.notes, relativeNotes]);
  });

  test('stops the automatic updates', async () => {
    const { account, platform } = await openExportedAccount({ isKeptUpdated: true });
    await removeExportedEvents(account, 'personal');
    await saveOverride(account, createCellOverride('2026-03-10', '09:00-17:00'));

    await updateCalendarExport(account);

    expect(platform.deviceCalendar.getAllEvents()).toEqual([]);
  });
});

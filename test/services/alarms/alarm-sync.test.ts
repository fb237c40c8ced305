import { cancelAllNotifications, synchronizeAlarms } from '../../../src/services/alarms/alarm-sync';
import { initializeI18n } from '../../../src/shared/i18n/i18n';
import { updateAlarmSetting } from '../../../src/state/alarm-actions';
import { saveOverride } from '../../../src/state/override-actions';
import { updateSettings } from '../../../src/state/settings-actions';
import { createCellOverride, createDailyShifts } from '../../factories/shifts';
import { deliverAt, findPending, listPendingOfKind } from '../../support/notifications';
import { openTestAccount, restartTestAccount, type TestAccountOptions } from '../../support/open-test-account';

async function openSynchronizedAccount(options: TestAccountOptions = createDailyShifts(40)) {
  const testAccount = await openTestAccount(options);
  await synchronizeAlarms(testAccount.account);
  testAccount.platform.scheduler.calls.length = 0;
  return testAccount;
}

afterEach(() => jest.restoreAllMocks());

describe('scheduling', () => {
  test('schedules an alarm the lead time before a shift, with its service and day', async () => {
    const { platform } = await openSynchronizedAccount();

    expect(await findPending(platform, 'alarm-2026-03-05')).toEqual({
      id: 'alarm-2026-03-05',
      kind: 'alarm',
      date: '2026-03-05',
      fireAt: Date.parse('2026-03-05T06:00Z'),
      title: '101 starts 07:00 at Lisboa',
      body: '07:00 – 15:00 · Lisboa → Lisboa',
    });
  });

  test.each([
    ['2026-03-10', '00:20-08:00', '2026-03-09T23:20Z'],
    ['2026-03-29', '02:30-10:00', '2026-03-29T00:30Z'],
  ])('fires for %s %s at %s', async (date, cell, fireAt) => {
    const { platform } = await openSynchronizedAccount({ overrides: [createCellOverride(date, cell)] });

    expect((await findPending(platform, `alarm-${date}`))?.fireAt).toBe(Date.parse(fireAt));
  });

  test('makes no call when nothing changed', async () => {
    const { account, platform } = await openSynchronizedAccount();

    await synchronizeAlarms(account);

    expect(platform.scheduler.calls).toEqual([]);
  });

  test('replaces only the alarm of a changed day', async () => {
    const { account, platform } = await openSynchronizedAccount();
    await saveOverride(account, createCellOverride('2026-03-10', '09:00-17:00'));

    await synchronizeAlarms(account);

    expect(platform.scheduler.calls).toEqual([{ method: 'schedule', id: 'alarm-2026-03-10' }]);
  });

  test('cancels only the alarm of a day that became a rest day', async () => {
    const { account, platform } = await openSynchronizedAccount();
    await saveOverride(account, createCellOverride('2026-03-10', 'RD'));

    await synchronizeAlarms(account);

    expect(platform.scheduler.calls).toEqual([{ method: 'cancel', id: 'alarm-2026-03-10' }]);
  });

  test('cancels the alarm of a day that was switched off', async () => {
    const { account, platform } = await openSynchronizedAccount();
    await updateAlarmSetting(account, '2026-03-10', { isEnabled: false });

    await synchronizeAlarms(account);

    expect(await findPending(platform, 'alarm-2026-03-10')).toBeUndefined();
  });

  test("keeps a day's own lead time when the default changes", async () => {
    const { account, platform } = await openSynchronizedAccount();
    await updateAlarmSetting(account, '2026-03-10', { leadMinutes: 90 });
    await updateSettings(account, { defaultLeadMinutes: 15 });

    await synchronizeAlarms(account);

    expect((await findPending(platform, 'alarm-2026-03-10'))?.fireAt).toBe(Date.parse('2026-03-10T05:30Z'));
  });

  test('leaves a due alarm that the system has not delivered yet', async () => {
    const { account, platform } = await openSynchronizedAccount();
    platform.clock.setTime('2026-03-05T06:00:02Z');

    await synchronizeAlarms(account);

    expect(await findPending(platform, 'alarm-2026-03-05')).toBeDefined();
  });

  test('does not repeat the calls of an overlapping run', async () => {
    const { account, platform } = await openTestAccount(createDailyShifts(40));

    await Promise.all([synchronizeAlarms(account), synchronizeAlarms(account)]);

    expect(platform.scheduler.calls.filter(({ id }) => id.startsWith('alarm-'))).toHaveLength(40);
  });
});

describe('re-creation', () => {
  test('creates every alarm again after a launch', async () => {
    const { account, platform } = await restartTestAccount(await openSynchronizedAccount());

    await synchronizeAlarms(account);

    expect(platform.scheduler.calls.filter(({ id }) => id.startsWith('alarm-'))).toHaveLength(40);
  });

  test("creates every alarm again after the phone's zone changed", async () => {
    const { account, platform } = await openSynchronizedAccount();
    platform.device.setTimeZone('Europe/Madrid');

    await synchronizeAlarms(account);

    expect(platform.scheduler.calls.filter(({ id }) => id.startsWith('alarm-'))).toHaveLength(40);
  });

  test('translates the alarms and their actions after a language change', async () => {
    const { account, platform } = await openSynchronizedAccount();
    initializeI18n('pt');

    await synchronizeAlarms(account);

    expect((await findPending(platform, 'alarm-2026-03-05'))?.title).toBe('101 começa às 07:00 em Lisboa');
    expect(platform.scheduler.getLabels()?.snooze).toBe('Adiar');
  });
});

describe('failures', () => {
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());

  async function failLeadChangeAfterTenCalls() {
    const testAccount = await openSynchronizedAccount();
    await updateSettings(testAccount.account, { defaultLeadMinutes: 30 });
    testAccount.platform.scheduler.failAfter(10);
    await synchronizeAlarms(testAccount.account);
    return testAccount;
  }

  test('loses no alarm when a run fails after 10 of 40 calls', async () => {
    const { platform } = await failLeadChangeAfterTenCalls();

    expect(await listPendingOfKind(platform, 'alarm')).toHaveLength(40);
  });

  test('leaves exactly 40 correct alarms after the run that follows a failure', async () => {
    const { account, platform } = await failLeadChangeAfterTenCalls();
    platform.scheduler.stopFailing();

    await synchronizeAlarms(account);

    const alarms = await listPendingOfKind(platform, 'alarm');
    expect(alarms.map(({ fireAt }) => new Date(fireAt).getUTCMinutes())).toEqual(Array(40).fill(30));
  });

  test('reports alarms as set only up to the first failure', async () => {
    const { account } = await failLeadChangeAfterTenCalls();

    expect(account.alarmStatusStore.getState()).toMatchObject({ hasFailed: true, lastScheduledDate: '2026-03-14' });
  });

  test('schedules the later alarms when one is rejected', async () => {
    const { account, platform } = await openTestAccount(createDailyShifts(40));
    platform.scheduler.failWhen(({ id }) => id === 'alarm-2026-03-05');

    await synchronizeAlarms(account);

    expect(await listPendingOfKind(platform, 'alarm')).toHaveLength(39);
  });

  test('reports a failure when the pending list cannot be read', async () => {
    const { account, platform } = await openSynchronizedAccount();
    jest.spyOn(platform.scheduler, 'listPending').mockRejectedValue(new Error('database is locked'));

    await expect(synchronizeAlarms(account)).rejects.toThrow('database is locked');

    expect(account.alarmStatusStore.getState().hasFailed).toBe(true);
  });

  test('does not try to exceed the pending limit when a cancellation fails', async () => {
    const { account, platform } = await openSynchronizedAccount(createDailyShifts(59));
    await saveOverride(account, createCellOverride('2026-03-10', 'RD'));
    platform.scheduler.failWhen(({ method }) => method === 'cancel');
    const schedule = jest.spyOn(platform.scheduler, 'schedule');

    await synchronizeAlarms(account);

    expect(schedule).not.toHaveBeenCalled();
  });
});

describe('reminders and the pending limit', () => {
  test.each([50, 64])('fills no more than a limit of %i, with alarms before evening reminders', async (limit) => {
    const { platform } = await openSynchronizedAccount({
      ...createDailyShifts(45),
      pendingLimit: limit,
      settings: { eveningReminderTime: '20:00' },
    });

    expect(await platform.scheduler.listPending()).toHaveLength(limit);
    expect(await listPendingOfKind(platform, 'alarm')).toHaveLength(45);
  });

  test('reports the date of the last alarm that fits', async () => {
    const { account } = await openSynchronizedAccount(createDailyShifts(59));

    expect(account.alarmStatusStore.getState().lastScheduledDate).toBe('2026-04-22');
  });

  test('asks the user to open the app before the last alarm', async () => {
    const { platform } = await openSynchronizedAccount(createDailyShifts(10));

    expect(await listPendingOfKind(platform, 'reminder')).toMatchObject([
      { fireAt: Date.parse('2026-03-11T18:00Z'), body: expect.stringContaining('set until Sat 14 Mar') },
    ]);
  });

  test("gives tomorrow's start and alarm time in the evening reminder", async () => {
    const { platform } = await openSynchronizedAccount({ settings: { eveningReminderTime: '20:00' } });

    expect(await findPending(platform, 'evening-reminder-2026-03-05')).toMatchObject({
      fireAt: Date.parse('2026-03-04T20:00Z'),
      title: 'Tomorrow: 304 starts 07:00 at Lisboa',
      body: 'Alarm at 06:00',
    });
  });
});

describe('permission', () => {
  test.each([{ notifications: 'denied' }, { notifications: 'undetermined' }, { isExactAlarmAllowed: false }] as const)(
    'schedules nothing with %o',
    async (permissions) => {
      const { account, platform } = await openTestAccount();
      platform.scheduler.setPermissionStatus(permissions);

      await synchronizeAlarms(account);

      expect(platform.scheduler.calls).toEqual([]);
    },
  );

  test('cancels only an alarm that changed while permission is denied', async () => {
    const { account, platform } = await openSynchronizedAccount();
    platform.scheduler.setPermissionStatus({ notifications: 'denied' });
    await saveOverride(account, createCellOverride('2026-03-10', '09:00-17:00'));

    await synchronizeAlarms(account);

    expect(platform.scheduler.calls).toEqual([{ method: 'cancel', id: 'alarm-2026-03-10' }]);
  });
});

describe('a fire time in the past', () => {
  test('warns once when a change puts it there', async () => {
    const { account, platform } = await openSynchronizedAccount();
    await saveOverride(account, createCellOverride('2026-03-04', '10:00-18:00'));

    await synchronizeAlarms(account);
    await synchronizeAlarms(account);

    expect(platform.scheduler.calls).toEqual([{ method: 'schedule', id: 'missed-alarm-2026-03-04' }]);
    expect(platform.scheduler.listShown()).toMatchObject([
      { kind: 'warning', body: '101 starts 10:00 at Lisboa. Its alarm time, 09:00, has already passed.' },
    ]);
  });

  test('does not warn of an alarm that rang normally', async () => {
    const { account, platform } = await openSynchronizedAccount();
    deliverAt(platform, '2026-03-05T06:05Z');

    await synchronizeAlarms(account);

    expect(platform.scheduler.listShown().map(({ kind }) => kind)).toEqual(['alarm']);
  });
});

test('cancelAllNotifications also cancels what a run in progress schedules', async () => {
  const { account, platform } = await openTestAccount();

  await Promise.all([synchronizeAlarms(account), cancelAllNotifications(platform)]);

  expect(await platform.scheduler.listPending()).toEqual([]);
});

import type { Account } from '../../src/state/account';
import { updateAlarmSetting } from '../../src/state/alarm-actions';
import { deleteOverride, saveOverride } from '../../src/state/override-actions';
import { createCellOverride } from '../factories/shifts';
import { openTestAccount, restartTestAccount, type TestAccountOptions } from '../support/open-test-account';

/** Planned as 07:00–15:00. */
const DATE = '2026-03-10';
const EARLY_OVERRIDE = createCellOverride(DATE, '04:40-12:00');

async function openAccountWithDisabledAlarm(options: TestAccountOptions = {}) {
  const testAccount = await openTestAccount(options);
  await updateAlarmSetting(testAccount.account, DATE, { isEnabled: false, leadMinutes: 90 });
  return testAccount;
}

function getAlarmSetting(account: Account) {
  return account.store.getState().alarmSettingsByDate.get(DATE);
}

it('a change of start time enables the alarm and keeps its lead time', async () => {
  const { account } = await openAccountWithDisabledAlarm();

  await saveOverride(account, EARLY_OVERRIDE);

  expect(getAlarmSetting(account)).toEqual({ date: DATE, isEnabled: true, leadMinutes: 90 });
});

it('a change of end time leaves the alarm disabled', async () => {
  const { account } = await openAccountWithDisabledAlarm();

  await saveOverride(account, createCellOverride(DATE, '07:00-16:00'));

  expect(getAlarmSetting(account)?.isEnabled).toBe(false);
});

it('restoring a plan with another start time enables the alarm', async () => {
  const { account } = await openAccountWithDisabledAlarm({ overrides: [EARLY_OVERRIDE] });

  await deleteOverride(account, DATE);

  expect(getAlarmSetting(account)?.isEnabled).toBe(true);
});

it('an alarm that a change enabled stays enabled after a restart', async () => {
  const firstRun = await openAccountWithDisabledAlarm();
  await saveOverride(firstRun.account, EARLY_OVERRIDE);

  const { account } = await restartTestAccount(firstRun);

  expect(getAlarmSetting(account)?.isEnabled).toBe(true);
});

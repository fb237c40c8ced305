import { synchronizeAlarms } from '../../../src/services/alarms/alarm-sync';
import { saveAbsence } from '../../../src/state/absence-actions';
import { createAbsence } from '../../factories/calendar';
import { listPendingOfKind } from '../../support/notifications';
import { openTestAccount } from '../../support/open-test-account';

/** Today is 4 March, and the schedule has shifts from Monday to Friday. */
async function listRemindersWithLeave(startDate: string, endDate: string) {
  const { platform, account } = await openTestAccount();
  await saveAbsence(account, createAbsence({ startDate, endDate }));
  await synchronizeAlarms(account);
  return listPendingOfKind(platform, 'reminder');
}

test('with no alarm in the next 60 days, the reminder comes three days before work resumes', async () => {
  expect(await listRemindersWithLeave('2026-03-04', '2026-08-30')).toMatchObject([
    { fireAt: Date.parse('2026-08-28T17:00Z'), body: expect.stringMatching(/^You work again on Mon 31 Aug/) },
  ]);
});

test('the reminder comes at the end of a leave that opening the app at the last alarm would not get past', async () => {
  expect(await listRemindersWithLeave('2026-03-21', '2026-05-31')).toMatchObject([
    { fireAt: Date.parse('2026-05-29T17:00Z') },
  ]);
});

test('the reminder stays before the last alarm when opening the app then sets the alarms after the leave', async () => {
  expect(await listRemindersWithLeave('2026-03-21', '2026-05-10')).toMatchObject([
    { fireAt: Date.parse('2026-03-17T18:00Z') },
  ]);
});

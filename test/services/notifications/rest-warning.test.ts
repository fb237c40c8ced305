import { sendRestWarning } from '../../../src/services/notifications/rest-warning';
import { createOverride, parseRotation } from '../../factories/calendar';
import { openTestAccount, type TestAccountOptions } from '../../support/open-test-account';

const DATE = '2026-03-10';

type Arrangement = Pick<TestAccountOptions, 'promptAnswer'> & { notifications?: 'granted' | 'undetermined' };

/** The next shift starts at 07:00. */
async function openAccountWithEndTime(endTime: string, { notifications = 'granted', ...options }: Arrangement = {}) {
  const overrides = [createOverride({ date: DATE, rotation: parseRotation(`13:00-${endTime}`) })];
  const { account, platform } = await openTestAccount({ overrides, ...options });
  platform.scheduler.setPermissionStatus({ notifications });
  return { account, scheduler: platform.scheduler };
}

test('a conflict shows a warning that opens its day', async () => {
  const { account, scheduler } = await openAccountWithEndTime('19:01');

  await sendRestWarning(account, DATE);

  expect(scheduler.listShown()).toMatchObject([
    { kind: 'warning', date: DATE, title: 'Not enough rest on Tue 10 Mar' },
  ]);
});

test('exactly the minimum rest shows no warning', async () => {
  const { account, scheduler } = await openAccountWithEndTime('19:00');

  await sendRestWarning(account, DATE);

  expect(scheduler.listShown()).toEqual([]);
});

test('a change without a conflict does not ask for permission', async () => {
  const { account, scheduler } = await openAccountWithEndTime('19:00', { notifications: 'undetermined' });

  await sendRestWarning(account, DATE);

  expect(await scheduler.getPermissionStatus()).toMatchObject({ notifications: 'undetermined' });
});

test.each([
  ['granted', 1],
  ['denied', 0],
] as const)('permission %s at the prompt shows %i warnings', async (promptAnswer, expectedCount) => {
  const { account, scheduler } = await openAccountWithEndTime('23:00', { notifications: 'undetermined', promptAnswer });

  await sendRestWarning(account, DATE);

  expect(scheduler.listShown()).toHaveLength(expectedCount);
});

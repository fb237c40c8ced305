import { act, fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';

import type { AlarmPermissionStatus } from '../../../src/platform/scheduler';
import { saveOverride } from '../../../src/state/override-actions';
import { createCellOverride, createDailyShifts } from '../../factories/shifts';
import { deliverAt, findPending } from '../../support/notifications';
import type { TestAccount } from '../../support/open-test-account';
import { renderApp } from '../../support/render-app';
import { pressControl } from '../../support/user-actions';

const ALARM_ID = 'alarm-2026-03-05';

async function renderAlarms(arrange?: (testAccount: TestAccount) => void) {
  const testAccount = await renderApp({
    ...createDailyShifts(2),
    url: 'turnout://alarms',
    arrange: async (arrangedAccount) => arrange?.(arrangedAccount),
  });
  await screen.findByTestId(ALARM_ID);
  return testAccount;
}

function renderWithPermissions(permissions: Partial<AlarmPermissionStatus>) {
  return renderAlarms(({ platform }) => platform.scheduler.setPermissionStatus(permissions));
}

afterEach(() => jest.restoreAllMocks());

test('says until when alarms are set', async () => {
  await renderAlarms();

  expect(await screen.findByText('Alarms set until Fri 6 Mar')).toBeOnTheScreen();
});

test("switching a day off cancels that day's alarm", async () => {
  const { platform } = await renderAlarms();

  await fireEventAsync.press(screen.getByRole('switch', { name: 'Alarm for Thursday 5 March 2026' }));

  await waitFor(() => expect(platform.scheduler.calls).toContainEqual({ method: 'cancel', id: ALARM_ID }));
});

test("a day's own lead time moves only that day's alarm", async () => {
  await renderAlarms();
  await fireEventAsync.press(within(screen.getByTestId(ALARM_ID)).getByRole('button'));
  await pressControl('2 h', 'radio');

  await pressControl('Done');

  expect(await within(screen.getByTestId(ALARM_ID)).findByText('05:00')).toBeOnTheScreen();
  expect(within(screen.getByTestId('alarm-2026-03-06')).getByText('06:00')).toBeOnTheScreen();
});

test('the test alarm rings after 10 seconds', async () => {
  const { platform } = await renderAlarms();

  await pressControl('Test alarm');

  await screen.findByText(/^Rings in 10 seconds/);
  expect((await findPending(platform, 'test-alarm'))?.fireAt).toBe(platform.clock.now() + 10_000);
});

test('allowing notifications from the banner sets the alarms', async () => {
  await renderWithPermissions({ notifications: 'undetermined' });

  await pressControl('Allow');

  expect(await screen.findByText('Alarms set until Fri 6 Mar')).toBeOnTheScreen();
});

test('a rejected alarm is marked as not set', async () => {
  jest.spyOn(console, 'error').mockImplementation();

  await renderAlarms(({ platform }) => platform.scheduler.failWhen(({ id }) => id === ALARM_ID));

  expect(await within(screen.getByTestId(ALARM_ID)).findByText('Not set')).toBeOnTheScreen();
});

test('a change that puts the fire time in the past shows a notice', async () => {
  const { account } = await renderAlarms();

  await act(() => saveOverride(account, createCellOverride('2026-03-04', '10:00-18:00')));

  expect(await screen.findByText(/Its alarm time, 09:00, has already passed/)).toBeOnTheScreen();
});

test('a snooze can be stopped from its banner', async () => {
  const { platform } = await renderAlarms();
  await act(async () => {
    deliverAt(platform, '2026-03-05T06:00Z');
    platform.scheduler.respondToNotification(ALARM_ID, 'snoozed');
  });

  await pressControl('Stop');

  await waitFor(() => expect(platform.scheduler.calls).toContainEqual({ method: 'cancel', id: 'snooze-2026-03-05' }));
});

test.each([
  ['Exact alarms', { isExactAlarmAllowed: false }, 'exact-alarms'],
  ['Alarm sound', { isAlarmChannelBlocked: true }, 'alarm-channel'],
  ['Battery optimisation', { isBatteryOptimized: true }, 'battery-optimization'],
])('the readiness screen links "%s" to its settings page', async (title, permissions, expectedPage) => {
  const { platform } = await renderWithPermissions(permissions);
  await pressControl(/^Alarms (will not ring|may be delayed)/);

  await pressControl(`Open settings, ${title}`);

  expect(platform.links.getOpenedSettingsPages()).toEqual([expectedPage]);
});

test('the readiness screen warns of the silent switch on iOS', async () => {
  await renderWithPermissions({ isSubjectToSilentSwitch: true });

  await pressControl(/^Ready to ring/);

  expect(await screen.findByText(/iPhone in silent mode mutes these alarms/)).toBeOnTheScreen();
});

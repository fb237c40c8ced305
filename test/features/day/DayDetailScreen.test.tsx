import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { DEFAULT_WORKING_TIME_LIMITS } from '../../../src/domain/working-time-limits';
import { updateAlarmSetting } from '../../../src/state/alarm-actions';
import { createOverride, parseRotation } from '../../factories/calendar';
import { pressButton } from '../../shared/ui/press-button';
import { DATE, openDay } from './open-day';

test('a day shows the rest before and after it', async () => {
  await openDay({ overrides: [createOverride({ date: DATE })] });

  expect(screen.getByText('18 h')).toBeOnTheScreen();
  expect(screen.getByText('14 h')).toBeOnTheScreen();
});

test('an exceeded limit shows with its figure', async () => {
  await openDay({ settings: { workingTimeLimits: { ...DEFAULT_WORKING_TIME_LIMITS, maxShiftMinutes: 420 } } });

  expect(screen.getByText('A shift of 8 h. Your limit is 7 h.')).toBeOnTheScreen();
});

test('a day without a schedule says that it has no service', async () => {
  await openDay({ scheduleVersion: null });

  expect(screen.getByLabelText('Planned')).toHaveTextContent(/No service/);
});

test('the next day opens in place', async () => {
  await openDay();

  await fireEventAsync.press(screen.getByLabelText('Next day, Wed 11 Mar'));

  expect(screen.getByLabelText('Planned')).toHaveTextContent(/403/);
});

test('Undo brings back the change that Restore plan deleted', async () => {
  const override = createOverride({ date: DATE, reason: 'Signal failure' });
  const { getOverride } = await openDay({ overrides: [override] });
  await pressButton('Restore plan');

  await fireEventAsync.press(await screen.findByText('Undo'));

  await waitFor(() => expect(getOverride()).toEqual(override));
});

test('Undo after Restore plan switches the alarm off again', async () => {
  const override = createOverride({ date: DATE, rotation: parseRotation('14:00-22:00') });
  const { account } = await openDay({ overrides: [override] });
  await updateAlarmSetting(account, DATE, { isEnabled: false });
  await pressButton('Restore plan');

  await fireEventAsync.press(await screen.findByText('Undo'));

  await waitFor(() => expect(account.store.getState().alarmSettingsByDate.get(DATE)?.isEnabled).toBe(false));
});

test('restoring a swapped day first says that the colleague’s calendar stays swapped', async () => {
  const { getOverride } = await openDay({ overrides: [createOverride({ date: DATE, swapId: 'swap-1' })] });

  await pressButton('Restore plan');

  expect(screen.getByText(/colleague’s calendar stays swapped/)).toBeOnTheScreen();
  expect(getOverride()).toBeDefined();
});

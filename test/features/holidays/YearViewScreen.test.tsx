import { fireEventAsync, screen } from '@testing-library/react-native';

import { renderApp } from '../../support/render-app';
import { pressControl } from '../../support/user-actions';

async function openYearView() {
  const testAccount = await renderApp({
    async arrange({ platform }) {
      platform.server.depots.publicHolidays.push({ date: '2029-12-25', name: 'Christmas Day' });
    },
  });
  await fireEventAsync.press(await screen.findByLabelText(/choose month$/));
  await fireEventAsync.press(await screen.findByLabelText('See all of 2026'));
  return testAccount;
}

test('one tap on a year tells what the user works at Christmas', async () => {
  await openYearView();

  await fireEventAsync.press(screen.getByText('2029'));

  expect(
    await screen.findByLabelText(
      /^December 2029\. 21 working days\. Rest: 1–2 Dec, .*Christmas Day, 25 Dec: \d+, 07:00/,
    ),
  ).toBeOnTheScreen();
});

test('a month opens Calendar on it', async () => {
  await openYearView();

  await fireEventAsync.press(screen.getByLabelText(/^July 2026\./));

  expect(await screen.findByLabelText(/^July 2026.*choose month$/)).toBeOnTheScreen();
});

test('the leave planner adds its best range to the plan', async () => {
  const { account } = await openYearView();
  await fireEventAsync.press(screen.getByText('The most days off for the least leave'));

  await pressControl('Add 9–13 Mar to my plan');
  await pressControl('Save');

  await screen.findByText('Holiday saved');
  expect(account.store.getState().holidays).toMatchObject([{ startDate: '2026-03-09', endDate: '2026-03-13' }]);
});

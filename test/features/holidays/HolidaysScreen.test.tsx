import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import type { Holiday } from '../../../src/domain/holiday';
import { createHoliday } from '../../factories/calendar';
import { renderApp } from '../../support/render-app';
import { openMoreRow, pressControl } from '../../support/user-actions';

type Options = Parameters<typeof renderApp>[0];

const HOLIDAY = createHoliday({ startDate: '2026-03-09', endDate: '2026-03-13' });

function renderAppWithPlan(holidays: Holiday[], options: Options = {}) {
  return renderApp({
    settings: { leaveEntitlements: { 2026: 22 } },
    arrange: async ({ platform, account }) => platform.server.holidays.setPlan(account.userId, holidays),
    ...options,
  });
}

async function openHolidays(holidays: Holiday[] = [], options: Options = {}) {
  const testAccount = await renderAppWithPlan(holidays, options);
  await openMoreRow('Holidays');
  const getServerPlan = () => testAccount.platform.server.holidays.getPlan(testAccount.account.userId);
  return { ...testAccount, getServerPlan };
}

async function pickRange(startName: RegExp, endName: RegExp) {
  await pressControl(startName);
  await pressControl(endName);
}

test('a confirmed holiday shows as leave on Calendar', async () => {
  await renderAppWithPlan([HOLIDAY]);

  expect(await screen.findAllByLabelText(/^Monday 9 March 2026, Leave/)).not.toHaveLength(0);
});

test('Day Detail names the holiday that includes the day', async () => {
  await renderAppWithPlan([HOLIDAY], { url: 'turnout://day/2026-03-10' });

  expect(await screen.findByText('9–13 Mar · private')).toBeOnTheScreen();
});

test('a picked range shows its cost, its days off and the balance', async () => {
  await openHolidays();

  await pickRange(/^Monday 9 March/, /^Friday 13 March/);

  expect(screen.getByText('5 days of leave, 9 days off')).toBeOnTheScreen();
  expect(screen.getByText('Off 7–15 Mar')).toBeOnTheScreen();
  expect(screen.getByText('17 days left in 2026')).toBeOnTheScreen();
});

test('a range across New Year shows the balance of each year', async () => {
  await openHolidays([], { now: '2026-12-01T09:00:00Z', settings: { leaveEntitlements: { 2026: 22, 2027: 4 } } });
  await pressControl(/^Monday 28 December/);
  await pressControl('Next month');

  await pressControl(/^Friday 8 January/);

  expect(screen.getByText('18 days left in 2026')).toBeOnTheScreen();
  expect(screen.getByText('2 days over in 2027')).toBeOnTheScreen();
});

test('a new holiday is planned and private', async () => {
  const { getServerPlan } = await openHolidays();
  await pickRange(/^Monday 9 March/, /^Friday 13 March/);

  await pressControl('Save');

  await waitFor(() =>
    expect(getServerPlan()).toMatchObject([{ endDate: '2026-03-13', status: 'planned', sharedWithDepot: false }]),
  );
});

test('a range that overlaps another holiday is not saved', async () => {
  const { account } = await openHolidays([HOLIDAY]);
  await pickRange(/^Thursday 5 March/, /^Tuesday 10 March/);

  await pressControl('Save');

  expect(screen.getByText('These days overlap your holiday of 9–13 Mar')).toBeOnTheScreen();
  expect(account.store.getState().holidays).toHaveLength(1);
});

test('Undo brings a deleted holiday back', async () => {
  const { getServerPlan } = await openHolidays([HOLIDAY]);
  await pressControl('9–13 Mar');
  await pressControl('Delete holiday');
  await waitFor(() => expect(getServerPlan()).toEqual([]));

  await pressControl('Undo');

  await waitFor(() => expect(getServerPlan()).toMatchObject([{ id: HOLIDAY.id, status: 'confirmed' }]));
});

test('a change from another phone during an edit is explained, not overwritten', async () => {
  const { platform, account } = await openHolidays([HOLIDAY]);
  await pressControl('9–13 Mar');
  const otherVersion = createHoliday({ id: HOLIDAY.id, startDate: '2026-03-16' });
  await act(async () => platform.server.holidays.setPlan(account.userId, [otherVersion]));

  await pressControl('Save');

  expect(await screen.findByText('This holiday was changed or deleted on another phone first.')).toBeOnTheScreen();
  expect(await screen.findByText('16 Mar, confirmed, private')).toBeOnTheScreen();
});

test('a deletion made offline shows as unsent', async () => {
  const { platform } = await openHolidays([HOLIDAY]);
  await pressControl('9–13 Mar');
  await act(async () => platform.network.setOnline(false));

  await pressControl('Delete holiday');

  expect(await screen.findByText('1 deletion is not sent yet.')).toBeOnTheScreen();
});

test('setting the entitlement shows the balance', async () => {
  await openHolidays([HOLIDAY], { settings: {} });
  await pressControl('Set your leave days for 2026');
  await pressControl('Increase Leave days');

  await pressControl('Save');

  expect(await screen.findByText('18 days left of 23')).toBeOnTheScreen();
});

test('a depot of 300 colleagues renders only the first rows and counts everyone', async () => {
  const { platform } = await openHolidays();
  const colleagues = Array.from({ length: 300 }, (_, index) => ({
    colleague: { id: crypto.randomUUID(), initials: `C${index}` },
    holidays: [HOLIDAY],
  }));
  platform.server.overrideRoute('GET', '/depots/{depotId}/holidays', () => colleagues);

  await fireEventAsync.press(screen.getByRole('radio', { name: 'Depot' }));

  expect(await screen.findByText('300 people away')).toBeOnTheScreen();
  expect((await screen.findAllByLabelText(/^C\d+: 9–13 Mar, confirmed$/)).length).toBeLessThan(30);
});

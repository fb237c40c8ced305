import { screen } from '@testing-library/react-native';

import { renderApp } from '../../support/render-app';

const BEFORE_TODAYS_ALARM = '2026-03-04T04:00Z';

test("Day Detail shows the day's alarm time and lead time", async () => {
  await renderApp({ url: 'turnout://day/2026-03-05', settings: { defaultLeadMinutes: 45 } });

  expect(await screen.findByText('Alarm at 06:15')).toBeOnTheScreen();
  expect(screen.getByText('45 min before start')).toBeOnTheScreen();
});

test("the today card shows today's alarm time", async () => {
  await renderApp({ now: BEFORE_TODAYS_ALARM });

  expect(await screen.findByLabelText('Alarm at 06:00')).toBeOnTheScreen();
});

test('the today card says so when the alarm will not ring', async () => {
  await renderApp({
    now: BEFORE_TODAYS_ALARM,
    arrange: async ({ platform }) => platform.scheduler.setPermissionStatus({ notifications: 'denied' }),
  });

  expect(await screen.findByLabelText('Alarm at 06:00, Will not ring')).toBeOnTheScreen();
});

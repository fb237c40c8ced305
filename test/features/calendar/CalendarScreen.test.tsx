import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { createOverride, parseRotation } from '../../factories/calendar';
import { pressButton } from '../../shared/ui/press-button';
import { renderApp } from '../../support/render-app';

const NIGHT_SHIFT = createOverride({ date: '2026-03-04', rotation: parseRotation('22:00-06:00') });
const CLOCK_TIMEOUT = { timeout: 10_000 };

function getMonthTitle() {
  return screen.getByLabelText(/choose month$/);
}

test('without a schedule the calendar asks for one', async () => {
  await renderApp({ scheduleVersion: null, url: 'turnout://calendar' });

  expect(await screen.findByText('Choose a schedule to see your service.')).toBeOnTheScreen();
});

test('the title gives the rotation week of today', async () => {
  await renderApp();

  expect(getMonthTitle()).toHaveAccessibleName(/^March 2026, Week 3 of 6/);
});

test('a screen reader changes the month through an action', async () => {
  await renderApp();

  await fireEventAsync(getMonthTitle(), 'accessibilityAction', { nativeEvent: { actionName: 'nextMonth' } });

  expect(screen.getByLabelText(/^Wednesday 15 April 2026/)).toBeOnTheScreen();
});

test('the month picker opens a month of another year', async () => {
  await renderApp();
  await fireEventAsync.press(getMonthTitle());
  await fireEventAsync.press(screen.getByLabelText('Next year'));

  await fireEventAsync.press(screen.getByLabelText('January 2027'));

  expect(screen.getByLabelText(/^Monday 4 January 2027, 501/)).toBeOnTheScreen();
});

test('the agenda starts today', async () => {
  await renderApp();

  await fireEventAsync.press(screen.getByLabelText('Show agenda'));

  expect(await screen.findByText('Week 3 of 6 · 4–8 Mar')).toBeOnTheScreen();
});

test('the agenda adds earlier days on request', async () => {
  await renderApp({ settings: { calendarView: 'agenda' } });

  await pressButton('Show earlier days');

  expect(screen.getByText('Week 3 of 6 · 2–8 Mar')).toBeOnTheScreen();
});

test('the today card shows last night’s shift while it runs', async () => {
  await renderApp({ now: '2026-03-05T05:59:00Z', overrides: [NIGHT_SHIFT] });

  expect(screen.getByTestId('today-card')).toHaveTextContent(/On duty 22:00 – 06:00/);
});

test('the today card names the next shift on a rest day', async () => {
  await renderApp({ now: '2026-03-08T12:00:00Z' });

  expect(screen.getByTestId('today-card')).toHaveTextContent(/Rest dayNext: Tomorrow, 401 at 07:00/);
});

test('the today card and the month roll over at midnight', async () => {
  const { platform } = await renderApp({ now: '2026-03-31T22:59:00Z' });

  platform.clock.setTime('2026-03-31T23:00:00Z');

  await waitFor(() => expect(getMonthTitle()).toHaveAccessibleName(/^April 2026/), CLOCK_TIMEOUT);
  await waitFor(() => expect(screen.getByTestId('today-card')).toHaveTextContent(/^103Today/), CLOCK_TIMEOUT);
});

test('a phone in another time zone is told the depot’s time', async () => {
  await renderApp({ timeZone: 'Europe/Madrid' });

  expect(screen.getByText('Times are in depot time, where it is now 09:41.')).toBeOnTheScreen();
});

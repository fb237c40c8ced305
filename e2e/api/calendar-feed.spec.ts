import { expect, test } from '@playwright/test';
import ICAL from 'ical.js';

import { zCalendarFeed, zDateRange } from '../../src/api/generated/zod.gen';
import { addDays, listDates } from '../../src/domain/dates';
import { toInstant } from '../../src/domain/time-zone';
import { parseRotation, TIME_ZONE } from '../../test/factories/calendar';
import { API_URL } from '../support/environment';
import { createAccount, sendApiRequest } from '../support/server';

/** Publishes one shift on every date of the feed. These span a year, and therefore both clock changes. */
async function publishDailyShift(shift: string) {
  const { token } = await createAccount();
  const { path } = zCalendarFeed.parse(await sendApiRequest('POST', '/sharing/calendar-feed', { token }));
  const { uploadRange } = await sendApiRequest('GET', '/sharing', { token });
  const dates = listDates(zDateRange.parse(uploadRange));
  const days = dates.map((date) => ({ date, rotation: parseRotation(shift, { description: '' }) }));
  await sendApiRequest('PUT', '/sharing/days', { token, body: { days } });
  return { path, dates };
}

async function fetchEventInstants(path: string) {
  const response = await fetch(API_URL + path);
  return ICAL.Component.fromString(await response.text())
    .getAllSubcomponents('vevent')
    .map((component) => new ICAL.Event(component))
    .map((event) => [event.startDate.toJSDate().getTime(), event.endDate.toJSDate().getTime()]);
}

test("ical.js reads the app's instants for night shifts across both clock changes", async () => {
  const { path, dates } = await publishDailyShift('22:00-06:00');

  const instants = await fetchEventInstants(path);

  expect(instants).toEqual(
    dates.map((date) => [toInstant(date, '22:00', TIME_ZONE), toInstant(addDays(date, 1), '06:00', TIME_ZONE)]),
  );
});

test("ical.js reads the app's instants for a start time that is skipped or repeated", async () => {
  const { path, dates } = await publishDailyShift('01:30-09:00');

  const instants = await fetchEventInstants(path);

  expect(instants).toEqual(
    dates.map((date) => [toInstant(date, '01:30', TIME_ZONE), toInstant(date, '09:00', TIME_ZONE)]),
  );
});

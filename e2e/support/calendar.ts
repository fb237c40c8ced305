import type { Page } from '@playwright/test';

import { formatDate } from '../../src/shared/i18n/format-date';
import { translate } from './translate';

/** The grid cell or agenda row of an ISO date. */
export function getDayCell(page: Page, date: string) {
  return page.getByRole('button', { name: new RegExp(`^${formatDate(date, 'full')}`) });
}

/** Sets a time field of the open form to "HH:mm". */
export async function setTimeField(page: Page, label: string, time: string) {
  await page.getByRole('button', { name: new RegExp(`^${label},`) }).click();
  await page.getByLabel('Time picker').fill(time);
  await page.getByRole('button', { name: translate('common:actions.done') }).click();
}

/** Records a new end time for an unchanged day, from the calendar. It leaves Day Detail open. */
export async function recordEndTime(page: Page, date: string, endTime: string) {
  await getDayCell(page, date).click();
  await page.getByRole('button', { name: translate('day:recordChange') }).click();
  await setTimeField(page, translate('day:form.end'), endTime);
  await page.getByRole('button', { name: translate('common:actions.save') }).click();
  await page.getByRole('button', { name: translate('day:editChange') }).waitFor();
}

export function pressBack(page: Page) {
  return page.getByRole('link', { name: /back$/i }).click();
}

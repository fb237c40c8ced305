import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Holiday } from '../../src/api/generated/types.gen';
import { selectOption } from './controls';
import { sendApiRequest, type StaffAccount } from './server';
import { translate } from './translate';

type HolidayFields = Pick<Holiday, 'startDate' | 'endDate'> & Partial<Holiday>;

/** Saves a holiday as another phone of `account` does. Pass a saved holiday with changed fields to edit it. */
export async function putHoliday({ token }: StaffAccount, fields: HolidayFields): Promise<Holiday> {
  const holiday: Holiday = {
    id: randomUUID(),
    status: 'confirmed',
    sharedWithDepot: true,
    ...fields,
    revision: randomUUID(),
  };
  const body = { upserts: [{ ...holiday, baseRevision: fields.revision ?? null }] };
  await sendApiRequest('PUT', '/holidays', { token, body, headers: { 'Idempotency-Key': randomUUID() } });
  return holiday;
}

export function showDepotHolidays(page: Page) {
  return selectOption(page, translate('holidays:views.depot'));
}

import { readFile, writeFile } from 'node:fs/promises';

import { test } from '@playwright/test';

import { DEFAULT_ROSTER_PATH, DEFAULT_SCHEDULE_NAME, importSchedule } from './server';

/** The server publishes only for future dates, and 2037 has the calendar of 2026. */
export const BEFORE_PUBLICATION = { now: '2037-03-04T09:41:00Z', schedule: { anchorDate: '2037-03-02' } };

/** Publishes the default roster, as edited by `editRoster`, as a version that takes effect on 9 March 2037. */
export async function publishEditedRoster(depotName: string, editRoster: (csv: string) => string) {
  const rosterPath = test.info().outputPath('roster.csv');
  await writeFile(rosterPath, editRoster(await readFile(DEFAULT_ROSTER_PATH, 'utf8')));
  await importSchedule(depotName, DEFAULT_SCHEDULE_NAME, rosterPath, '--valid-from', '2037-03-09');
}

export function removeSixthWeek(csv: string) {
  return csv.replaceAll(/^6,.*\n/gm, '');
}

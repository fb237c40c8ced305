import { readFileSync } from 'node:fs';

import { readUserData, restoreArchive } from '../../support/backups';
import { openTestAccount } from '../../support/open-test-account';

// Users keep their backups for years, so every later release must restore this file as it is.
const FIXTURE_PATH = 'test/fixtures/backup-format-1.zip';

test('a backup of format 1 restores every kind of data', async () => {
  const emptyPhone = await openTestAccount({ scheduleVersion: null });

  const data = await readUserData(await restoreArchive(emptyPhone, new Uint8Array(readFileSync(FIXTURE_PATH))));

  expect({
    ...data,
    overrides: [...data.overridesByDate.values()],
    swapConflicts: [...data.swapConflictsByDate.values()],
    alarmSettings: [...data.alarmSettingsByDate.values()],
  }).toMatchObject({
    settings: { theme: 'dark', language: 'pt', textScale: 1.2, defaultLeadMinutes: 45, eveningReminderTime: '20:00' },
    assignments: [{ anchorDate: '2026-03-02', anchorWeekIndex: 2 }],
    scheduleVersions: [{ weekCount: 6 }],
    overrides: [{ date: '2026-03-10', reason: 'Late finish', rotation: { code: '301', startTime: '22:00' } }],
    swapConflicts: [{ date: '2026-03-17', swapId: 'swap-1' }],
    notes: ['Avaria em São Bento'],
    photos: [[255, 216, 255, 217]],
    tags: [{ id: 'tag-1', name: 'Training' }],
    dayTags: [{ date: '2026-03-10', tagId: 'tag-1' }],
    absences: [{ startDate: '2026-03-12', endDate: '2026-03-13', code: 'SICK' }],
    holidays: [{ startDate: '2026-07-06', endDate: '2026-07-19', status: 'confirmed' }],
    entries: [{ label: 'Route bonus', amount: 1005 }],
    payRules: [{ withholdingBasisPoints: 1500, allowances: [{ rate: 2450 }] }],
    payslipChecks: [{ month: '2026-02', paidAmounts: { withholding: 735 } }],
    alarmSettings: [{ date: '2026-03-11', isEnabled: false, leadMinutes: 30 }],
  });
});

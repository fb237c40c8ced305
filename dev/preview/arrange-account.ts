import type { AuthResponse } from '../../src/api/generated/types.gen';
import { zScheduleTemplates } from '../../src/api/generated/zod.gen';
import type { DayOverride } from '../../src/domain/rotation';
import type { ScheduleAssignment } from '../../src/domain/schedule';
import type { Account } from '../../src/state/account';
import { commitPersonalChange } from '../../src/state/commit';
import { saveOverride } from '../../src/state/override-actions';
import type { AppRuntime } from '../../src/state/runtime';
import { startSession } from '../../src/state/session-actions';
import { updateSettings } from '../../src/state/settings-actions';
import type { Settings } from '../../src/storage/settings';
import { buildPutStatement } from '../../src/storage/table';
import { assignmentTable, scheduleVersionTable } from '../../src/storage/tables/schedules';

export type AccountArrangement = {
  authResponse: AuthResponse;
  assignment: ScheduleAssignment | null;
  overrides: DayOverride[];
  settings: Partial<Settings>;
};

async function assignSchedule(account: Account, assignment: ScheduleAssignment): Promise<void> {
  const { scheduleId, versions } = await account.api.request({
    path: `/schedules/${assignment.scheduleId}/templates`,
    schema: zScheduleTemplates,
  });
  const statements = [
    ...versions.map((version) => buildPutStatement(scheduleVersionTable, { ...version, scheduleId })),
    buildPutStatement(assignmentTable, assignment),
  ];
  await commitPersonalChange(account, statements, ['assignments', 'scheduleVersions']);
}

/** Puts the app in the state that a user reaches after Activation and Schedule Setup, without their screens. */
export async function arrangeAccount(runtime: AppRuntime, arrangement: AccountArrangement): Promise<void> {
  await startSession(runtime, arrangement.authResponse);
  const { account } = runtime.sessionStore.getState();
  if (account === null) throw new Error('startSession opened no account');

  await updateSettings(account, arrangement.settings);
  for (const override of arrangement.overrides) await saveOverride(account, override);
  if (arrangement.assignment !== null) await assignSchedule(account, arrangement.assignment);
}

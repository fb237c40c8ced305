import { timeoutManager } from '@tanstack/react-query';

import type { UserResponse } from '../../src/api/generated/types.gen';
import type { DayOverride } from '../../src/domain/rotation';
import type { ScheduleVersion } from '../../src/domain/schedule';
import { initializeI18n } from '../../src/shared/i18n/i18n';
import type { Account } from '../../src/state/account';
import { commitPersonalChange } from '../../src/state/commit';
import { type AppRuntime, createRuntime } from '../../src/state/runtime';
import { restoreSession, startSession } from '../../src/state/session-actions';
import { updateSettings } from '../../src/state/settings-actions';
import type { Settings } from '../../src/storage/settings';
import { buildPutStatement } from '../../src/storage/table';
import { assignmentTable, overrideTable, scheduleVersionTable } from '../../src/storage/tables/schedules';
import { createAssignment, createScheduleVersion } from '../factories/calendar';
import { createFakePlatform, type FakePlatform, type FakePlatformOptions } from '../fakes/create-fake-platform';

export type TestAccountOptions = FakePlatformOptions & {
  platform?: FakePlatform;
  /** An existing user of the fake server. By default a new one. */
  user?: UserResponse;
  /** Assigned so that 2 March 2026 is in week 3. Null for an account without a schedule. */
  scheduleVersion?: ScheduleVersion | null;
  overrides?: DayOverride[];
  settings?: Partial<Settings>;
};

export type TestAccount = { platform: FakePlatform; runtime: AppRuntime; account: Account };

// A query that settles after its account has closed starts a gcTime timer of minutes, which must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timeout) => clearTimeout(timeout),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (interval) => clearInterval(interval),
});

const runtimes = new Set<AppRuntime>();

afterEach(async () => {
  await Promise.all([...runtimes].map(stopRuntime));
});

export function closeAfterTest(runtime: AppRuntime) {
  runtimes.add(runtime);
  return runtime;
}

export function getOpenAccount(runtime: AppRuntime) {
  const { account, status } = runtime.sessionStore.getState();
  if (account === null) throw new Error(`Expected an open account, but the session status is ${status}`);
  return account;
}

/** Signs a user in without rendering. No synchronisation task runs by itself. */
export async function openTestAccount(options: TestAccountOptions = {}): Promise<TestAccount> {
  const { platform: givenPlatform, user, scheduleVersion, overrides = [], settings = {}, ...platformOptions } = options;
  const platform = givenPlatform ?? createFakePlatform(platformOptions);
  const { accounts } = platform.server;
  initializeI18n('en');

  const runtime = closeAfterTest(createRuntime(platform));
  await startSession(runtime, accounts.signIn(user ?? accounts.addUser()));
  const account = getOpenAccount(runtime);

  if (scheduleVersion !== null) await assignSchedule(platform, account, scheduleVersion ?? createScheduleVersion());
  const overrideStatements = overrides.map((override) => buildPutStatement(overrideTable, override));
  await commitPersonalChange(account, overrideStatements, ['overridesByDate']);
  await updateSettings(account, settings);
  return { platform, runtime, account };
}

/** Ends the process and starts a new one on the same phone. */
export async function restartTestAccount({ platform, runtime }: TestAccount): Promise<TestAccount> {
  await stopRuntime(runtime);
  const nextRuntime = closeAfterTest(createRuntime(platform));
  await restoreSession(nextRuntime);
  return { platform, runtime: nextRuntime, account: getOpenAccount(nextRuntime) };
}

export async function stopRuntime(runtime: AppRuntime) {
  runtimes.delete(runtime);
  await runtime.sessionStore.getState().account?.close();
}

export async function assignSchedule(platform: FakePlatform, account: Account, version: ScheduleVersion) {
  const { id: scheduleId } = platform.server.schedules.addSchedule({ versions: [version] });
  await commitPersonalChange(
    account,
    [
      buildPutStatement(scheduleVersionTable, { ...version, scheduleId }),
      buildPutStatement(assignmentTable, createAssignment({ scheduleId })),
    ],
    ['scheduleVersions', 'assignments'],
  );
}

import type { Bytes } from '../../../dev/adapters/disk';
import { createFakeServer, type FakeServer } from '../../../dev/fake-server/create-fake-server';
import { listAcceptedSwaps } from '../../../dev/fake-server/routes/swap-records';
import type { UserResponse } from '../../../src/api/generated/types.gen';
import { createAppRuntime } from '../../../src/app/create-app-runtime';
import { synchronizeAll } from '../../../src/app/synchronize';
import type { Rotation } from '../../../src/domain/rotation';
import { type AppRuntime, waitForSession } from '../../../src/state/runtime';
import { saveAssignment } from '../../../src/state/schedule-actions';
import { startSession } from '../../../src/state/session-actions';
import { createAssignment, createScheduleVersion, createTemplates, parseRotation } from '../../factories/calendar';
import { createFakePlatform, type FakePlatform } from '../../fakes/create-fake-platform';
import { closeAfterTest, getOpenAccount, stopRuntime, type TestAccount } from '../../support/open-test-account';
import { type Cell, CYCLE_START_DATE, type Model, synchronizeModel } from './reference-model';

/** Fewer than the shifts of 60 days, so the latest alarms must wait for a slot. */
export const PENDING_LIMIT = 30;

/** The app as its entry point starts it, without screens, and the fake server. */
export type System = {
  server: FakeServer;
  user: UserResponse;
  colleague: UserResponse;
  platform: FakePlatform;
  runtime: AppRuntime;
  /** The archives of `Model.backups`. */
  archives: Bytes[];
};

export async function createSystem(model: Model): Promise<System> {
  const server = createFakeServer({ now: () => model.now });
  const user = server.accounts.addUser();
  const colleague = server.accounts.addUser({ name: 'Marta Reis' });
  const system = { server, user, colleague, archives: [], ...(await installApp(model, server, user)) };

  const { id: scheduleId } = server.schedules.addSchedule({ versions: [] });
  const version = publishVersion(system, model.server.versions[0]!);
  const assignment = createAssignment({ scheduleId, anchorDate: CYCLE_START_DATE, anchorWeekIndex: 0 });
  await saveAssignment(getPhone(system).account, assignment, [version]);
  await synchronize(model, system);
  return system;
}

/** Signs `user` in on a new phone. */
export async function installApp({ now }: Model, server: FakeServer, user: UserResponse) {
  const platform = createFakePlatform({ server, now, pendingLimit: PENDING_LIMIT });
  const runtime = closeAfterTest(createAppRuntime(platform));
  await startSession(runtime, server.accounts.signIn(user));
  return { platform, runtime };
}

export function getPhone({ platform, runtime }: System): TestAccount {
  return { platform, runtime, account: getOpenAccount(runtime) };
}

export function publishVersion({ server }: System, { validFrom, cells }: Model['server']['versions'][number]) {
  const { id: scheduleId, versions } = server.schedules.schedules[0]!;
  const templates = createTemplates(2, (weekIndex, weekday) => parseRotation(cells[weekIndex * 7 + weekday - 1]!));
  const version = createScheduleVersion({
    scheduleId,
    version: versions.length + 1,
    validFrom,
    weekCount: 2,
    templates,
  });
  versions.push(version);
  return version;
}

/** As on launch, foreground, reconnection and background fetch. The server decides which swaps are accepted. */
export async function synchronize(model: Model, { runtime, server, user }: System) {
  await synchronizeAll(runtime);
  const acceptedSwaps = listAcceptedSwaps(server.context, user, 0).map(({ date, previousRotation, newRotation }) => ({
    date,
    previousCell: formatCell(previousRotation),
    newCell: newRotation === null ? 'RD' : formatCell(newRotation),
  }));
  synchronizeModel(model, acceptedSwaps);
}

export async function restart(model: Model, system: System) {
  await stopRuntime(system.runtime);
  system.runtime = closeAfterTest(createAppRuntime(system.platform));
  await waitForSession(system.runtime);
  await synchronize(model, system);
}

export function formatCell({ isRestDay, startTime, endTime }: Rotation): Cell {
  if (isRestDay) return 'RD';
  return startTime === null ? 'SPARE' : `${startTime}-${endTime}`;
}

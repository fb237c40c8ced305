import { HttpError } from '../../../dev/fake-server/route';
import { InvalidResponseError, NetworkError } from '../../../src/api/errors';
import { resolveDay } from '../../../src/domain/resolve-days';
import type { ScheduleVersion } from '../../../src/domain/schedule';
import { refreshSchedules } from '../../../src/services/schedules/schedule-refresh';
import type { Account } from '../../../src/state/account';
import { markVersionsReviewed, saveAssignment } from '../../../src/state/schedule-actions';
import { findScheduleUpdate } from '../../../src/state/schedule-update';
import { getToday, selectCalendarInputs } from '../../../src/state/selectors';
import { createAssignment, createScheduleVersion } from '../../factories/calendar';
import { openTestAccount, restartTestAccount, type TestAccountOptions } from '../../support/open-test-account';

const TEMPLATES_ROUTE = '/schedules/{schedule_id}/templates';

async function openAssignedAccount(options: TestAccountOptions = {}) {
  const testAccount = await openTestAccount({ ...options, scheduleVersion: null });
  const schedule = testAccount.platform.server.schedules.addSchedule({ versions: [createScheduleVersion()] });
  const scheduleId = schedule.id;
  await saveAssignment(testAccount.account, createAssignment({ scheduleId }), [createScheduleVersion({ scheduleId })]);
  return { ...testAccount, schedule };
}

/** Valid from 9 March 2026. Rotation 401, on 9 March and 20 April, becomes 999. */
function createSecondVersion(fields: Partial<ScheduleVersion> = {}) {
  const templates = createScheduleVersion().templates.map((template) =>
    template.code === '401' ? { ...template, code: '999' } : template,
  );
  return createScheduleVersion({ version: 2, validFrom: '2026-03-09', templates, ...fields });
}

function getPlannedDay(account: Account, date: string) {
  return resolveDay(selectCalendarInputs(account.store.getState()), date).planned;
}

function getUpdate(account: Account) {
  const state = account.store.getState();
  return findScheduleUpdate(selectCalendarInputs(state), state.unreviewedVersions, getToday(account));
}

afterEach(() => jest.useRealTimers());

describe('a new version', () => {
  it('changes the days from its date and no earlier day', async () => {
    const { account, schedule } = await openAssignedAccount();
    schedule.versions.push(createSecondVersion());

    await refreshSchedules(account);

    expect(getPlannedDay(account, '2026-03-09')?.rotation.code).toBe('999');
    expect(getPlannedDay(account, '2026-01-26')?.rotation.code).toBe('401');
  });

  it('is announced with the number of changed days', async () => {
    const { account, platform, schedule } = await openAssignedAccount();
    schedule.versions.push(createSecondVersion());

    await refreshSchedules(account);

    expect(platform.scheduler.listShown()).toMatchObject([
      { title: 'Your schedule was updated', body: '2 upcoming days changed.' },
    ]);
  });

  it('is stored without a notification when permission is denied', async () => {
    const { account, platform, schedule } = await openAssignedAccount();
    platform.scheduler.setPermissionStatus({ notifications: 'denied' });
    schedule.versions.push(createSecondVersion());

    await refreshSchedules(account);

    expect(platform.scheduler.calls).toEqual([]);
    expect(getUpdate(account)?.changes).toHaveLength(2);
  });

  it('is not announced when it changes no upcoming day', async () => {
    const { account, platform, schedule } = await openAssignedAccount();
    schedule.versions.push(createScheduleVersion({ version: 2, validFrom: '2026-03-09' }));

    await refreshSchedules(account);

    expect(platform.scheduler.listShown()).toEqual([]);
  });

  it('keeps its list of changed days across a restart', async () => {
    const testAccount = await openAssignedAccount();
    testAccount.schedule.versions.push(createSecondVersion());
    await refreshSchedules(testAccount.account);

    const { account } = await restartTestAccount(testAccount);

    expect(getUpdate(account)?.changes.map(({ date }) => date)).toEqual(['2026-03-09', '2026-04-20']);
  });

  it('adds its changes to those of an unreviewed version', async () => {
    const { account, schedule } = await openAssignedAccount();
    schedule.versions.push(createSecondVersion());
    await refreshSchedules(account);
    schedule.versions.push(createScheduleVersion({ version: 3, validFrom: '2026-09-01' }));

    await refreshSchedules(account);

    expect(getUpdate(account)?.changes.map(({ date }) => date)).toEqual(['2026-03-09', '2026-04-20', '2026-10-05']);
  });

  it('is not reported again after its review', async () => {
    const { account, schedule } = await openAssignedAccount();
    schedule.versions.push(createSecondVersion());
    await refreshSchedules(account);
    await markVersionsReviewed(account);

    await refreshSchedules(account);

    expect(getUpdate(account)).toBeNull();
  });

  it('keeps the old days as unconfirmed and asks for the week when the week count changed', async () => {
    const { account, platform, schedule } = await openAssignedAccount();
    schedule.versions.push(createScheduleVersion({ version: 2, validFrom: '2026-03-09', weekCount: 8 }));

    await refreshSchedules(account);

    expect(getPlannedDay(account, '2026-03-09')).toMatchObject({ rotation: { code: '401' }, isUnconfirmed: true });
    expect(platform.scheduler.listShown()).toMatchObject([{ title: 'Confirm your week' }]);
  });

  it('lists the changed days once the week in its cycle is chosen', async () => {
    const { account, schedule } = await openAssignedAccount();
    schedule.versions.push(createScheduleVersion({ version: 2, validFrom: '2026-03-09', weekCount: 8 }));
    await refreshSchedules(account);
    const anchor = { validFrom: '2026-03-09', anchorDate: '2026-03-09', anchorWeekIndex: 0, anchorVersion: 2 };

    await saveAssignment(account, createAssignment({ id: 'second', scheduleId: schedule.id, ...anchor }), []);

    expect(getUpdate(account)?.anchorRequest).toBeNull();
    expect(getUpdate(account)?.changes[0]).toMatchObject({ previous: { code: '401' }, next: { code: '101' } });
  });
});

describe('the stored schedule stays intact', () => {
  it('when nothing was published', async () => {
    const { account } = await openAssignedAccount();
    const state = account.store.getState();

    await refreshSchedules(account);

    expect(account.store.getState()).toBe(state);
  });

  it('after a 500', async () => {
    const { account, platform, schedule } = await openAssignedAccount();
    const state = account.store.getState();
    schedule.versions.push(createSecondVersion());
    platform.server.overrideRoute('GET', TEMPLATES_ROUTE, () => {
      throw new HttpError(500, 'internal_error', 'Internal error');
    });

    await expect(refreshSchedules(account)).rejects.toMatchObject({ status: 500 });

    expect(account.store.getState()).toBe(state);
  });

  it('after a malformed response', async () => {
    const { account, platform, schedule } = await openAssignedAccount();
    const state = account.store.getState();
    schedule.versions.push(createSecondVersion());
    platform.server.overrideRoute('GET', TEMPLATES_ROUTE, () => ({
      scheduleId: schedule.id,
      versions: [{ ...createSecondVersion(), templates: [{ code: '999' }] }],
    }));

    await expect(refreshSchedules(account)).rejects.toBeInstanceOf(InvalidResponseError);

    expect(account.store.getState()).toBe(state);
  });

  it('after a timeout', async () => {
    const { account, platform, schedule } = await openAssignedAccount();
    const state = account.store.getState();
    schedule.versions.push(createSecondVersion());
    platform.server.switches.delayMs = 9_000;
    jest.useFakeTimers();

    const result = refreshSchedules(account).catch((error: unknown) => error);
    await jest.advanceTimersByTimeAsync(9_000);

    expect(await result).toBeInstanceOf(NetworkError);
    expect(account.store.getState()).toBe(state);
  });
});

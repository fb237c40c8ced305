import { resolveDay } from '../../src/domain/resolve-days';
import type { ScheduleAssignment } from '../../src/domain/schedule';
import type { Account } from '../../src/state/account';
import { deleteAssignment, saveAssignment } from '../../src/state/schedule-actions';
import { selectCalendarInputs } from '../../src/state/selectors';
import { createAssignment, createOverride, createScheduleVersion } from '../factories/calendar';
import { openTestAccount } from '../support/open-test-account';

function resolveAccountDay(account: Account, date: string) {
  return resolveDay(selectCalendarInputs(account.store.getState()), date);
}

/** Assigns week 1 of an 8-week schedule from `validFrom`. */
async function changeSchedule(account: Account, validFrom: string, fields: Partial<ScheduleAssignment> = {}) {
  const scheduleId = 'schedule-2';
  const assignment = createAssignment({
    id: 'second',
    scheduleId,
    validFrom,
    anchorDate: validFrom,
    anchorWeekIndex: 0,
    ...fields,
  });
  await saveAssignment(account, assignment, [createScheduleVersion({ scheduleId, weekCount: 8 })]);
  return assignment;
}

it.each([
  ['after', '2026-03-16', '2026-03-15'],
  ['on', '2026-03-02', '2026-03-01'],
  ['before', '2026-02-16', '2026-02-15'],
])('a change %s the date of the first setup leaves earlier days alone', async (_, validFrom, previousDate) => {
  const { account } = await openTestAccount();

  await changeSchedule(account, validFrom);

  expect(resolveAccountDay(account, previousDate).planned?.weekCount).toBe(6);
  expect(resolveAccountDay(account, validFrom).planned?.weekCount).toBe(8);
  expect(resolveAccountDay(account, '2026-06-01').planned?.weekCount).toBe(8);
});

it('a change keeps overrides', async () => {
  const override = createOverride({ date: '2026-03-20' });
  const { account } = await openTestAccount({ overrides: [override] });

  await changeSchedule(account, '2026-03-16');

  expect(resolveAccountDay(account, '2026-03-20').override).toEqual(override);
});

it('a correction replaces the assignment for earlier days too', async () => {
  const { account } = await openTestAccount();

  await changeSchedule(account, '2026-03-02', { id: createAssignment().id });

  expect(account.store.getState().assignments).toHaveLength(1);
  expect(resolveAccountDay(account, '2026-01-05').planned?.weekCount).toBe(8);
});

it('removing a change continues the schedule before it', async () => {
  const { account } = await openTestAccount();
  const assignment = await changeSchedule(account, '2026-03-16');

  await deleteAssignment(account, assignment);

  expect(resolveAccountDay(account, '2026-03-16').planned?.rotation.code).toBe('501');
});

describe('with a week chosen for 1 June in the current schedule', () => {
  async function openAccountWithJuneAssignment() {
    const { account } = await openTestAccount();
    const first = account.store.getState().assignments[0]!;
    await saveAssignment(account, { ...first, id: 'june', validFrom: '2026-06-01' }, []);
    return { account, first };
  }

  function listAssignmentIds(account: Account) {
    return account.store.getState().assignments.map(({ id }) => id);
  }

  it('an earlier change of schedule still applies in June', async () => {
    const { account } = await openAccountWithJuneAssignment();

    await changeSchedule(account, '2026-05-11');

    expect(resolveAccountDay(account, '2026-06-01').planned?.weekCount).toBe(8);
  });

  it('a correction to another schedule still applies in June', async () => {
    const { account, first } = await openAccountWithJuneAssignment();

    await changeSchedule(account, first.validFrom, { id: first.id });

    expect(resolveAccountDay(account, '2026-06-01').planned?.weekCount).toBe(8);
  });

  it('a change of schedule that is moved from July to May still applies in June', async () => {
    const { account } = await openAccountWithJuneAssignment();
    await changeSchedule(account, '2026-07-06');

    await changeSchedule(account, '2026-05-11');

    expect(resolveAccountDay(account, '2026-06-01').planned?.weekCount).toBe(8);
  });

  it('an earlier change of week keeps that assignment', async () => {
    const { account, first } = await openAccountWithJuneAssignment();

    await saveAssignment(account, { ...first, id: 'may', validFrom: '2026-05-11' }, []);

    expect(listAssignmentIds(account)).toEqual([first.id, 'may', 'june']);
  });

  it('an earlier change of schedule keeps a later change and the return from it', async () => {
    const { account, first } = await openAccountWithJuneAssignment();
    await changeSchedule(account, '2026-07-06', { id: 'july', scheduleId: 'schedule-3' });
    await saveAssignment(account, { ...first, id: 'return', validFrom: '2026-08-03' }, []);

    await changeSchedule(account, '2026-05-11', { id: 'may' });

    expect(listAssignmentIds(account)).toEqual([first.id, 'may', 'july', 'return']);
  });
});

it('correcting the start of a change keeps the later return to the first schedule', async () => {
  const { account } = await openTestAccount();
  const first = account.store.getState().assignments[0]!;
  await changeSchedule(account, '2026-05-11');
  await saveAssignment(account, { ...first, id: 'return', validFrom: '2026-07-06' }, []);

  await changeSchedule(account, '2026-05-04');

  expect(resolveAccountDay(account, '2026-07-06').planned?.weekCount).toBe(6);
});

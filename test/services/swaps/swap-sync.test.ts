import { MILLISECONDS_PER_DAY } from '../../../src/domain/dates';
import { REST_ROTATION } from '../../../src/domain/rotation';
import { applyDeferredSwaps } from '../../../src/services/swaps/accepted-swaps';
import { synchronizeSwaps } from '../../../src/services/swaps/swap-sync';
import { updateAlarmSetting } from '../../../src/state/alarm-actions';
import { commitPersonalChange } from '../../../src/state/commit';
import { deleteOverride } from '../../../src/state/override-actions';
import { listRequests } from '../../../src/state/request-queue';
import { reopenAccount } from '../../../src/state/session-actions';
import { acceptOffer, resolveSwapConflict } from '../../../src/state/swap-actions';
import { listOffers } from '../../../src/state/swap-offers';
import { buildPutStatement } from '../../../src/storage/table';
import { assignmentTable, scheduleVersionTable } from '../../../src/storage/tables/schedules';
import { absenceTable } from '../../../src/storage/tables/time-off';
import { createAbsence, createAssignment, createOverride, createScheduleVersion } from '../../factories/calendar';
import { getOpenAccount, openTestAccount, restartTestAccount, type TestAccount } from '../../support/open-test-account';
import {
  addAcceptedOffer,
  addReceivedOffer,
  COLLEAGUE_ROTATION,
  LATE_ROTATION,
  queueOffer,
  SWAP_DATE,
} from '../../support/swaps';

function listOverrides({ runtime }: TestAccount) {
  return [...getOpenAccount(runtime).store.getState().overridesByDate.values()];
}

function listConflicts({ account }: TestAccount) {
  return [...account.store.getState().swapConflictsByDate.values()];
}

function isAlarmEnabled({ account }: TestAccount) {
  return account.store.getState().alarmSettingsByDate.get(SWAP_DATE)?.isEnabled ?? true;
}

describe('an accepted swap', () => {
  test('gives a sender who was offline for three days exactly one override', async () => {
    const testAccount = await openTestAccount();
    const offer = addAcceptedOffer(testAccount);
    testAccount.platform.clock.advanceTime(3 * MILLISECONDS_PER_DAY);

    await Promise.all([synchronizeSwaps(testAccount.account), synchronizeSwaps(testAccount.account)]);

    expect(listOverrides(testAccount)).toMatchObject([
      { date: SWAP_DATE, rotation: COLLEAGUE_ROTATION, swapId: offer.id, reason: 'Swap with MR' },
    ]);
  });

  test('gives the sender of a replacement a rest day', async () => {
    const testAccount = await openTestAccount();
    addAcceptedOffer(testAccount, REST_ROTATION, { kind: 'replacement' });

    await synchronizeSwaps(testAccount.account);

    expect(listOverrides(testAccount)).toMatchObject([{ rotation: REST_ROTATION, reason: 'Replaced by MR' }]);
  });

  test('gives the recipient of a replacement the shift', async () => {
    const testAccount = await openTestAccount();
    await acceptOffer(testAccount.account, addReceivedOffer(testAccount, { kind: 'replacement', date: '2026-03-14' }));

    await synchronizeSwaps(testAccount.account);

    expect(listOverrides(testAccount)).toMatchObject([{ rotation: COLLEAGUE_ROTATION, reason: 'Replacing MR' }]);
  });

  test('enables a disabled alarm when it changes the start time', async () => {
    const testAccount = await openTestAccount();
    await updateAlarmSetting(testAccount.account, SWAP_DATE, { isEnabled: false });
    addAcceptedOffer(testAccount);

    await synchronizeSwaps(testAccount.account);

    expect(isAlarmEnabled(testAccount)).toBe(true);
  });

  test('is not applied again after the user discards its override', async () => {
    const firstRun = await openTestAccount();
    addAcceptedOffer(firstRun);
    await synchronizeSwaps(firstRun.account);
    await deleteOverride(firstRun.account, SWAP_DATE);
    const secondRun = await restartTestAccount(firstRun);

    await synchronizeSwaps(secondRun.account);

    expect(listOverrides(secondRun)).toEqual([]);
  });

  test('is applied again when an earlier personal database is restored', async () => {
    const testAccount = await openTestAccount();
    const { platform, runtime, account } = testAccount;
    const { path } = account.personalDatabase;
    await account.personalDatabase.runWhileClosed(() => platform.fileSystem.copyFile(path, `${path}.snapshot`));
    addAcceptedOffer(testAccount);
    await synchronizeSwaps(account);
    await reopenAccount(runtime, async () => {
      await platform.fileSystem.writeBytes(path, await platform.fileSystem.readBytes(`${path}.snapshot`));
    });
    expect(listOverrides(testAccount)).toEqual([]);

    await synchronizeSwaps(getOpenAccount(runtime));

    expect(listOverrides(testAccount)).toMatchObject([{ rotation: COLLEAGUE_ROTATION }]);
  });

  test('is applied by the next run after a failed write', async () => {
    const testAccount = await openTestAccount();
    addAcceptedOffer(testAccount);
    jest.spyOn(testAccount.account.personalDatabase, 'executeBatch').mockRejectedValueOnce(new Error('Disk full'));
    await expect(synchronizeSwaps(testAccount.account)).rejects.toThrow('Disk full');

    await synchronizeSwaps(testAccount.account);

    expect(listOverrides(testAccount)).toHaveLength(1);
  });

  test('follows an earlier swap of the same date without a conflict', async () => {
    const testAccount = await openTestAccount();
    addAcceptedOffer(testAccount);
    addAcceptedOffer(testAccount, LATE_ROTATION, { senderRotation: COLLEAGUE_ROTATION });

    await synchronizeSwaps(testAccount.account);

    expect(listOverrides(testAccount)).toMatchObject([{ rotation: LATE_ROTATION }]);
  });

  test('waits until a new installation has its schedule', async () => {
    const testAccount = await openTestAccount({ scheduleVersion: null });
    addAcceptedOffer(testAccount);
    await synchronizeSwaps(testAccount.account);
    await commitPersonalChange(
      testAccount.account,
      [
        buildPutStatement(scheduleVersionTable, createScheduleVersion()),
        buildPutStatement(assignmentTable, createAssignment()),
      ],
      ['scheduleVersions', 'assignments'],
    );

    await applyDeferredSwaps(testAccount.account);

    expect(listOverrides(testAccount)).toMatchObject([{ rotation: COLLEAGUE_ROTATION }]);
  });
});

describe('a day that was edited since the offer', () => {
  const edit = createOverride({ date: SWAP_DATE });

  async function synchronizeEditedDay() {
    const testAccount = await openTestAccount({ overrides: [edit] });
    addAcceptedOffer(testAccount);
    await synchronizeSwaps(testAccount.account);
    return testAccount;
  }

  test('keeps the edit and asks the user, also after a restart', async () => {
    const testAccount = await restartTestAccount(await synchronizeEditedDay());

    expect(listOverrides(testAccount)).toEqual([edit]);
    expect(listConflicts(testAccount)).toMatchObject([{ rotation: COLLEAGUE_ROTATION }]);
  });

  test.each([
    { choice: 'swap' as const, expected: COLLEAGUE_ROTATION },
    { choice: 'edit' as const, expected: edit.rotation },
  ])('has the rotation of the $choice once the user chooses it', async ({ choice, expected }) => {
    const testAccount = await synchronizeEditedDay();

    await resolveSwapConflict(testAccount.account, listConflicts(testAccount)[0]!, choice);

    expect(listOverrides(testAccount)).toMatchObject([{ rotation: expected }]);
    expect(listConflicts(testAccount)).toEqual([]);
  });

  test.each([
    ['swap', true],
    ['edit', false],
  ] as const)('choosing the %s leaves a disabled alarm with isEnabled %s', async (choice, expected) => {
    const testAccount = await openTestAccount({ overrides: [edit] });
    await updateAlarmSetting(testAccount.account, SWAP_DATE, { isEnabled: false });
    addAcceptedOffer(testAccount, LATE_ROTATION);
    await synchronizeSwaps(testAccount.account);

    await resolveSwapConflict(testAccount.account, listConflicts(testAccount)[0]!, choice);

    expect(isAlarmEnabled(testAccount)).toBe(expected);
  });

  test('is a conflict when the edit is an absence', async () => {
    const testAccount = await openTestAccount();
    await commitPersonalChange(testAccount.account, [buildPutStatement(absenceTable, createAbsence())], ['absences']);
    addAcceptedOffer(testAccount);

    await synchronizeSwaps(testAccount.account);

    expect(listConflicts(testAccount)).toHaveLength(1);
  });

  test('is no conflict when the edit equals the swap', async () => {
    const testAccount = await openTestAccount({ overrides: [edit] });
    addAcceptedOffer(testAccount, edit.rotation);

    await synchronizeSwaps(testAccount.account);

    expect(listConflicts(testAccount)).toEqual([]);
  });
});

test('a queued acceptance changes no day', async () => {
  const testAccount = await openTestAccount();
  testAccount.platform.network.setOnline(false);

  await acceptOffer(testAccount.account, addReceivedOffer(testAccount));

  await expect(synchronizeSwaps(testAccount.account)).rejects.toThrow('No response');
  expect(listOverrides(testAccount)).toEqual([]);
});

test('an offer carries the sequence of the last swap that the phone applied', async () => {
  const testAccount = await openTestAccount();
  addAcceptedOffer(testAccount);
  await synchronizeSwaps(testAccount.account);

  await queueOffer(testAccount.account);

  const [body] = listRequests(testAccount.account).map((request) => JSON.parse(request.body ?? ''));
  expect(body).toMatchObject({ rotation: COLLEAGUE_ROTATION, lastSwapSequence: 1 });
});

test('a sent offer leaves the queue once the list contains it', async () => {
  const { account } = await openTestAccount();
  await queueOffer(account);

  await synchronizeSwaps(account);

  expect(listOffers(account)).toMatchObject([{ status: 'open', activeRequest: null }]);
});

test('the list has the offers of every page', async () => {
  const testAccount = await openTestAccount();
  for (let index = 0; index < 201; index++) addReceivedOffer(testAccount);

  await synchronizeSwaps(testAccount.account);

  expect(listOffers(testAccount.account)).toHaveLength(201);
});

test('a cached open offer is expired once its date has passed', async () => {
  const testAccount = await openTestAccount();
  addReceivedOffer(testAccount);
  await synchronizeSwaps(testAccount.account);

  testAccount.platform.clock.setTime('2026-03-11T00:00:00Z');

  expect(listOffers(testAccount.account)).toMatchObject([{ status: 'expired' }]);
});

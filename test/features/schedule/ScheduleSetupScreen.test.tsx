import { screen, waitFor } from '@testing-library/react-native';

import { MILLISECONDS_PER_DAY } from '../../../src/domain/dates';
import { resolveDay } from '../../../src/domain/resolve-days';
import type { ScheduleAssignment, ScheduleVersion } from '../../../src/domain/schedule';
import { saveAssignment, storeScheduleVersions } from '../../../src/state/schedule-actions';
import { selectCalendarInputs } from '../../../src/state/selectors';
import { createAssignment, createScheduleVersion } from '../../factories/calendar';
import { renderApp } from '../../support/render-app';
import { fillFields, pressControl } from '../../support/user-actions';

async function openFirstSetup(versionFields: Partial<ScheduleVersion> = {}) {
  const testAccount = await renderApp({
    scheduleVersion: null,
    async arrange({ platform }) {
      platform.server.schedules.addSchedule({ versions: [createScheduleVersion(versionFields)] });
      platform.scheduler.setPermissionStatus({ notifications: 'undetermined' });
    },
  });
  await pressControl(/^Drivers A/);
  return testAccount;
}

async function openHistory() {
  await pressControl(/^More/);
  await pressControl(/^Schedule/);
}

it('names today’s rotation in the chosen week', async () => {
  await openFirstSetup();

  await pressControl(/^Week 3\./, 'radio');

  expect(screen.getByText('Week 3: today you work 303 at 07:00.')).toBeOnTheScreen();
});

it('schedules the alarms once notifications are allowed after the first setup', async () => {
  const { platform } = await openFirstSetup();
  await pressControl(/^Week 3\./, 'radio');
  await pressControl('Use this schedule');

  await pressControl('Turn on alarms');

  await waitFor(async () =>
    expect(await platform.scheduler.listPending()).toContainEqual(expect.objectContaining({ id: 'alarm-2026-03-05' })),
  );
});

it('finds the last of 520 weeks by its number', async () => {
  await openFirstSetup({ weekCount: 520 });

  await fillFields({ 'Week or rotation code': '520' });

  expect(screen.getByRole('radio', { name: /^Week 520\./ })).toBeOnTheScreen();
});

it('corrects the week offline', async () => {
  const { account } = await renderApp({ arrange: async ({ platform }) => platform.network.setOnline(false) });
  await openHistory();
  await pressControl(/^Correct a mistake/);

  await pressControl(/^Week 4\./, 'radio');
  await pressControl('Use this schedule');

  await screen.findByText('Schedule saved');
  expect(account.store.getState().assignments).toMatchObject([{ anchorWeekIndex: 3 }]);
});

it('restores a removed assignment with Undo', async () => {
  const { account } = await renderApp({
    arrange({ account }) {
      const scheduleId = account.store.getState().assignments[0]?.scheduleId;
      const fields = { id: 'second', scheduleId, scheduleName: 'Drivers B', validFrom: '2026-04-06' };
      return saveAssignment(account, createAssignment(fields), []);
    },
  });
  await openHistory();
  await pressControl(/^Drivers B/);
  await pressControl(/^Remove/);
  await screen.findByText('Schedule removed');

  await pressControl('Undo');

  await waitFor(() => expect(account.store.getState().assignments).toHaveLength(2));
});

describe('a change to Drivers B', () => {
  async function openChangeBefore(laterFields: Partial<ScheduleAssignment>) {
    await renderApp({
      arrange({ account, platform }) {
        platform.server.schedules.addSchedule({ name: 'Drivers B', versions: [createScheduleVersion()] });
        const first = account.store.getState().assignments[0]!;
        return saveAssignment(account, { ...first, id: 'later', validFrom: '2026-06-01', ...laterFields }, []);
      },
    });
    await openHistory();
    await pressControl(/^Change schedule/);
    await pressControl(/^Drivers B/);
  }

  it('names the later change that ends it', async () => {
    await openChangeBefore({ scheduleId: 'schedule-3', scheduleName: 'Drivers C' });

    expect(await screen.findByText(/^Your change to Drivers C on 1 Jun 2026 still applies/)).toBeOnTheScreen();
  });

  it('names the later week of the old schedule that it removes', async () => {
    await openChangeBefore({ scheduleName: 'Drivers A' });

    expect(await screen.findByText(/also replaces the week that you chose in Drivers A from 1 Jun/)).toBeOnTheScreen();
  });
});

describe('on 10 March, with a rotation of 8 weeks since 2 March', () => {
  async function openHistoryInNewCycle() {
    const testAccount = await renderApp({
      async arrange({ account, platform }) {
        const { id: scheduleId, versions } = platform.server.schedules.schedules[0]!;
        const version = createScheduleVersion({ scheduleId, version: 2, validFrom: '2026-03-02', weekCount: 8 });
        versions.push(version);
        await storeScheduleVersions(account, [version]);
        platform.clock.advanceTime(6 * MILLISECONDS_PER_DAY);
      },
    });
    await openHistory();
    return testAccount;
  }

  async function pickDate(label: RegExp, date: string) {
    await pressControl(label);
    await fillFields({ 'Date picker': date });
    await pressControl('Done');
  }

  it('a correction with today’s date leaves February on the earlier version', async () => {
    const { account } = await openHistoryInNewCycle();
    const getPlannedDay = (date: string) => resolveDay(selectCalendarInputs(account.store.getState()), date).planned;
    await pressControl(/^Correct a mistake/);
    await pickDate(/^On this date/, '2026-03-10');

    await pressControl(/^Week 8\./, 'radio');
    await pressControl('Use this schedule');

    await screen.findByText('Schedule saved');
    expect(getPlannedDay('2026-02-27')).toMatchObject({ weekCount: 6, weekIndex: 1 });
    expect(getPlannedDay('2026-03-02')).toMatchObject({ weekCount: 8, weekIndex: 6 });
  });

  it('a change that starts in February refuses a week of the new rotation', async () => {
    await openHistoryInNewCycle();
    await pressControl(/^Change schedule/);
    await pressControl(/^Drivers A/);
    await pickDate(/^Starts on/, '2026-02-16');

    await pickDate(/^Week as of/, '2026-03-10');
    await pressControl(/^Week 8\./, 'radio');

    expect(screen.getByText('A new rotation starts on 2 Mar 2026. Choose a date before it.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Use this schedule' })).toBeDisabled();
  });
});

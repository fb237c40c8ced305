import fc from 'fast-check';

import { planAlarms } from '../../src/domain/alarms';
import {
  planNotifications,
  type NotificationPlan,
  type NotificationPlanOptions,
} from '../../src/domain/notification-plan';
import { createCalendarInputs, createInputsWithDays, TIME_ZONE } from '../factories/calendar';
import { PROPERTY_OPTIONS } from './arbitraries';

const NOW = Date.parse('2026-03-09T12:00Z');

/** The default calendar has 43 alarms, from 10 March to 7 May. */
function createPlan(
  options: Partial<NotificationPlanOptions>,
  inputs = createCalendarInputs(),
  settingsByDate = new Map(),
) {
  const alarms = planAlarms(inputs, { defaultLeadMinutes: 60, settingsByDate }, NOW);
  return planNotifications(alarms, {
    pendingLimit: 64,
    keptCount: 0,
    alarmAfterHorizon: null,
    eveningReminderTime: null,
    timeZone: TIME_ZONE,
    now: NOW,
    ...options,
  });
}

function countNotifications({ alarms, renewalReminder, eveningReminders }: NotificationPlan) {
  return alarms.length + eveningReminders.length + (renewalReminder === null ? 0 : 1);
}

test('the renewal reminder fires three evenings before the last alarm', () => {
  expect(createPlan({}).renewalReminder).toMatchObject({
    fireAt: Date.parse('2026-05-04T17:00Z'),
    alarm: { date: '2026-05-07' },
  });
});

test('the renewal reminder moves closer when the last alarm is tomorrow', () => {
  const plan = createPlan({}, createInputsWithDays({ '2026-03-10': '07:00-15:00' }));

  expect(plan.renewalReminder?.fireAt).toBe(Date.parse('2026-03-09T18:00Z'));
});

test('a calendar without shifts has no notification', () => {
  expect(countNotifications(createPlan({ eveningReminderTime: '20:00' }, createInputsWithDays({})))).toBe(0);
});

test('a small limit keeps the earliest alarms and the renewal reminder', () => {
  expect(createPlan({ pendingLimit: 3, eveningReminderTime: '20:00' })).toMatchObject({
    alarms: [{ date: '2026-03-10' }, { date: '2026-03-11' }],
    renewalReminder: { alarm: { date: '2026-03-11' } },
    eveningReminders: [],
  });
});

test('a single slot goes to an alarm', () => {
  expect(createPlan({ pendingLimit: 1 })).toMatchObject({ alarms: [{ date: '2026-03-10' }], renewalReminder: null });
});

test('evening reminders take the slots that alarms leave', () => {
  expect(createPlan({ pendingLimit: 46, eveningReminderTime: '20:00' }).eveningReminders).toMatchObject([
    { id: 'evening-reminder-2026-03-10', fireAt: Date.parse('2026-03-09T20:00Z') },
    { id: 'evening-reminder-2026-03-11' },
  ]);
});

test('an evening reminder whose time has passed is left out', () => {
  expect(createPlan({ eveningReminderTime: '12:00' }).eveningReminders[0]?.alarm.date).toBe('2026-03-11');
});

test('a disabled alarm is not scheduled', () => {
  const settingsByDate = new Map([['2026-03-10', { date: '2026-03-10', isEnabled: false, leadMinutes: null }]]);

  expect(createPlan({}, createCalendarInputs(), settingsByDate).alarms[0]?.date).toBe('2026-03-11');
});

test('the plan fills the slots that kept notifications leave, and no more', () => {
  fc.assert(
    fc.property(fc.nat(64), fc.nat(5), (pendingLimit, keptCount) => {
      const plan = createPlan({ pendingLimit, keptCount, eveningReminderTime: '20:00' });

      expect(countNotifications(plan)).toBe(Math.max(0, pendingLimit - keptCount));
    }),
    PROPERTY_OPTIONS,
  );
});

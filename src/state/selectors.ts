import type { AlarmPreferences } from '../domain/alarms';
import type { IsoDate } from '../domain/dates';
import type { CalendarInputs } from '../domain/resolved-day';
import { getDateAt } from '../domain/time-zone';
import type { Account, AccountState } from './account';

export function selectTimeZone(state: AccountState): string {
  return state.user.depot.timeZone;
}

export function selectCalendarInputs(state: AccountState): CalendarInputs {
  const { assignments, scheduleVersions, overridesByDate, absences, holidays } = state;
  return { timeZone: selectTimeZone(state), assignments, scheduleVersions, overridesByDate, absences, holidays };
}

export function selectAlarmPreferences(state: AccountState): AlarmPreferences {
  return { defaultLeadMinutes: state.settings.defaultLeadMinutes, settingsByDate: state.alarmSettingsByDate };
}

/** The current date in the depot's time zone. */
export function getToday(account: Account): IsoDate {
  return getDateAt(account.platform.clock.now(), selectTimeZone(account.store.getState()));
}

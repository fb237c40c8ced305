// What the rules require of the app, written without any code from src/. Dates are "YYYY-MM-DD" in Europe/Lisbon.

/** "06:00-14:00", "RD" or "SPARE". */
export type Cell = string;

type DateRange = { startDate: string; endDate: string };
export type ModelHoliday = DateRange & { id: string; status: 'planned' | 'confirmed' };
export type HolidayEdit = { id: string; holiday: ModelHoliday | null };
export type ModelSwap = { date: string; previousCell: Cell; newCell: Cell };

/** What a backup holds. */
export type PersonalModel = {
  /** Each has 14 cells, from the Monday of week 1. */
  versions: { validFrom: string; cells: Cell[] }[];
  overrides: Record<string, Cell>;
  swapConflicts: Record<string, Cell>;
  appliedSwapCount: number;
  absences: (DateRange & { id: string; minutes: number | null })[];
  holidays: ModelHoliday[];
  defaultLeadMinutes: number;
  alarmSettings: Record<string, { isEnabled: boolean; leadMinutes: number | null }>;
};

export type Model = {
  now: number;
  isOnline: boolean;
  personal: PersonalModel;
  backups: PersonalModel[];
  queuedHolidayEdits: HolidayEdit[];
  server: Pick<PersonalModel, 'versions' | 'holidays'>;
};

export type ModelDay =
  { kind: 'shift'; startAt: number; endAt: number } | { kind: 'spare' | 'rest' | 'holiday' | 'absence' };

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const CYCLE_START_DATE = '2026-03-02';
const DAILY_MINUTES = 420;

const SUMMER_TIMES = Array.from({ length: 15 }, (_, index) => ({
  startAt: getClockChangeInstant(2026 + index, 3),
  endAt: getClockChangeInstant(2026 + index, 10),
}));

export function shiftDate(date: string, dayCount: number) {
  return new Date(Date.parse(date) + dayCount * DAY).toISOString().slice(0, 10);
}

export function listDatesFrom(startDate: string, dayCount: number) {
  return Array.from({ length: dayCount }, (_, index) => shiftDate(startDate, index));
}

export function getToday({ now }: Model) {
  return new Date(now + getUtcOffset(now)).toISOString().slice(0, 10);
}

export function getDay(personal: PersonalModel, date: string): ModelDay {
  if (personal.absences.some((absence) => absence.minutes === null && covers(absence, date)))
    return { kind: 'absence' };
  const cell = getScheduledCell(personal, date);
  if (cell === 'RD') return { kind: 'rest' };
  if (!(date in personal.overrides) && hasConfirmedHoliday(personal, date)) return { kind: 'holiday' };
  if (cell === 'SPARE') return { kind: 'spare' };

  const [startTime, endTime] = [cell.slice(0, 5), cell.slice(6)];
  const endDate = endTime < startTime ? shiftDate(date, 1) : date;
  return { kind: 'shift', startAt: getInstant(date, startTime), endAt: getInstant(endDate, endTime) };
}

export function getScheduledCell({ overrides, versions }: PersonalModel, date: string) {
  const { cells } = versions.findLast(({ validFrom }) => validFrom <= date) ?? versions[0]!;
  const dayCount = (Date.parse(date) - Date.parse(CYCLE_START_DATE)) / DAY;
  return overrides[date] ?? cells.at(dayCount % cells.length)!;
}

/** A null `cell` restores the plan. Another start time enables the day's alarm. */
export function setOverride(personal: PersonalModel, date: string, cell: Cell | null) {
  const previousStartTime = getStartTime(getScheduledCell(personal, date));
  if (cell === null) delete personal.overrides[date];
  else personal.overrides[date] = cell;

  const setting = personal.alarmSettings[date];
  if (setting !== undefined && getStartTime(getScheduledCell(personal, date)) !== previousStartTime) {
    personal.alarmSettings[date] = { ...setting, isEnabled: true };
  }
}

/** Null on a day of absence or confirmed holiday. */
export function getSwappableCell(personal: PersonalModel, date: string) {
  const isUnavailable = getDay(personal, date).kind === 'absence' || hasConfirmedHoliday(personal, date);
  return isUnavailable ? null : getScheduledCell(personal, date);
}

/** Earliest first. */
export function listAlarms(model: Model) {
  const { alarmSettings, defaultLeadMinutes } = model.personal;
  return listDatesFrom(getToday(model), 60)
    .flatMap((date) => {
      const day = getDay(model.personal, date);
      if (day.kind !== 'shift' || alarmSettings[date]?.isEnabled === false) return [];
      return { date, fireAt: day.startAt - (alarmSettings[date]?.leadMinutes ?? defaultLeadMinutes) * MINUTE };
    })
    .filter(({ fireAt }) => fireAt > model.now)
    .sort((first, second) => first.fireAt - second.fireAt);
}

/** With a night of 22:00–06:00 and 7 daily hours. */
export function sumFigures(personal: PersonalModel, dates: string[]) {
  const sum = { workedMinutes: 0, nightMinutes: 0, overtimeMinutes: 0, restDays: 0, holidayDays: 0, absenceDays: 0 };
  for (const date of dates) {
    const day = getDay(personal, date);
    if (getScheduledCell(personal, date) === 'RD') sum.restDays += 1;
    else if (day.kind === 'holiday') sum.holidayDays += 1;
    else if (day.kind === 'absence') sum.absenceDays += 1;
    if (day.kind !== 'shift') continue;

    const absences = personal.absences.filter((absence) => covers(absence, date));
    const absentMinutes = absences.reduce((total, { minutes }) => total + (minutes ?? 0), 0);
    const workedMinutes = Math.max(0, (day.endAt - day.startAt) / MINUTE - absentMinutes);
    sum.workedMinutes += workedMinutes;
    sum.nightMinutes += Math.min(workedMinutes, countNightMinutes(day.startAt, day.endAt));
    sum.overtimeMinutes += Math.max(0, workedMinutes - DAILY_MINUTES);
  }
  return sum;
}

export function applyHolidayEdits(holidays: ModelHoliday[], edits: HolidayEdit[]) {
  return edits.reduce(
    (result, { id, holiday }) => [...result.filter((other) => other.id !== id), ...(holiday === null ? [] : [holiday])],
    holidays,
  );
}

/** `acceptedSwaps` are all of the user's, in order of acceptance. */
export function synchronizeModel(model: Model, acceptedSwaps: ModelSwap[]) {
  const { personal, server } = model;
  if (!model.isOnline) return;

  server.holidays = applyHolidayEdits(server.holidays, model.queuedHolidayEdits.splice(0));
  personal.holidays = [...server.holidays];
  personal.versions = [...server.versions];
  for (const { date, previousCell, newCell } of acceptedSwaps.slice(personal.appliedSwapCount)) {
    const cell = getSwappableCell(personal, date);
    if (cell === previousCell || cell === newCell) {
      setOverride(personal, date, newCell);
      delete personal.swapConflicts[date];
    } else {
      personal.swapConflicts[date] = newCell;
    }
  }
  personal.appliedSwapCount = acceptedSwaps.length;
}

function getStartTime(cell: Cell) {
  return cell === 'RD' || cell === 'SPARE' ? null : cell.slice(0, 5);
}

function covers({ startDate, endDate }: DateRange, date: string) {
  return startDate <= date && date <= endDate;
}

function hasConfirmedHoliday({ holidays }: PersonalModel, date: string) {
  return holidays.some((holiday) => holiday.status === 'confirmed' && covers(holiday, date));
}

/** Every cell's times are multiples of 10 minutes. */
function countNightMinutes(startAt: number, endAt: number) {
  let minutes = 0;
  for (let instant = startAt; instant < endAt; instant += 10 * MINUTE) {
    const hour = ((instant + getUtcOffset(instant)) % DAY) / HOUR;
    if (hour >= 22 || hour < 6) minutes += 10;
  }
  return minutes;
}

/** A repeated time is its first occurrence, and a skipped one moves forward. */
function getInstant(date: string, time: string) {
  const winterInstant = Date.parse(`${date}T${time}Z`);
  return winterInstant - getUtcOffset(winterInstant - HOUR);
}

function getUtcOffset(instant: number) {
  return SUMMER_TIMES.some(({ startAt, endAt }) => startAt <= instant && instant < endAt) ? HOUR : 0;
}

/** 01:00 UTC on the last Sunday of a month that has 31 days. */
function getClockChangeInstant(year: number, month: number) {
  const lastDay = new Date(Date.UTC(year, month - 1, 31, 1));
  return lastDay.getTime() - lastDay.getUTCDay() * DAY;
}

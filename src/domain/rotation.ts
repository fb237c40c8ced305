import { addDays, MINUTES_PER_DAY, toClockTime, toMinuteOfDay, type ClockTime, type IsoDate } from './dates';
import { toInstant } from './time-zone';

export type RestType = 'headquarters' | 'away' | 'none';

/** One day's service. A working day with null times is a spare day. Absent text is an empty string. */
export type Rotation = {
  code: string;
  startTime: ClockTime | null;
  startPlace: string;
  endTime: ClockTime | null;
  endPlace: string;
  endsNextDay: boolean;
  description: string;
  restType: RestType;
  isRestDay: boolean;
};

export type DayOverride = {
  date: IsoDate;
  rotation: Rotation;
  reason: string;
  /** The accepted swap offer that wrote this override. */
  swapId: string | null;
  /** Epoch milliseconds. */
  createdAt: number;
};

export type ShiftTimes = { startTime: ClockTime; endTime: ClockTime; endsNextDay: boolean };

export type TimedRotation = Rotation & ShiftTimes;

/** Epoch milliseconds. */
export type Interval = { startAt: number; endAt: number };

export type TimeOfDayBand = 'early' | 'day' | 'late' | 'night';

export type ShiftTimesError = 'missing-start' | 'missing-end' | 'equal-times';

export const NIGHT_BAND_END: ClockTime = '03:00';

export const REST_ROTATION: Rotation = {
  code: '',
  startTime: null,
  startPlace: '',
  endTime: null,
  endPlace: '',
  endsNextDay: false,
  description: '',
  restType: 'none',
  isRestDay: true,
};

/** False for a rest day and for a spare day. */
export function isTimedRotation(rotation: Rotation): rotation is TimedRotation {
  return !rotation.isRestDay && rotation.startTime !== null && rotation.endTime !== null;
}

/** Early is 03:00–07:59, day 08:00–11:59, late 12:00–19:59 and night 20:00–02:59. */
export function getTimeOfDayBand(startTime: ClockTime): TimeOfDayBand {
  if (startTime < NIGHT_BAND_END || startTime >= '20:00') return 'night';
  if (startTime < '08:00') return 'early';
  return startTime < '12:00' ? 'day' : 'late';
}

export function isEndOnNextDay(times: ShiftTimes): boolean {
  return times.endsNextDay || times.endTime < times.startTime;
}

/** Null for valid times. Two null times are valid: they describe a spare day. */
export function validateShiftTimes({
  startTime,
  endTime,
  endsNextDay,
}: Pick<Rotation, keyof ShiftTimes>): ShiftTimesError | null {
  if (startTime === null) return endTime === null ? null : 'missing-start';
  if (endTime === null) return 'missing-end';
  return startTime === endTime && !endsNextDay ? 'equal-times' : null;
}

export function getShiftInterval(date: IsoDate, times: ShiftTimes, timeZone: string): Interval {
  const startAt = toInstant(date, times.startTime, timeZone);
  const endAt = toInstant(isEndOnNextDay(times) ? addDays(date, 1) : date, times.endTime, timeZone);
  // A start time that daylight saving skips can move past the end of a very short shift.
  return { startAt, endAt: Math.max(startAt, endAt) };
}

/** Moves the end `minutes` later on the clock. Null when the shift would end two days after its start. */
export function extendShift<Times extends ShiftTimes>(times: Times, minutes: number): Times | null {
  const endMinute = toMinuteOfDay(times.endTime) + (isEndOnNextDay(times) ? MINUTES_PER_DAY : 0) + minutes;
  if (endMinute >= 2 * MINUTES_PER_DAY) return null;
  return { ...times, endTime: toClockTime(endMinute), endsNextDay: endMinute >= MINUTES_PER_DAY };
}

/** Copies the fields of `Rotation` only, with `endsNextDay` set exactly when the shift ends on the next day. */
export function normalizeRotation(rotation: Rotation): Rotation {
  const { code, startTime, startPlace, endTime, endPlace, description, restType, isRestDay } = rotation;
  const endsNextDay = isTimedRotation(rotation) && isEndOnNextDay(rotation);
  return { code, startTime, startPlace, endTime, endPlace, endsNextDay, description, restType, isRestDay };
}

/** The same string for equal rotations, for use as a map or list key. */
export function getRotationKey(rotation: Rotation): string {
  return JSON.stringify(normalizeRotation(rotation));
}

export function areRotationsEqual(first: Rotation, second: Rotation): boolean {
  return getRotationKey(first) === getRotationKey(second);
}

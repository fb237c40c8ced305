import {
  addMinutes,
  DAYS_PER_WEEK,
  getMinutesBetween,
  MILLISECONDS_PER_DAY,
  MILLISECONDS_PER_MINUTE,
  MINUTES_PER_DAY,
  toClockTime,
  toDayNumber,
  toIsoDate,
  toMinuteOfDay,
  type ClockTime,
  type IsoDate,
} from './dates';
import { memoize } from './memoize';

/** Both arguments count minutes since 1970-01-01 00:00: an epoch minute in UTC, a local minute on the zone's clock. */
type ZoneConverter = {
  getOffsetMinutes: (epochMinute: number) => number;
  toEpochMinute: (localMinute: number) => number;
};

/** No zone changes its offset twice within this interval. */
const SAMPLE_INTERVAL_MINUTES = DAYS_PER_WEEK * MINUTES_PER_DAY;

const getZoneConverter = memoize(createZoneConverter);

/** Epoch milliseconds. A time that daylight saving skips moves forward; a repeated time is its first occurrence. */
export function toInstant(date: IsoDate, time: ClockTime, timeZone: string): number {
  const localMinute = toDayNumber(date) * MINUTES_PER_DAY + toMinuteOfDay(time);
  return getZoneConverter(timeZone).toEpochMinute(localMinute) * MILLISECONDS_PER_MINUTE;
}

export function getDateAt(instant: number, timeZone: string): IsoDate {
  return toIsoDate(Math.floor(addMinutes(instant, getUtcOffsetMinutes(instant, timeZone)) / MILLISECONDS_PER_DAY));
}

export function getClockTimeAt(instant: number, timeZone: string): ClockTime {
  return toClockTime(floorToEpochMinute(instant) + getUtcOffsetMinutes(instant, timeZone));
}

/** Positive east of Greenwich: 60 in Lisbon's summer. */
export function getUtcOffsetMinutes(instant: number, timeZone: string): number {
  return getZoneConverter(timeZone).getOffsetMinutes(floorToEpochMinute(instant));
}

function floorToEpochMinute(instant: number): number {
  return Math.floor(instant / MILLISECONDS_PER_MINUTE);
}

/** Each `Intl` call crosses into native code on Hermes, so offsets are sampled weekly and cached. */
function createZoneConverter(timeZone: string): ZoneConverter {
  const readOffsetMinutes = memoize(createOffsetReader(timeZone));

  function getOffsetMinutes(epochMinute: number): number {
    const sampleMinute = Math.floor(epochMinute / SAMPLE_INTERVAL_MINUTES) * SAMPLE_INTERVAL_MINUTES;
    const sampledOffset = readOffsetMinutes(sampleMinute);
    const hasTransition = sampledOffset !== readOffsetMinutes(sampleMinute + SAMPLE_INTERVAL_MINUTES);
    return hasTransition ? readOffsetMinutes(epochMinute) : sampledOffset;
  }

  function toEpochMinute(localMinute: number): number {
    const previousOffset = getOffsetMinutes(localMinute - MINUTES_PER_DAY);
    const nextOffset = getOffsetMinutes(localMinute + MINUTES_PER_DAY);
    const validOffset = [previousOffset, nextOffset].find(
      (offset) => getOffsetMinutes(localMinute - offset) === offset,
    );
    // A skipped time has no valid offset, and the previous one moves it forward.
    return localMinute - (validOffset ?? previousOffset);
  }

  return { getOffsetMinutes, toEpochMinute: memoize(toEpochMinute) };
}

/** Formats numeric fields only, because `timeZoneName: 'longOffset'` is not dependable on Hermes. */
function createOffsetReader(timeZone: string): (epochMinute: number) => number {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
  });
  return (epochMinute) => {
    const instant = epochMinute * MILLISECONDS_PER_MINUTE;
    const text = formatter.format(instant);
    const match = /(\d+)\/(\d+)\/(\d+)\D+(\d+):(\d+)/.exec(text);
    if (match === null) {
      throw new Error(`Expected "MM/DD/YYYY, HH:mm" from Intl for timeZone ${timeZone}, received "${text}"`);
    }
    const [, month, day, year, hour, minute] = match;
    // With `hour12: false`, some engines format the first hour of a day as 24.
    const localTime = Date.UTC(Number(year), Number(month) - 1, Number(day), Number(hour) % 24, Number(minute));
    return getMinutesBetween(instant, localTime);
  };
}

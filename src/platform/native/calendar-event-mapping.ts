import { addHours } from 'date-fns/addHours';
import { startOfDay } from 'date-fns/startOfDay';
import { Platform } from 'react-native';
import type { CalendarEventReadable, CalendarEventWritable } from 'react-native-calendar-events';

import type { CalendarEvent, CalendarEventDraft } from '../device-calendar';

type EventPeriod = Pick<CalendarEventWritable, 'startDate' | 'endDate' | 'timeZone'>;

/** The bounds of an all-day event are midnights in the depot's zone, which can differ from the phone's. */
function roundToLocalMidnight(instant: number): Date {
  return startOfDay(addHours(instant, 12));
}

function toUtcMidnight(localDate: Date): string {
  return new Date(Date.UTC(localDate.getFullYear(), localDate.getMonth(), localDate.getDate())).toISOString();
}

/** Android stores all-day events between UTC midnights. EventKit takes local times, and includes the day of the end. */
function toAllDayPeriod({ startAt, endAt }: CalendarEventDraft): EventPeriod {
  const start = roundToLocalMidnight(startAt);
  const end = roundToLocalMidnight(endAt);
  return Platform.OS === 'android'
    ? { startDate: toUtcMidnight(start), endDate: toUtcMidnight(end), timeZone: 'UTC' }
    : { startDate: start.toISOString(), endDate: new Date(end.getTime() - 1000).toISOString() };
}

function toTimedPeriod({ startAt, endAt }: CalendarEventDraft): EventPeriod {
  return { startDate: new Date(startAt).toISOString(), endDate: new Date(endAt).toISOString() };
}

export function toWritableEvent(event: CalendarEventDraft): CalendarEventWritable {
  return {
    ...(event.isAllDay ? toAllDayPeriod(event) : toTimedPeriod(event)),
    ...(Platform.OS === 'android' ? { description: event.notes } : { notes: event.notes }),
    allDay: event.isAllDay,
    location: event.location,
  };
}

/** The inverse of `toAllDayPeriod` for one bound: a midnight in the phone's zone. */
function parseAllDayBound(isoString: string): number {
  const date = new Date(isoString);
  return Platform.OS === 'android'
    ? new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate()).getTime()
    : roundToLocalMidnight(date.getTime()).getTime();
}

export function toCalendarEvent(event: CalendarEventReadable): CalendarEvent {
  const parseBound = event.allDay ? parseAllDayBound : Date.parse;
  return {
    id: event.id,
    title: event.title ?? '',
    location: event.location ?? '',
    notes: (Platform.OS === 'android' ? event.description : event.notes) ?? '',
    startAt: parseBound(event.startDate),
    endAt: parseBound(event.endDate || event.startDate),
    isAllDay: event.allDay ?? false,
  };
}

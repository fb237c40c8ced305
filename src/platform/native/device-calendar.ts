import RNCalendarEvents from 'react-native-calendar-events';

import type { CalendarEvent, CalendarEventDraft, DeviceCalendar, WritableCalendar } from '../device-calendar';
import { toCalendarEvent, toWritableEvent } from './calendar-event-mapping';

async function listWritableCalendars(): Promise<WritableCalendar[]> {
  const calendars = await RNCalendarEvents.findCalendars();
  return calendars
    .filter((calendar) => calendar.allowsModifications)
    .map(({ id, title, source }) => ({ id, title, accountName: source }));
}

/** Given an unknown id, the library silently uses other calendars. */
async function assertCalendarIsWritable(calendarId: string): Promise<void> {
  const calendars = await listWritableCalendars();
  if (!calendars.some((calendar) => calendar.id === calendarId)) {
    throw new Error(`No writable calendar has calendarId "${calendarId}"`);
  }
}

async function listEvents(calendarId: string, startAt: number, endAt: number): Promise<CalendarEvent[]> {
  await assertCalendarIsWritable(calendarId);
  const startDate = new Date(startAt).toISOString();
  const events = await RNCalendarEvents.fetchAllEvents(startDate, new Date(endAt).toISOString(), [calendarId]);
  return events.map(toCalendarEvent);
}

async function saveEvent(calendarId: string, eventId: string | null, event: CalendarEventDraft): Promise<string> {
  await assertCalendarIsWritable(calendarId);
  // Android reports success for an update of a deleted event, and an update never moves an event between calendars.
  const existingEvent = eventId === null ? null : await RNCalendarEvents.findEventById(eventId);
  const identity = existingEvent?.calendar?.id === calendarId ? { id: existingEvent.id } : {};
  return RNCalendarEvents.saveEvent(event.title, { ...toWritableEvent(event), calendarId, ...identity });
}

async function removeEvent(eventId: string): Promise<void> {
  if (!(await RNCalendarEvents.findEventById(eventId))) return;
  const isRemoved = await RNCalendarEvents.removeEvent(eventId);
  if (!isRemoved) throw new Error(`The calendar did not remove eventId "${eventId}"`);
}

export const deviceCalendar: DeviceCalendar = {
  hasPermission: async () => (await RNCalendarEvents.checkPermissions()) === 'authorized',
  requestPermission: async () => (await RNCalendarEvents.requestPermissions()) === 'authorized',
  listWritableCalendars,
  listEvents,
  saveEvent,
  removeEvent,
};

import { t } from 'i18next';

import { formatEventMarker, parseEventMarker } from '../../domain/calendar-export';
import {
  addDays,
  type DateRange,
  getYear,
  getYearRange,
  intersectRanges,
  type IsoDate,
  MILLISECONDS_PER_DAY,
} from '../../domain/dates';
import type { ResolvedDay } from '../../domain/resolved-day';
import { toInstant } from '../../domain/time-zone';
import type { CalendarEvent, CalendarEventDraft } from '../../platform/device-calendar';
import { joinDetails } from '../../shared/i18n/join-details';
import { formatPlaces, hasOwnSpareCode } from '../../shared/rotation/day-texts';
import type { Account } from '../../state/account';
import { selectTimeZone } from '../../state/selectors';

/** `date` is the one in the event's marker, wherever the event has been moved since. */
export type ExportedEvent = CalendarEvent & { date: IsoDate };

/** A timed event for a shift, an all-day event for a spare day, and null for any other day. */
export function createEventDraft(
  { date, actual }: ResolvedDay,
  userId: string,
  timeZone: string,
): CalendarEventDraft | null {
  if (actual.kind !== 'shift' && actual.kind !== 'spare') return null;

  const { rotation } = actual;
  const details = [rotation.description, formatPlaces(rotation)].filter(Boolean).join('\n');
  const footer = `${t('calendarExport:event.origin')} ${formatEventMarker(userId, date)}`;
  const texts = { location: rotation.startPlace, notes: [details, footer].filter(Boolean).join('\n\n') };

  if (actual.kind === 'shift') {
    const title = t('calendarExport:event.shift', { code: rotation.code }).trim();
    return { ...texts, title, startAt: actual.startAt, endAt: actual.endAt, isAllDay: false };
  }
  return {
    ...texts,
    title: joinDetails([t('rotation.spareDay'), hasOwnSpareCode(rotation) ? rotation.code : '']),
    startAt: toInstant(date, '00:00', timeZone),
    endAt: toInstant(addDays(date, 1), '00:00', timeZone),
    isAllDay: true,
  };
}

export function isEventCurrent(event: CalendarEvent, draft: CalendarEventDraft): boolean {
  // An all-day event reads back with the phone's midnights, which can differ from the depot's.
  const toleranceMs = draft.isAllDay ? MILLISECONDS_PER_DAY / 2 : 0;
  return (
    (['title', 'location', 'notes', 'isAllDay'] as const).every((field) => event[field] === draft[field]) &&
    (['startAt', 'endAt'] as const).every((field) => Math.abs(event[field] - draft[field]) <= toleranceMs)
  );
}

/** The events in `range` that carry this account's marker. Reads a year at a time, as EventKit truncates long spans. */
export async function listExportedEvents(
  { platform, store, userId }: Account,
  calendarId: string,
  range: DateRange,
): Promise<ExportedEvent[]> {
  const timeZone = selectTimeZone(store.getState());
  const eventsById = new Map<string, ExportedEvent>();

  for (let year = getYear(range.startDate); year <= getYear(range.endDate); year++) {
    const { startDate, endDate } = intersectRanges(range, getYearRange(year)) ?? range;
    // The margin covers all-day events, whose bounds are not midnights in the depot's zone.
    const startAt = toInstant(addDays(startDate, -1), '00:00', timeZone);
    const endAt = toInstant(addDays(endDate, 2), '00:00', timeZone);
    for (const event of await platform.deviceCalendar.listEvents(calendarId, startAt, endAt)) {
      const date = parseEventMarker(userId, event.notes);
      if (date !== null) eventsById.set(event.id, { ...event, date });
    }
  }
  return [...eventsById.values()];
}

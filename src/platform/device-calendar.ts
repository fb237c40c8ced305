export type WritableCalendar = { id: string; title: string; accountName: string };

/** `startAt` and `endAt` are epoch milliseconds. */
export type CalendarEventDraft = {
  title: string;
  location: string;
  notes: string;
  startAt: number;
  endAt: number;
  isAllDay: boolean;
};

export type CalendarEvent = CalendarEventDraft & { id: string };

export type DeviceCalendar = {
  hasPermission(): Promise<boolean>;
  /** Resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  listWritableCalendars(): Promise<WritableCalendar[]>;
  listEvents(calendarId: string, startAt: number, endAt: number): Promise<CalendarEvent[]>;
  /** Updates `eventId`, or creates an event when it is null or was deleted. Resolves to the event's id. */
  saveEvent(calendarId: string, eventId: string | null, event: CalendarEventDraft): Promise<string>;
  removeEvent(eventId: string): Promise<void>;
};

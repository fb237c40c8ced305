import type { DeviceCalendar, WritableCalendar } from '../../src/platform/device-calendar';
import { type PermissionStatus, type PhoneState, type PhoneStore, resolvePermissionPrompt } from './phone-store';

const CALENDARS: WritableCalendar[] = [
  { id: 'personal', title: 'Personal', accountName: 'On this phone' },
  { id: 'family', title: 'Family', accountName: 'family@example.com' },
];

export type FakeDeviceCalendar = DeviceCalendar & {
  /** The events of every calendar, whatever the permission. */
  getAllEvents(): PhoneState['calendarEvents'];
  setPermission(calendarPermission: PermissionStatus): void;
};

export function createFakeDeviceCalendar(store: PhoneStore): FakeDeviceCalendar {
  const hasPermission = (): boolean => store.getState().calendarPermission === 'granted';
  const getAllEvents = (): PhoneState['calendarEvents'] => store.getState().calendarEvents;
  const setPermission = (calendarPermission: PermissionStatus): void => store.setState({ calendarPermission });

  function assertPermission(): void {
    if (!hasPermission()) throw new Error('Calendar permission is not granted');
  }

  return {
    getAllEvents,
    setPermission,
    hasPermission: async () => hasPermission(),
    async requestPermission() {
      setPermission(resolvePermissionPrompt(store, store.getState().calendarPermission));
      return hasPermission();
    },
    async listWritableCalendars() {
      assertPermission();
      return CALENDARS;
    },
    async listEvents(calendarId, startAt, endAt) {
      assertPermission();
      return getAllEvents().filter(
        (event) => event.calendarId === calendarId && event.endAt >= startAt && event.startAt <= endAt,
      );
    },
    async saveEvent(calendarId, eventId, draft) {
      assertPermission();
      if (!CALENDARS.some(({ id }) => id === calendarId)) throw new Error(`Unknown calendarId: ${calendarId}`);
      const id = getAllEvents().find((event) => event.id === eventId)?.id ?? crypto.randomUUID();
      const otherEvents = getAllEvents().filter((event) => event.id !== id);
      store.setState({ calendarEvents: [...otherEvents, { ...draft, id, calendarId }] });
      return id;
    },
    async removeEvent(eventId) {
      assertPermission();
      store.setState({ calendarEvents: getAllEvents().filter(({ id }) => id !== eventId) });
    },
  };
}

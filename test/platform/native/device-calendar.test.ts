import RNCalendarEvents from 'react-native-calendar-events';

import { deviceCalendar } from '../../../src/platform/native/device-calendar';
import { selectByPlatform } from './support/platform';

jest.mock('react-native-calendar-events', () => ({
  findCalendars: jest.fn(async () => [
    { id: '7', title: 'Work', source: 'alex@example.com', allowsModifications: true },
    { id: '8', title: 'Birthdays', source: 'Phone', allowsModifications: false },
  ]),
  findEventById: jest.fn(async (id) => (id === 'existing' ? { id, calendar: { id: '7' } } : null)),
  fetchAllEvents: jest.fn(),
  removeEvent: jest.fn(async () => true),
  requestPermissions: jest.fn(async () => 'restricted'),
  saveEvent: jest.fn(async () => 'saved'),
}));

const library = jest.mocked(RNCalendarEvents);
const START_DATE = '2026-03-04T13:40:00.000Z';
const END_DATE = '2026-03-04T21:10:00.000Z';
const SHIFT = {
  title: '210',
  location: 'Central',
  notes: 'marker',
  startAt: Date.parse(START_DATE),
  endAt: Date.parse(END_DATE),
  isAllDay: false,
};
const SPARE_DAY = {
  ...SHIFT,
  startAt: new Date(2026, 6, 1).getTime(),
  endAt: new Date(2026, 6, 2).getTime(),
  isAllDay: true,
};

beforeEach(() => jest.clearAllMocks());

test('only writable calendars are listed', async () => {
  expect(await deviceCalendar.listWritableCalendars()).toEqual([
    { id: '7', title: 'Work', accountName: 'alex@example.com' },
  ]);
});

test('restricted access is not a permission', async () => {
  expect(await deviceCalendar.requestPermission()).toBe(false);
});

test("a new event uses the platform's field for its body", async () => {
  await deviceCalendar.saveEvent('7', null, SHIFT);

  expect(library.saveEvent).toHaveBeenCalledWith('210', {
    calendarId: '7',
    startDate: START_DATE,
    endDate: END_DATE,
    allDay: false,
    location: 'Central',
    [selectByPlatform({ ios: 'notes', android: 'description' })]: 'marker',
  });
});

test('an existing event is updated', async () => {
  await deviceCalendar.saveEvent('7', 'existing', SHIFT);

  expect(library.saveEvent.mock.calls[0][1].id).toBe('existing');
});

test('a deleted event is created again', async () => {
  await deviceCalendar.saveEvent('7', 'deleted', SHIFT);

  expect(library.saveEvent.mock.calls[0][1]).not.toHaveProperty('id');
});

test('an unknown calendar is rejected before anything is written', async () => {
  await expect(deviceCalendar.saveEvent('99', null, SHIFT)).rejects.toThrow('"99"');

  expect(library.saveEvent).not.toHaveBeenCalled();
});

test("an all-day event covers one day in the platform's convention", async () => {
  await deviceCalendar.saveEvent('7', null, SPARE_DAY);

  expect(library.saveEvent.mock.calls[0][1]).toMatchObject(
    selectByPlatform<object>({
      ios: { startDate: new Date(2026, 6, 1).toISOString(), endDate: new Date(2026, 6, 1, 23, 59, 59).toISOString() },
      android: { startDate: '2026-07-01T00:00:00.000Z', endDate: '2026-07-02T00:00:00.000Z', timeZone: 'UTC' },
    }),
  );
});

test.each([
  ['timed', SHIFT],
  ['all-day', SPARE_DAY],
])('a saved %s event reads back unchanged', async (_kind, draft) => {
  await deviceCalendar.saveEvent('7', null, draft);
  const [title, details] = library.saveEvent.mock.calls[0];
  library.fetchAllEvents.mockResolvedValue([{ ...details, alarms: [], id: 'saved', title }]);

  const events = await deviceCalendar.listEvents('7', SHIFT.startAt, SHIFT.endAt);

  expect(library.fetchAllEvents).toHaveBeenCalledWith(START_DATE, END_DATE, ['7']);
  expect(events).toEqual([{ ...draft, id: 'saved' }]);
});

test('removing a deleted event does nothing', async () => {
  await deviceCalendar.removeEvent('deleted');

  expect(library.removeEvent).not.toHaveBeenCalled();
});

test('a removal that the calendar refuses rejects', async () => {
  library.removeEvent.mockResolvedValueOnce(false);

  await expect(deviceCalendar.removeEvent('existing')).rejects.toThrow('"existing"');
});

import type { Trip } from '../../src/domain/timetable';

/** Train 4412, daily in 2026: Central 14:02, São Bento 14:09–14:10, Harbour 15:26. */
export function createTrip(fields: Partial<Trip> = {}): Trip {
  return {
    trainNumber: '4412',
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    startDate: '2026-01-01',
    endDate: '2026-12-31',
    addedDates: [],
    removedDates: [],
    stops: [
      { station: 'Central', arrival: null, departure: 842 },
      { station: 'São Bento', arrival: 849, departure: 850 },
      { station: 'Harbour', arrival: 926, departure: null },
    ],
    ...fields,
  };
}

/** Train 529: Central 22:30, Harbour 01:43 on the next day. */
export function createNightTrip(fields: Partial<Trip> = {}): Trip {
  const stops = [
    { station: 'Central', arrival: null, departure: 1350 },
    { station: 'Harbour', arrival: 1543, departure: null },
  ];
  return createTrip({ trainNumber: '529', stops, ...fields });
}

import { addDays, countDays, DAYS_PER_WEEK, getDaysBetween, getWeekday, type IsoDate, MINUTES_PER_DAY } from './dates';

/** Public holidays remove about 4% of a service's days, and weekends about 29%. */
const MAX_REMOVED_DATE_RATIO = 0.25;

/** Times are minutes from midnight of the service day, so 1543 is 01:43 on the next day. */
export type TripStop = { station: string; arrival: number | null; departure: number | null };

/** A trip runs on `addedDates`, and on its `weekdays` within the range except on `removedDates`. Null is unbounded. */
export type ServiceDates = {
  weekdays: number[];
  startDate: IsoDate | null;
  endDate: IsoDate | null;
  addedDates: IsoDate[];
  removedDates: IsoDate[];
};

/** One variant of a train. */
export type Trip = ServiceDates & { trainNumber: string; stops: TripStop[] };

export type VariantSelection =
  | { status: 'running'; trips: Trip[] }
  /** `trips` is the variant that runs on `nearestDate`, or every variant when none has a service date. */
  | { status: 'not-running'; trips: Trip[]; nearestDate: IsoDate | null };

/** `minutes` count from midnight of the requested date, which is after `serviceDate` for last night's trains. */
export type StationCall = { trip: Trip; stop: TripStop; serviceDate: IsoDate; minutes: number };

export function runsOnDate(service: ServiceDates, date: IsoDate): boolean {
  if (service.addedDates.includes(date)) return true;
  return (
    clampToServiceRange(service, date) === date &&
    service.weekdays.includes(getWeekday(date)) &&
    !service.removedDates.includes(date)
  );
}

/** False when `weekdays` misdescribes the service: some feeds list all seven days and then remove most of the dates. */
export function hasWeeklyPattern({ weekdays, startDate, endDate, removedDates }: ServiceDates): boolean {
  if (weekdays.length === 0) return false;
  if (startDate === null || endDate === null) return true;
  const scheduledDayCount = (countDays({ startDate, endDate }) / DAYS_PER_WEEK) * weekdays.length;
  return removedDates.length <= scheduledDayCount * MAX_REMOVED_DATE_RATIO;
}

export function selectVariants(trips: Trip[], date: IsoDate): VariantSelection {
  const runningTrips = trips.filter((trip) => runsOnDate(trip, date));
  if (runningTrips.length > 0) return { status: 'running', trips: runningTrips };

  const getDistance = (candidate: IsoDate): number => Math.abs(getDaysBetween(date, candidate));
  const [nearestDate = null] = trips
    .flatMap((trip) => listServiceDatesNear(trip, date))
    // Of two dates equally near, the later one comes first.
    .sort((first, second) => getDistance(first) - getDistance(second) || getDaysBetween(first, second));
  const nearestTrips = nearestDate === null ? trips : trips.filter((trip) => runsOnDate(trip, nearestDate));
  return { status: 'not-running', trips: nearestTrips, nearestDate };
}

/** The last date that `services` cover. Null when one has no end, or none has a date. */
export function findLastServiceDate(services: readonly ServiceDates[]): IsoDate | null {
  const regularServices = services.filter((service) => service.weekdays.length > 0);
  if (regularServices.some((service) => service.endDate === null)) return null;
  const endDates = regularServices.flatMap((service) => service.endDate ?? []);
  return [...new Set([...endDates, ...services.flatMap((service) => service.addedDates)])].sort().at(-1) ?? null;
}

/** The calls of the trips that run on `date`, and those of the previous day's trips after midnight, in time order. */
export function listStationCalls(trips: readonly Trip[], station: string, date: IsoDate): StationCall[] {
  const calls = [-1, 0].flatMap((dayOffset) => {
    const serviceDate = addDays(date, dayOffset);
    return trips
      .filter((trip) => runsOnDate(trip, serviceDate))
      .flatMap((trip) =>
        trip.stops.flatMap((stop) => {
          const time = stop.departure ?? stop.arrival;
          if (stop.station !== station || time === null) return [];
          return [{ trip, stop, serviceDate, minutes: time + dayOffset * MINUTES_PER_DAY }];
        }),
      );
  });
  return calls.filter((call) => call.minutes >= 0).sort((first, second) => first.minutes - second.minutes);
}

/** Null when the first or the last stop has no time. */
export function getTripMinutes({ stops }: Trip): number | null {
  const departure = stops[0]?.departure ?? null;
  const arrival = stops.at(-1)?.arrival ?? null;
  return departure === null || arrival === null ? null : arrival - departure;
}

/** The words of `text` that contain a digit and are not clock times: "Trains 4412/1A23 at 14:02" gives 4412 and 1A23. */
export function listTrainNumberCandidates(text: string): string[] {
  const words = text.replace(/\d{1,2}:\d{2}/g, ' ').match(/[A-Za-z\d]+/g) ?? [];
  return [...new Set(words.filter((word) => /\d/.test(word)))];
}

function clampToServiceRange({ startDate, endDate }: ServiceDates, date: IsoDate): IsoDate {
  if (startDate !== null && date < startDate) return startDate;
  return endDate !== null && date > endDate ? endDate : date;
}

/** Includes the service date nearest to `date`: each removed date can postpone a weekly service by at most a week. */
function listServiceDatesNear(service: ServiceDates, date: IsoDate): IsoDate[] {
  const center = clampToServiceRange(service, date);
  const radius = DAYS_PER_WEEK * (service.removedDates.length + 1);
  const nearbyDates = Array.from({ length: 2 * radius + 1 }, (_, index) => addDays(center, index - radius));
  return [...service.addedDates, ...nearbyDates.filter((candidate) => runsOnDate(service, candidate))];
}

import type * as Api from '../../../src/api/generated/types.gen';
import { addDays, getDaysBetween } from '../../../src/domain/dates';
import { getDateAt } from '../../../src/domain/time-zone';
import { listColleagues, type ServerContext } from '../context';
import { defineRoute, HttpError, type Route } from '../route';
import { cancelOffersOfUnavailableDays } from './swap-lifecycle';
import { toColleague } from './swap-records';

/** A candidate's days on each side of the offered date, for the rest check. */
const ADJACENT_DAYS = 7;

export type FakeSharing = {
  isSwapFinderEnabled: boolean;
  feed: Api.CalendarFeed | null;
  days: Api.SharedDay[];
  uploadedAt: string | null;
};

export type SharingResource = {
  routes: Route[];
  /** The user's mutable sharing state. */
  getSharing(userId: string): FakeSharing;
};

export function createSharingResource(context: ServerContext): SharingResource {
  const { clock, sharingByUserId } = context;

  function getSharing(userId: string): FakeSharing {
    const sharing = sharingByUserId.get(userId) ?? {
      isSwapFinderEnabled: false,
      feed: null,
      days: [],
      uploadedAt: null,
    };
    sharingByUserId.set(userId, sharing);
    return sharing;
  }

  function getUploadRange(user: Api.UserResponse): Api.DateRange | null {
    const { isSwapFinderEnabled, feed } = getSharing(user.id);
    const today = getDateAt(clock.now(), user.depot.timeZone);
    if (feed !== null) return { startDate: addDays(today, -30), endDate: addDays(today, 335) };
    return isSwapFinderEnabled ? { startDate: addDays(today, -7), endDate: addDays(today, 59) } : null;
  }

  function getStatus(user: Api.UserResponse): Api.SharingStatus {
    const { isSwapFinderEnabled, feed, uploadedAt } = getSharing(user.id);
    const calendarFeedCreatedAt = feed?.createdAt ?? null;
    return { isSwapFinderEnabled, calendarFeedCreatedAt, uploadRange: getUploadRange(user), uploadedAt };
  }

  function updateSharing(user: Api.UserResponse, changes: Partial<FakeSharing>): Api.SharingStatus {
    Object.assign(getSharing(user.id), changes);
    if (getUploadRange(user) === null) sharingByUserId.delete(user.id);
    cancelOffersOfUnavailableDays(context, user.id);
    return getStatus(user);
  }

  function toCandidate(colleague: Api.UserResponse, date: string): Api.SwapCandidate | null {
    const { isSwapFinderEnabled, days, uploadedAt } = getSharing(colleague.id);
    if (!isSwapFinderEnabled || uploadedAt === null || !days.some((day) => day.date === date)) return null;
    const adjacentDays = days.filter((day) => Math.abs(getDaysBetween(date, day.date)) <= ADJACENT_DAYS);
    return { colleague: toColleague(colleague), days: adjacentDays, uploadedAt };
  }

  const routes = [
    defineRoute<Api.ListSwapCandidatesData, Api.SwapCandidate[]>('GET', '/swap-candidates', (request) =>
      listColleagues(context, request.authenticate().user).flatMap(
        (colleague) => toCandidate(colleague, request.query.date ?? '') ?? [],
      ),
    ),
    defineRoute<Api.GetSharingStatusData, Api.SharingStatus>('GET', '/sharing', ({ authenticate }) =>
      getStatus(authenticate().user),
    ),
    defineRoute<Api.SetSwapFinderConsentData, Api.SharingStatus>('PUT', '/sharing/swap-finder', (request) =>
      updateSharing(request.authenticate().user, { isSwapFinderEnabled: request.body.isEnabled }),
    ),
    defineRoute<Api.CreateCalendarFeedData, Api.CalendarFeed>('POST', '/sharing/calendar-feed', ({ authenticate }) => {
      const feed = { path: `/feeds/${crypto.randomUUID()}.ics`, createdAt: new Date(clock.now()).toISOString() };
      updateSharing(authenticate().user, { feed });
      return feed;
    }),
    defineRoute<Api.RevokeCalendarFeedData, Api.SharingStatus>('DELETE', '/sharing/calendar-feed', (request) =>
      updateSharing(request.authenticate().user, { feed: null }),
    ),
    defineRoute<Api.ReplaceSharedDaysData, Api.SharingStatus>('PUT', '/sharing/days', ({ authenticate, body }) => {
      const { user } = authenticate();
      if (getUploadRange(user) === null) throw new HttpError(409, 'sharing_disabled', 'No consent is enabled');
      return updateSharing(user, { days: body.days, uploadedAt: new Date(clock.now()).toISOString() });
    }),
  ];

  return { routes, getSharing };
}

import type { ApiClient } from './client';
import type { CalendarFeed, SharedDay, SharingStatus } from './generated/types.gen';
import { zCalendarFeed, zSharingStatus } from './generated/zod.gen';
import type { ResourceQuery } from './query-client';

export function createSharingQuery(api: ApiClient): ResourceQuery<SharingStatus> {
  return {
    queryKey: ['sharing'],
    queryFn: () => api.request({ path: '/sharing', schema: zSharingStatus }),
    staleTime: 0,
  };
}

export function putSwapFinderConsent(api: ApiClient, isEnabled: boolean): Promise<SharingStatus> {
  return api.request({ method: 'PUT', path: '/sharing/swap-finder', body: { isEnabled }, schema: zSharingStatus });
}

export function postCalendarFeed(api: ApiClient): Promise<CalendarFeed> {
  return api.request({ method: 'POST', path: '/sharing/calendar-feed', schema: zCalendarFeed });
}

export function deleteCalendarFeed(api: ApiClient): Promise<SharingStatus> {
  return api.request({ method: 'DELETE', path: '/sharing/calendar-feed', schema: zSharingStatus });
}

export function putSharedDays(api: ApiClient, days: SharedDay[]): Promise<SharingStatus> {
  return api.request({ method: 'PUT', path: '/sharing/days', body: { days }, schema: zSharingStatus });
}

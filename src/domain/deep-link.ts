import { isIsoDate, type IsoDate } from './dates';

export type DeepLink = { screen: 'day'; date: IsoDate } | { screen: 'calendar' | 'alarms' | 'swaps' };

const SCHEME = 'turnout://';

/** E.g. "turnout://day/2026-03-04" or "turnout://alarms". */
export function formatDeepLink(link: DeepLink): string {
  return link.screen === 'day' ? `${SCHEME}day/${link.date}` : `${SCHEME}${link.screen}`;
}

/** Null for a URL that names no screen. */
export function parseDeepLink(url: string): DeepLink | null {
  if (!url.startsWith(SCHEME)) return null;
  const [screen, date = ''] = url.slice(SCHEME.length).split('/');
  if (screen === 'day') return isIsoDate(date) ? { screen, date } : null;
  return screen === 'calendar' || screen === 'alarms' || screen === 'swaps' ? { screen } : null;
}

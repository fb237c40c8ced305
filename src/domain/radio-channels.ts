import { normalizeSearchText } from './text-search';

type StationChannel = { line: string; station: string; channel: string };

/**
 * The channels at each of `stations`, in the same order. Where several lines serve a station, the line that covers
 * most of `stations` applies.
 */
export function listChannelsByStop(stations: readonly string[], channels: readonly StationChannel[]): string[][] {
  const indexedChannels = channels.map((item) => ({ ...item, station: normalizeSearchText(item.station) }));
  const channelsByStop = stations
    .map(normalizeSearchText)
    .map((station) => indexedChannels.filter((item) => item.station === station));
  const countStops = (line: string): number =>
    channelsByStop.filter((items) => items.some((item) => item.line === line)).length;

  return channelsByStop.map((items) => {
    const maxStopCount = Math.max(...items.map((item) => countStops(item.line)));
    return [...new Set(items.filter((item) => countStops(item.line) === maxStopCount).map((item) => item.channel))];
  });
}

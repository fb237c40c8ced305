import type { Clock } from '../../src/platform/clock';
import type { WidgetTimelineEntry, WidgetUpdater } from '../../src/platform/widget-updater';
import type { PhoneStore } from './phone-store';

export type FakeWidgetUpdater = WidgetUpdater & {
  getTimeline(): WidgetTimelineEntry[];
  /** The entry that the home screen shows now. */
  getCurrentEntry(): WidgetTimelineEntry | null;
};

export function createFakeWidgetUpdater(store: PhoneStore, clock: Clock): FakeWidgetUpdater {
  const getTimeline = (): WidgetTimelineEntry[] => store.getState().widgetTimeline;
  return {
    getTimeline,
    updateTimeline: async (widgetTimeline) => store.setState({ widgetTimeline }),
    getCurrentEntry: () => getTimeline().findLast(({ startAt }) => startAt <= clock.now()) ?? getTimeline()[0] ?? null,
  };
}

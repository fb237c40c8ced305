import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import type { WidgetTimelineEntry, WidgetUpdater } from '../../widget-updater';
import { adapterStore } from '../key-value-store';
import { DayWidget } from './DayWidget';
import { WIDGET_NAMES } from './widget-names';

const TIMELINE_KEY = 'widgetTimeline';

function findCurrentEntry(timeline: WidgetTimelineEntry[]): WidgetTimelineEntry | null {
  const now = Date.now();
  return timeline.filter((entry) => entry.startAt <= now).at(-1) ?? timeline[0] ?? null;
}

function renderEntry(entry: WidgetTimelineEntry, { widgetName, width, height }: WidgetInfo): WidgetRepresentation {
  const content = widgetName === WIDGET_NAMES.today ? entry.today : entry.tomorrow;
  return {
    light: <DayWidget content={content} colorScheme="light" width={width} height={height} />,
    dark: <DayWidget content={content} colorScheme="dark" width={width} height={height} />,
  };
}

export const androidWidgetUpdater: WidgetUpdater = {
  async updateTimeline(timeline) {
    const entry = findCurrentEntry(timeline);
    if (entry === null) throw new Error('timeline must have at least one entry');
    await adapterStore.setItem(TIMELINE_KEY, JSON.stringify(timeline));
    for (const widgetName of Object.values(WIDGET_NAMES)) {
      await requestWidgetUpdate({ widgetName, renderWidget: (widgetInfo) => renderEntry(entry, widgetInfo) });
    }
  },
};

/** Until a timeline is stored, a widget keeps its native initial layout, which asks the user to open the app. */
export function registerAndroidWidgets(): void {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    const timelineJson = await adapterStore.getItem(TIMELINE_KEY);
    const entry = findCurrentEntry(JSON.parse(timelineJson ?? '[]') as WidgetTimelineEntry[]);
    if (entry !== null) renderWidget(renderEntry(entry, widgetInfo));
  });
}

import type { WidgetUpdater } from '../../widget-updater';
import { iosModules } from '../ios-modules';

/** ios/Shared/WidgetTimeline.swift decodes this JSON in the widget extension. */
export const iosWidgetUpdater: WidgetUpdater = {
  updateTimeline: (timeline) => iosModules.TurnoutWidgets.updateTimeline(JSON.stringify(timeline)),
};

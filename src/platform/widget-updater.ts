/** Colours are "#RRGGBB". */
export type WidgetColors = { background: string; text: string };

/** One widget's translated content. An empty string hides its line. */
export type WidgetContent = {
  /** "Today" or "Tomorrow". */
  heading: string;
  dateText: string;
  code: string;
  /** The start time, or a word such as "Rest". */
  headline: string;
  place: string;
  footer: string;
  accessibilityLabel: string;
  url: string;
  light: WidgetColors;
  dark: WidgetColors;
};

/** Shown from `startAt` (epoch ms, a midnight in the depot's zone) until the next entry starts. */
export type WidgetTimelineEntry = { startAt: number; today: WidgetContent; tomorrow: WidgetContent };

export type WidgetUpdater = {
  /** Stores `timeline`, which is in ascending order, and redraws the widgets. The last entry never ends. */
  updateTimeline(timeline: WidgetTimelineEntry[]): Promise<void>;
};

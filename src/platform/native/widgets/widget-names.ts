/** The names of the provider classes in android/app/src/main/java/app/turnout/widgets. */
export const WIDGET_NAMES = { today: 'TodayWidget', tomorrow: 'TomorrowWidget' };

import { t } from 'i18next';

import { addDays, getRangeFrom, type IsoDate } from '../../domain/dates';
import { formatDeepLink } from '../../domain/deep-link';
import { isDayUnconfirmed, resolveDays } from '../../domain/resolve-days';
import type { ActualDay, CalendarInputs, ResolvedDay } from '../../domain/resolved-day';
import { isEndOnNextDay, isTimedRotation } from '../../domain/rotation';
import { getDateAt, toInstant } from '../../domain/time-zone';
import type { WidgetColors, WidgetContent, WidgetTimelineEntry } from '../../platform/widget-updater';
import { formatDate } from '../../shared/i18n/format-date';
import { joinDetails } from '../../shared/i18n/join-details';
import { getDayColors } from '../../shared/rotation/day-colors';
import { describeDay, getDayCode, hasOwnSpareCode } from '../../shared/rotation/day-texts';
import { type Colors, darkColors, lightColors } from '../../shared/theme/colors';

const WIDGET_HORIZON_DAYS = 60;

type DayContent = Omit<WidgetContent, 'heading'>;
type ServiceTexts = Pick<WidgetContent, 'code' | 'headline' | 'place' | 'footer'>;

/** Prepares the data of the Android and iOS widgets. `inputs` is null when nobody is signed in. */
export function buildWidgetTimeline(inputs: CalendarInputs | null, now: number): WidgetTimelineEntry[] {
  if (inputs === null) return [createMessageEntry(now, 'signedOut')];

  const today = getDateAt(now, inputs.timeZone);
  const getMidnight = (dayOffset: number): number => toInstant(addDays(today, dayOffset), '00:00', inputs.timeZone);
  const contents = resolveDays(inputs, getRangeFrom(today, WIDGET_HORIZON_DAYS + 1)).map(createDayContent);
  const dayEntries = contents.flatMap((content, index) => {
    const nextContent = contents[index + 1];
    return nextContent === undefined ? [] : createEntry(getMidnight(index), content, nextContent);
  });
  return [...dayEntries, createMessageEntry(getMidnight(WIDGET_HORIZON_DAYS), 'outOfDate')];
}

function createEntry(startAt: number, today: DayContent, tomorrow: DayContent): WidgetTimelineEntry {
  return {
    startAt,
    today: addHeading(today, t('dates.today')),
    tomorrow: addHeading(tomorrow, t('dates.tomorrow')),
  };
}

function addHeading(content: DayContent, heading: string): WidgetContent {
  return { ...content, heading, accessibilityLabel: `${heading}, ${content.accessibilityLabel}` };
}

/** The last entry of a timeline never ends, so it shows no date. */
function createMessageEntry(startAt: number, state: 'signedOut' | 'outOfDate'): WidgetTimelineEntry {
  const texts = getMessageTexts(state);
  const content: DayContent = {
    ...texts,
    ...getColorSchemes({ kind: 'unscheduled' }),
    dateText: '',
    accessibilityLabel: texts.footer,
    url: formatDeepLink({ screen: 'calendar' }),
  };
  return createEntry(startAt, content, content);
}

function createDayContent({ date, actual, planned, override }: ResolvedDay): DayContent {
  const texts = getServiceTexts(actual);
  const remark = isDayUnconfirmed({ planned, override }) ? t('alarms:state.unconfirmed') : '';
  return {
    ...texts,
    ...getColorSchemes(actual),
    footer: joinDetails([texts.footer, remark]),
    dateText: formatDate(date),
    accessibilityLabel: describeDay(date, actual, { remarks: [texts.place, remark] }),
    url: getDayUrl(date, actual),
  };
}

function getDayUrl(date: IsoDate, day: ActualDay): string {
  return formatDeepLink(day.kind === 'unscheduled' ? { screen: 'calendar' } : { screen: 'day', date });
}

function getServiceTexts(day: ActualDay): ServiceTexts {
  switch (day.kind) {
    case 'shift': {
      const { code, startTime, startPlace, endTime } = day.rotation;
      const footerKey =
        isTimedRotation(day.rotation) && isEndOnNextDay(day.rotation) ? 'widgets:endsNextDay' : 'widgets:ends';
      return { code, headline: startTime ?? '', place: startPlace, footer: t(footerKey, { time: endTime }) };
    }
    case 'spare': {
      const code = hasOwnSpareCode(day.rotation) ? day.rotation.code : '';
      return { code, headline: t('rotation.spare'), place: day.rotation.startPlace, footer: t('rotation.noTimes') };
    }
    case 'absence':
      return { code: getDayCode(day), headline: t('rotation.absence'), place: '', footer: day.absence.label };
    case 'rest':
    case 'holiday':
      return { code: '', headline: getDayCode(day), place: '', footer: t('widgets:noService') };
    case 'unscheduled':
      return getMessageTexts('noSchedule');
  }
}

function getMessageTexts(state: 'signedOut' | 'outOfDate' | 'noSchedule'): ServiceTexts {
  return { code: '', headline: t(`widgets:${state}.headline`), place: '', footer: t(`widgets:${state}.footer`) };
}

function getColorSchemes(day: ActualDay): Pick<WidgetContent, 'light' | 'dark'> {
  function getWidgetColors(colors: Colors): WidgetColors {
    const { background, text } = getDayColors(colors, day);
    return { background, text };
  }
  return { light: getWidgetColors(lightColors), dark: getWidgetColors(darkColors) };
}

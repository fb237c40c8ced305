import i18next from 'i18next';

import { addMinutes, type IsoDate } from '../../domain/dates';
import type { LimitViolation } from '../../domain/limit-violations';
import type { RestPeriod } from '../../domain/rest';
import { getClockTimeAt, getDateAt } from '../../domain/time-zone';
import { formatDate, formatDateRange } from '../i18n/format-date';
import { formatDuration } from '../i18n/format-number';

/** `message` continues the sentence that `title` opens. */
export type WarningText = { title: string; message: string };

/** "recorded" describes the calendar as it is, and "proposed" a change that is not saved yet. */
export type DayCheckVariant = 'recorded' | 'proposed';

type ConflictContext = { date: IsoDate; timeZone: string; variant?: DayCheckVariant };

/** As seen from `date`: "Only 7 h rest", "before 101 on Thu at 06:00. Your minimum is 12 h." */
export function describeConflict(
  conflict: RestPeriod,
  { date, timeZone, variant = 'recorded' }: ConflictContext,
): WarningText {
  const shortKey = variant === 'proposed' ? 'proposedShort' : 'short';
  const title = i18next.t(`limits:conflict.${conflict.status === 'overlap' ? 'overlap' : shortKey}`, {
    duration: formatDuration(Math.abs(conflict.minutes)),
  });
  const duration = formatDuration(conflict.minimumMinutes);
  const earliestStartAt = addMinutes(conflict.previous.endAt, conflict.minimumMinutes);
  const requirement =
    variant === 'proposed'
      ? i18next.t('limits:conflict.earliestStart', { duration, ...formatInstant(earliestStartAt, timeZone) })
      : i18next.t('limits:conflict.minimum', { duration });
  return { title, message: `${describeOtherShift(conflict, date, timeZone)} ${requirement}` };
}

/** "A shift of 13 h.", "Your limit is 12 h." */
export function describeViolation({ kind, unit, dates, figure, limit }: LimitViolation): WarningText {
  const formatFigure = unit === 'minutes' ? formatDuration : String;
  const [startDate] = dates;
  const range = startDate === undefined ? '' : formatDateRange({ startDate, endDate: dates.at(-1) ?? startDate });
  return {
    title: i18next.t(`limits:violation.${kind}`, { figure: formatFigure(figure), range }),
    message: i18next.t(`limits:violation.${kind === 'weekly-rest' ? 'minimum' : 'maximum'}`, {
      limit: formatFigure(limit),
    }),
  };
}

function describeOtherShift({ status, previous, next }: RestPeriod, date: IsoDate, timeZone: string): string {
  const isOtherShiftLater = previous.date === date;
  const { code } = isOtherShiftLater ? next.rotation : previous.rotation;
  const values = {
    code: code ? i18next.t('limits:conflict.namedShift', { code }) : i18next.t('limits:conflict.unnamedShift'),
    ...formatInstant(isOtherShiftLater ? next.startAt : previous.endAt, timeZone),
  };
  if (status === 'overlap') {
    return i18next.t(`limits:conflict.${isOtherShiftLater ? 'overlapNext' : 'overlapPrevious'}`, values);
  }
  return i18next.t(`limits:conflict.${isOtherShiftLater ? 'before' : 'after'}`, values);
}

function formatInstant(instant: number, timeZone: string): { weekday: string; time: string } {
  return { weekday: formatDate(getDateAt(instant, timeZone), 'weekday'), time: getClockTimeAt(instant, timeZone) };
}

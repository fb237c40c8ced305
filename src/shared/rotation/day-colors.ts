import { getTimeOfDayBand, isTimedRotation } from '../../domain/rotation';
import type { ColorPair, Colors } from '../theme/colors';
import type { DisplayDay } from './display-day';

/** `border` is null for a day that is not outlined. */
export type DayColors = ColorPair & { border: string | null };

export function getDayColors(colors: Colors, day: DisplayDay): DayColors {
  switch (day.kind) {
    case 'shift':
    case 'spare':
      return isTimedRotation(day.rotation)
        ? { ...colors.rotation[getTimeOfDayBand(day.rotation.startTime)], border: null }
        : { background: colors.background.screen, text: colors.text.primary, border: colors.text.secondary };
    case 'unscheduled':
      return { background: colors.background.screen, text: colors.text.secondary, border: null };
    default:
      return { ...colors.rotation[day.kind], border: null };
  }
}

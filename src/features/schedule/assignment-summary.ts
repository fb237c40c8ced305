import { t } from 'i18next';

import { getLaterDate, type IsoDate } from '../../domain/dates';
import { createPlanLookup } from '../../domain/planned-days';
import { isTimedRotation, type Rotation } from '../../domain/rotation';
import type { ScheduleAssignment, ScheduleVersion } from '../../domain/schedule';
import { formatDate } from '../../shared/i18n/format-date';

/** A sentence to check against the printed roster: "Week 3: today you work 210 at 13:40." */
export function summarizeAssignment(
  assignment: ScheduleAssignment,
  scheduleVersions: readonly ScheduleVersion[],
  { assignments, today }: { assignments: readonly ScheduleAssignment[]; today: IsoDate },
): string {
  const date = getSummaryDate(assignment, assignments, today);
  const plannedDay = createPlanLookup({ assignments: [assignment], scheduleVersions })(date);
  if (plannedDay === null) return '';
  const { rotation, weekIndex } = plannedDay;
  return t(`schedule:setup.summary.${getRotationKind(rotation)}`, {
    week: weekIndex + 1,
    day: date === today ? t('schedule:setup.today') : t('schedule:setup.onDate', { date: formatDate(date, 'short') }),
    code: rotation.code,
    time: rotation.startTime ?? '',
  });
}

/** The first day from `today` on that `assignment` covers, or its anchor date when a later change has ended it. */
function getSummaryDate(
  assignment: ScheduleAssignment,
  assignments: readonly ScheduleAssignment[],
  today: IsoDate,
): IsoDate {
  const hasEnded = assignments
    .slice(1)
    .some(({ id, validFrom }) => id !== assignment.id && assignment.validFrom < validFrom && validFrom <= today);
  return hasEnded ? assignment.anchorDate : getLaterDate(assignment.validFrom, today);
}

function getRotationKind(rotation: Rotation): 'rest' | 'shift' | 'spare' {
  if (rotation.isRestDay) return 'rest';
  return isTimedRotation(rotation) ? 'shift' : 'spare';
}

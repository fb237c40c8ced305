import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findNextAssignment, listObsoleteAssignments, type PendingAssignment } from '../../domain/assignments';
import type { ScheduleAssignment } from '../../domain/schedule';
import { formatDate } from '../../shared/i18n/format-date';
import { Banner } from '../../shared/ui/Banner';

type LaterAssignmentsBannerProps = { assignments: readonly ScheduleAssignment[]; pending: PendingAssignment };

/** Names the later assignments that saving `pending` deletes, and the one that ends it. */
export function LaterAssignmentsBanner({ assignments, pending }: LaterAssignmentsBannerProps): ReactElement | null {
  const { t } = useTranslation('schedule');
  const next = findNextAssignment(assignments, pending);

  function describeAssignment(key: 'laterReplaced' | 'laterKept', assignment: ScheduleAssignment): string {
    return t(`setup.${key}`, { name: assignment.scheduleName, date: formatDate(assignment.validFrom, 'dayMonthYear') });
  }

  const sentences = listObsoleteAssignments(assignments, pending).map((obsolete) =>
    describeAssignment('laterReplaced', obsolete),
  );
  if (next !== null) sentences.push(describeAssignment('laterKept', next));
  return sentences.length === 0 ? null : <Banner variant="info" message={sentences.join(' ')} />;
}

import type { TFunction } from 'i18next';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays, type IsoDate } from '../../domain/dates';
import type { ScheduleAssignment } from '../../domain/schedule';
import { formatDate, formatDateRange } from '../../shared/i18n/format-date';
import { useRootNavigation } from '../../shared/navigation/routes';
import { Badge } from '../../shared/ui/Badge';
import { ListRow } from '../../shared/ui/ListRow';
import { type Option, OptionSheet } from '../../shared/ui/OptionSheet';
import { useRunWrite } from '../../shared/ui/use-run-write';
import { useUndoToast } from '../../shared/ui/use-undo-toast';
import { useAccount } from '../../state/context';
import { deleteAssignment, restoreAssignment } from '../../state/schedule-actions';

type AssignmentRowProps = {
  assignment: ScheduleAssignment;
  isFirst: boolean;
  isCurrent: boolean;
  /** The date on which the next assignment starts. */
  nextValidFrom: IsoDate | null;
};

export function AssignmentRow({ assignment, isFirst, isCurrent, nextValidFrom }: AssignmentRowProps): ReactElement {
  const { t } = useTranslation(['schedule', 'common']);
  const account = useAccount();
  const navigation = useRootNavigation();
  const runWrite = useRunWrite();
  const showUndoToast = useUndoToast();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const isOnlyAssignment = isFirst && nextValidFrom === null;
  const period = describePeriod(t, isFirst ? null : assignment.validFrom, nextValidFrom && addDays(nextValidFrom, -1));
  const anchor = t('history.anchor', {
    week: assignment.anchorWeekIndex + 1,
    date: formatDate(assignment.anchorDate, 'dayMonthYear'),
  });
  const options: Option<'correct' | 'remove'>[] = [
    { value: 'correct', icon: 'edit', label: t('setup.title.correct') },
    {
      value: 'remove',
      icon: 'delete',
      variant: 'danger',
      label: t('common:actions.remove'),
      subtitle: t(isFirst ? 'history.removeFirstHint' : 'history.removeHint'),
    },
  ];

  function openCorrection(): void {
    navigation.navigate('ScheduleSetup', { mode: 'correct', assignmentId: assignment.id });
  }

  async function removeWithUndo(): Promise<void> {
    await deleteAssignment(account, assignment);
    showUndoToast(t('history.removed'), () => restoreAssignment(account, assignment));
  }

  return (
    <>
      <ListRow
        title={assignment.scheduleName}
        subtitle={period === null ? anchor : `${period}\n${anchor}`}
        value={isCurrent ? <Badge label={t('history.current')} /> : undefined}
        onPress={isOnlyAssignment ? openCorrection : () => setIsMenuOpen(true)}
      />
      <OptionSheet
        isVisible={isMenuOpen}
        title={assignment.scheduleName}
        options={options}
        onSelect={(action) => (action === 'correct' ? openCorrection() : runWrite(removeWithUndo))}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}

/** A null date is an open end. Null when both ends are open. */
function describePeriod(
  t: TFunction<['schedule', 'common']>,
  startDate: IsoDate | null,
  endDate: IsoDate | null,
): string | null {
  if (startDate !== null && endDate !== null) return formatDateRange({ startDate, endDate }, 'dayMonthYear');
  if (startDate !== null) return t('history.from', { date: formatDate(startDate, 'dayMonthYear') });
  return endDate && t('history.until', { date: formatDate(endDate, 'dayMonthYear') });
}

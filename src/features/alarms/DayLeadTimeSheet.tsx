import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlannedAlarm } from '../../domain/alarms';
import { addMinutes } from '../../domain/dates';
import { getClockTimeAt, getDateAt } from '../../domain/time-zone';
import { formatDate } from '../../shared/i18n/format-date';
import { formatDuration } from '../../shared/i18n/format-number';
import { Button } from '../../shared/ui/Button';
import { useToast } from '../../shared/ui/Toast';
import { useRunWrite } from '../../shared/ui/use-run-write';
import { updateAlarmSetting } from '../../state/alarm-actions';
import { useNow } from '../../state/clock-hooks';
import { useAccount, useAccountState } from '../../state/context';
import { selectTimeZone } from '../../state/selectors';
import { LeadTimeSheet } from './LeadTimeSheet';

type DayLeadTimeSheetProps = { alarm: PlannedAlarm; onClose: () => void; children?: ReactNode };

/** Sets one day's own lead time. Confirming it also switches that day's alarm on. */
export function DayLeadTimeSheet({ alarm, onClose, children }: DayLeadTimeSheetProps): ReactElement {
  const { t } = useTranslation('alarms');
  const account = useAccount();
  const timeZone = useAccountState(selectTimeZone);
  const defaultLeadMinutes = useAccountState((state) => state.settings.defaultLeadMinutes);
  const now = useNow();
  const runWrite = useRunWrite();
  const showToast = useToast();

  function describeFireTime(leadMinutes: number): string {
    const fireAt = addMinutes(alarm.startAt, -leadMinutes);
    const time = getClockTimeAt(fireAt, timeZone);
    if (fireAt <= now) return t('day.wouldBePassed', { time });
    return t(getDateAt(fireAt, timeZone) < alarm.date ? 'day.ringsDayBefore' : 'day.ringsAt', { time });
  }

  function saveLeadTime(leadMinutes: number): void {
    runWrite(async () => {
      const customLeadMinutes = leadMinutes === defaultLeadMinutes ? null : leadMinutes;
      await updateAlarmSetting(account, alarm.date, { isEnabled: true, leadMinutes: customLeadMinutes });
      showToast(describeFireTime(leadMinutes));
    });
  }

  function restoreDefault(): void {
    onClose();
    saveLeadTime(defaultLeadMinutes);
  }

  return (
    <LeadTimeSheet
      isVisible
      title={formatDate(alarm.date)}
      value={alarm.leadMinutes}
      describeValue={describeFireTime}
      onChange={saveLeadTime}
      onClose={onClose}
    >
      {alarm.hasCustomLead && (
        <Button
          variant="secondary"
          label={t('day.useDefault', { duration: formatDuration(defaultLeadMinutes) })}
          onPress={restoreDefault}
        />
      )}
      {children}
    </LeadTimeSheet>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlannedAlarm } from '../../domain/alarms';
import { getClockTimeAt } from '../../domain/time-zone';
import { describeMissedAlarm } from '../../services/alarms/alarm-notifications';
import { cancelSnooze, synchronizeAlarms } from '../../services/alarms/alarm-sync';
import { reportError } from '../../services/report-error';
import { Banner } from '../../shared/ui/Banner';
import { useRunWrite } from '../../shared/ui/use-run-write';
import { useNow } from '../../state/clock-hooks';
import { useAccount, useAccountState } from '../../state/context';
import { selectTimeZone } from '../../state/selectors';
import { type BlockingCheck, findBlockingCheck } from './readiness';
import { useCheckAction } from './use-alarm-actions';
import { useAlarmStatus } from './use-alarms';

export function AlarmBanners({ alarms }: { alarms: PlannedAlarm[] }): ReactElement {
  const { t } = useTranslation('alarms');
  const { permissions, missedAlarmIds } = useAlarmStatus();
  const timeZone = useAccountState(selectTimeZone);
  const blockingCheck = findBlockingCheck(permissions);
  const missedAlarms = alarms.filter(({ id, status }) => status === 'passed' && missedAlarmIds.has(id));
  return (
    <>
      {blockingCheck && <BlockedBanner check={blockingCheck} />}
      <AlarmFailureBanner />
      {missedAlarms.map((alarm) => (
        <Banner
          key={alarm.id}
          icon="alarm_off"
          title={t('missed.title')}
          message={describeMissedAlarm(alarm, timeZone)}
        />
      ))}
      <SnoozeBanner />
    </>
  );
}

export function AlarmFailureBanner(): ReactElement | null {
  const { t } = useTranslation(['alarms', 'common']);
  const account = useAccount();
  if (!useAlarmStatus().hasFailed) return null;
  return (
    <Banner
      variant="danger"
      title={t('failure.title')}
      message={t('failure.message')}
      action={{ label: t('common:actions.retry'), onPress: () => void synchronizeAlarms(account).catch(reportError) }}
    />
  );
}

function BlockedBanner({ check }: { check: BlockingCheck }): ReactElement {
  const { t } = useTranslation('alarms');
  const action = useCheckAction(check);
  const isUndetermined = useAlarmStatus().permissions?.notifications === 'undetermined';
  const message = t(`blocked.${isUndetermined ? 'undetermined' : check.name}`);
  return <Banner icon="notifications_off" title={t('blocked.title')} message={message} action={action} />;
}

function SnoozeBanner(): ReactElement | null {
  const { t } = useTranslation('alarms');
  const account = useAccount();
  const timeZone = useAccountState(selectTimeZone);
  const { snooze } = useAlarmStatus();
  const now = useNow();
  const runWrite = useRunWrite();
  if (snooze === null || snooze.fireAt <= now) return null;
  return (
    <Banner
      variant="info"
      icon="snooze"
      title={t('snooze.title')}
      message={t('snooze.message', { time: getClockTimeAt(snooze.fireAt, timeZone) })}
      action={{ label: t('snooze.cancel'), onPress: () => runWrite(() => cancelSnooze(account, snooze.id)) }}
    />
  );
}

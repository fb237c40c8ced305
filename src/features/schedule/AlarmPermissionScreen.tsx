import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { requestAlarmPermission } from '../../services/alarms/alarm-permission';
import { formatDuration } from '../../shared/i18n/format-number';
import type { RootScreenProps } from '../../shared/navigation/routes';
import { Button } from '../../shared/ui/Button';
import { EmptyState } from '../../shared/ui/EmptyState';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { Screen } from '../../shared/ui/Screen';
import { useRunWrite } from '../../shared/ui/use-run-write';
import { useAccount, useAccountState } from '../../state/context';
import { FirstAlarmCard } from './FirstAlarmCard';

/** Explains the system's notification prompt, which iOS shows only once. */
export function AlarmPermissionScreen({ navigation }: RootScreenProps<'AlarmPermission'>): ReactElement {
  const { t } = useTranslation('schedule');
  const account = useAccount();
  const runWrite = useRunWrite();
  const leadMinutes = useAccountState((state) => state.settings.defaultLeadMinutes);
  const closeScreen = (): void => navigation.popTo('Tabs');

  async function enableAlarms(): Promise<void> {
    await requestAlarmPermission(account);
    closeScreen();
  }

  const footer = (
    <>
      <Button label={t('permission.allow')} onPress={() => runWrite(enableAlarms)} />
      <Button variant="text" label={t('permission.later')} onPress={closeScreen} />
    </>
  );
  return (
    <Screen hasTopInset footer={footer}>
      <EmptyState icon="notifications_active" title={t('permission.title')} message={t('permission.message')} />
      <FirstAlarmCard />
      <RowGroup>
        <ListRow
          icon="alarm"
          title={t('permission.alarmTitle')}
          subtitle={t('permission.alarmMessage', { leadTime: formatDuration(leadMinutes) })}
        />
        <ListRow icon="bedtime" title={t('permission.restTitle')} subtitle={t('permission.restMessage')} />
        <ListRow icon="swap_horiz" title={t('permission.changesTitle')} subtitle={t('permission.changesMessage')} />
      </RowGroup>
    </Screen>
  );
}

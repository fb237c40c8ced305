import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ALARM_HORIZON_DAYS } from '../../domain/alarms';
import type { AlarmPermissionStatus } from '../../platform/scheduler';
import { spacing } from '../../shared/theme/tokens';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { Footnote } from '../../shared/ui/Footnote';
import { Icon, type IconName } from '../../shared/ui/Icon';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { Screen } from '../../shared/ui/Screen';
import { SectionHeader } from '../../shared/ui/SectionHeader';
import { Text } from '../../shared/ui/Text';
import { AlarmFailureBanner } from './AlarmBanners';
import { findBlockingCheck, listReadinessChecks, type ReadinessCheck } from './readiness';
import { ReadinessHeader } from './ReadinessSummary';
import { useCheckAction, useOpenSystemSettings, useStartTestAlarm } from './use-alarm-actions';
import { useAlarmStatus } from './use-alarms';

const PROBLEM_ICONS: Record<ReadinessCheck['name'], IconName> = {
  notifications: 'notifications_off',
  exactAlarms: 'timer',
  alarmSound: 'volume_off',
  battery: 'battery_alert',
};

export function AlarmReadinessScreen(): ReactElement {
  const { t } = useTranslation('alarms');
  const { permissions } = useAlarmStatus();
  const startTestAlarm = useStartTestAlarm();

  const isBlocked = findBlockingCheck(permissions) !== null;
  return (
    <Screen footer={!isBlocked && <Button icon="alarm" label={t('test.action')} onPress={startTestAlarm} />}>
      <ReadinessHeader />
      <AlarmFailureBanner />
      {permissions && <CheckSections permissions={permissions} />}
      <Footnote>{t('readiness.horizon', { count: ALARM_HORIZON_DAYS })}</Footnote>
    </Screen>
  );
}

function CheckSections({ permissions }: { permissions: AlarmPermissionStatus }): ReactElement {
  const { t } = useTranslation('alarms');
  const openSystemSettings = useOpenSystemSettings();
  const checks = listReadinessChecks(permissions);
  const failedChecks = checks.filter(({ isPassed }) => !isPassed);
  const passedChecks = checks.filter(({ isPassed }) => isPassed);
  const soundTopic = permissions.isSubjectToSilentSwitch ? 'silentSwitch' : 'volume';
  const linkIcon = <Icon name="open_in_new" size={18} color="secondary" />;

  return (
    <>
      {failedChecks.length > 0 && <SectionHeader title={t('readiness.needsAttention')} />}
      {failedChecks.map((check) => (
        <FailedCheckCard key={check.name} check={check} />
      ))}
      <SectionHeader title={t('readiness.beforeBed')} />
      <RowGroup>
        <ListRow
          role="link"
          icon="volume_up"
          title={t(`readiness.${soundTopic}.title`)}
          subtitle={t(`readiness.${soundTopic}.problem`)}
          hasChevron={false}
          trailing={linkIcon}
          onPress={() => openSystemSettings('sound')}
        />
      </RowGroup>
      {passedChecks.length > 0 && <SectionHeader title={t('readiness.passedChecks')} />}
      <RowGroup>
        {passedChecks.map(({ name, settingsPage }) => (
          <ListRow
            key={name}
            role="link"
            icon="check_circle-fill"
            title={t(`readiness.${name}.title`)}
            subtitle={t(`readiness.${name}.passed`)}
            hasChevron={false}
            trailing={linkIcon}
            onPress={() => openSystemSettings(settingsPage)}
          />
        ))}
      </RowGroup>
    </>
  );
}

function FailedCheckCard({ check }: { check: ReadinessCheck }): ReactElement {
  const { t } = useTranslation('alarms');
  const action = useCheckAction(check);
  const title = t(`readiness.${check.name}.title`);
  return (
    <Card style={styles.card}>
      <Icon name={PROBLEM_ICONS[check.name]} size={22} color="warning" />
      <View style={styles.cardContent}>
        <Text weight="semibold">{title}</Text>
        <Text variant="caption" color="secondary">
          {t(`readiness.${check.name}.problem`)}
        </Text>
        <Button {...action} size="small" aria-label={`${action.label}, ${title}`} style={styles.action} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md },
  cardContent: { flex: 1, gap: spacing.xs },
  action: { alignSelf: 'flex-start', marginTop: spacing.sm, paddingHorizontal: spacing.lg },
});

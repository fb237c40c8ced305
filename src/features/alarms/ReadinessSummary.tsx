import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDate } from '../../shared/i18n/format-date';
import { useRootNavigation } from '../../shared/navigation/routes';
import { spacing } from '../../shared/theme/tokens';
import { Icon, type IconName } from '../../shared/ui/Icon';
import { IconCircle } from '../../shared/ui/IconCircle';
import { ListRow } from '../../shared/ui/ListRow';
import { Text } from '../../shared/ui/Text';
import { getReadiness, type Readiness } from './readiness';
import { useAlarmStatus } from './use-alarms';

type Appearance = { icon: IconName; color: 'accent' | 'warning' | 'danger' };

const APPEARANCES: Record<Readiness, Appearance> = {
  checking: { icon: 'hourglass_empty', color: 'accent' },
  ready: { icon: 'check_circle', color: 'accent' },
  atRisk: { icon: 'battery_alert', color: 'warning' },
  failed: { icon: 'error', color: 'danger' },
  blocked: { icon: 'alarm_off', color: 'warning' },
};

function useReadinessSummary(): Appearance & { title: string; subtitle: string | undefined } {
  const { t } = useTranslation('alarms');
  const status = useAlarmStatus();
  const readiness = getReadiness(status);
  const { lastScheduledDate } = status;

  function getSubtitle(): string | undefined {
    if (readiness === 'checking') return undefined;
    if (readiness === 'blocked') return t('readiness.blockedHint');
    if (lastScheduledDate !== null) return t('readiness.setUntil', { date: formatDate(lastScheduledDate) });
    return t(readiness === 'failed' ? 'readiness.nextNotSet' : 'readiness.noneSet');
  }

  if (readiness === 'ready' && lastScheduledDate === null) {
    return { icon: 'alarm_off', color: 'accent', title: t('readiness.noneSet'), subtitle: t('readiness.noneSetHint') };
  }
  return { ...APPEARANCES[readiness], title: t(`readiness.summary.${readiness}`), subtitle: getSubtitle() };
}

export function ReadinessRow(): ReactElement {
  const navigation = useRootNavigation();
  const { icon, color, title, subtitle } = useReadinessSummary();
  return (
    <ListRow
      leading={<Icon name={icon} size={22} color={color} />}
      title={title}
      subtitle={subtitle}
      onPress={() => navigation.navigate('AlarmReadiness')}
    />
  );
}

export function ReadinessHeader(): ReactElement {
  const { icon, color, title, subtitle } = useReadinessSummary();
  return (
    <View style={styles.header}>
      <IconCircle icon={icon} size="large" variant={color} />
      <Text role="heading" variant="subtitle" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="secondary" align="center">
        {subtitle}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  title: { marginTop: spacing.xs },
});

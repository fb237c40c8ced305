import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../shared/theme/tokens';
import { ListRow } from '../../shared/ui/ListRow';
import { OptionSheet } from '../../shared/ui/OptionSheet';
import { Text } from '../../shared/ui/Text';
import { useToast } from '../../shared/ui/Toast';
import { useRunWrite } from '../../shared/ui/use-run-write';
import { useAccount, useAccountState } from '../../state/context';
import { updateSettings } from '../../state/settings-actions';

const OFF_VALUE = 'off';
const REMINDER_TIMES = ['17:00', '18:00', '19:00', '20:00', '21:00', '22:00'];

export function EveningReminderRow(): ReactElement {
  const { t } = useTranslation(['alarms', 'common']);
  const account = useAccount();
  const reminderTime = useAccountState((state) => state.settings.eveningReminderTime);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const runWrite = useRunWrite();
  const showToast = useToast();
  const offLabel = t('common:status.off');

  function saveReminderTime(value: string): void {
    runWrite(async () => {
      await updateSettings(account, { eveningReminderTime: value === OFF_VALUE ? null : value });
      showToast(value === OFF_VALUE ? t('evening.disabled') : t('evening.enabled', { time: value }));
    });
  }

  return (
    <>
      <ListRow
        icon="bedtime"
        title={t('evening.title')}
        value={reminderTime ?? offLabel}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('evening.title')}
        header={
          <Text color="secondary" style={styles.description}>
            {t('evening.description')}
          </Text>
        }
        options={[
          { value: OFF_VALUE, label: offLabel },
          ...REMINDER_TIMES.map((time) => ({ value: time, label: time })),
        ]}
        value={reminderTime ?? OFF_VALUE}
        onSelect={saveReminderTime}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  description: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});

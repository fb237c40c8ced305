import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../shared/ui/BottomSheet';
import { Stepper } from '../../shared/ui/Stepper';
import { Text } from '../../shared/ui/Text';
import { useToast } from '../../shared/ui/Toast';
import { useRunWrite } from '../../shared/ui/use-run-write';
import { useAccount, useAccountState } from '../../state/context';
import { updateSettings } from '../../state/settings-actions';
import { useEntitlementDays } from './use-leave-balance';

/** Where the stepper starts before the user has set an entitlement. */
const SUGGESTED_ENTITLEMENT_DAYS = 22;
const MAX_ENTITLEMENT_DAYS = 120;

export function EntitlementSheet({ year, onClose }: { year: number; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['holidays', 'common']);
  const account = useAccount();
  const runWrite = useRunWrite();
  const showToast = useToast();
  const entitlements = useAccountState((state) => state.settings.leaveEntitlements);
  const [dayCount, setDayCount] = useState(useEntitlementDays(year) ?? SUGGESTED_ENTITLEMENT_DAYS);

  async function saveEntitlement(): Promise<void> {
    onClose();
    await updateSettings(account, { leaveEntitlements: { ...entitlements, [year]: dayCount } });
    showToast(t('common:status.saved'));
  }

  return (
    <BottomSheet
      isVisible
      title={t('entitlement.title', { year })}
      action={{ label: t('common:actions.save'), onPress: () => runWrite(saveEntitlement) }}
      onClose={onClose}
    >
      <Stepper
        label={t('entitlement.label')}
        value={dayCount}
        min={0}
        max={MAX_ENTITLEMENT_DAYS}
        formatValue={(count) => t('common:dates.dayCount', { count })}
        onChange={setDayCount}
      />
      <Text variant="caption" color="secondary">
        {t('entitlement.hint')}
      </Text>
    </BottomSheet>
  );
}

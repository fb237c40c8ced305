import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDuration } from '../../shared/i18n/format-number';
import { ListRow } from '../../shared/ui/ListRow';
import { useToast } from '../../shared/ui/Toast';
import { useRunWrite } from '../../shared/ui/use-run-write';
import { useAccount, useAccountState } from '../../state/context';
import { updateSettings } from '../../state/settings-actions';
import { LeadTimeSheet } from './LeadTimeSheet';

/** The default lead time. Among other settings its title says that it concerns alarms. */
export function LeadTimeRow({ variant = 'settings' }: { variant?: 'settings' | 'alarms' }): ReactElement {
  const { t } = useTranslation('alarms');
  const account = useAccount();
  const leadMinutes = useAccountState((state) => state.settings.defaultLeadMinutes);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const runWrite = useRunWrite();
  const showToast = useToast();

  function saveLeadTime(defaultLeadMinutes: number): void {
    runWrite(async () => {
      await updateSettings(account, { defaultLeadMinutes });
      showToast(t('lead.saved', { duration: formatDuration(defaultLeadMinutes) }));
    });
  }

  return (
    <>
      <ListRow
        icon="alarm"
        title={t(variant === 'settings' ? 'lead.settingsTitle' : 'lead.title')}
        value={formatDuration(leadMinutes)}
        onPress={() => setIsSheetVisible(true)}
      />
      <LeadTimeSheet
        isVisible={isSheetVisible}
        title={t('lead.title')}
        value={leadMinutes}
        describeValue={() => t('lead.description')}
        onChange={saveLeadTime}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

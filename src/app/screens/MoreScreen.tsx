import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountRow } from '../../features/account/AccountRow';
import { LeadTimeRow } from '../../features/alarms/LeadTimeRow';
import { BackupsRow } from '../../features/backups/BackupsRow';
import { CalendarExportRow } from '../../features/calendar-export/CalendarExportRow';
import { HolidaysRow } from '../../features/holidays/HolidaysRow';
import { WorkingTimeLimitsRow } from '../../features/limits/WorkingTimeLimitsRow';
import { TagsSettingsRow } from '../../features/records/TagsSettingsRow';
import { ScheduleRow } from '../../features/schedule/ScheduleRow';
import { AboutRow } from '../../features/settings/AboutRow';
import { LanguageRow } from '../../features/settings/LanguageRow';
import { TextSizeRow } from '../../features/settings/TextSizeRow';
import { ThemeRow } from '../../features/settings/ThemeRow';
import { SharingRow } from '../../features/sharing/SharingRow';
import { PayRulesRow } from '../../features/summary/pay-rules/PayRulesRow';
import { SwapsRow } from '../../features/swaps/SwapsRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { Screen } from '../../shared/ui/Screen';
import { SectionHeader } from '../../shared/ui/SectionHeader';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Screen>
      <RowGroup>
        <AccountRow />
      </RowGroup>

      <RowGroup>
        <HolidaysRow />
        <SwapsRow />
        <SharingRow />
      </RowGroup>

      <SectionHeader title={t('title')} />
      <RowGroup>
        <ThemeRow />
        <TextSizeRow />
        <LanguageRow />
        <LeadTimeRow />
        <ScheduleRow />
        <PayRulesRow />
        <WorkingTimeLimitsRow />
        <TagsSettingsRow />
      </RowGroup>

      <RowGroup>
        <BackupsRow />
        <CalendarExportRow />
        <AboutRow />
      </RowGroup>
    </Screen>
  );
}

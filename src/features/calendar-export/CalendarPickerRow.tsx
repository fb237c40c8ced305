import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { WritableCalendar } from '../../platform/device-calendar';
import { ListRow } from '../../shared/ui/ListRow';
import { OptionSheet } from '../../shared/ui/OptionSheet';

type CalendarPickerRowProps = {
  calendars: WritableCalendar[];
  value: WritableCalendar;
  onChange: (calendarId: string) => void;
};

export function CalendarPickerRow({ calendars, value, onChange }: CalendarPickerRowProps): ReactElement {
  const { t } = useTranslation('calendarExport');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListRow
        icon="calendar_month"
        title={t('calendar')}
        value={value.title}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('calendar')}
        options={calendars.map(({ id, title, accountName }) => ({ value: id, label: title, subtitle: accountName }))}
        value={value.id}
        onSelect={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useRootNavigation } from '../../shared/navigation/routes';
import { Icon } from '../../shared/ui/Icon';
import { ListRow } from '../../shared/ui/ListRow';
import { useAccount } from '../../state/context';

export function CalendarExportRow(): ReactElement {
  const { t } = useTranslation('calendarExport');
  const navigation = useRootNavigation();
  const { record, hasUpdateFailed } = useStore(useAccount().calendarExportStore);
  const updateText = record?.isKeptUpdated ? t('row.keptUpdated', { calendar: record.calendarTitle }) : undefined;
  return (
    <ListRow
      icon="calendar_add_on"
      title={t('row.title')}
      subtitle={hasUpdateFailed ? t('row.failed') : updateText}
      trailing={hasUpdateFailed && <Icon name="warning-fill" size={20} color="warning" />}
      onPress={() => navigation.navigate('CalendarExport')}
    />
  );
}

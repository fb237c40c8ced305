import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IsoDate } from '../../../domain/dates';
import { useRootNavigation } from '../../../shared/navigation/routes';
import { ActionTile } from '../../../shared/ui/ActionTile';

export function EntryTile({ date }: { date: IsoDate }): ReactElement {
  const { t } = useTranslation('pay');
  const navigation = useRootNavigation();
  return (
    <ActionTile
      icon="payments"
      label={t('entry.tile')}
      aria-label={t('entry.add')}
      onPress={() => navigation.navigate('Entry', { date })}
    />
  );
}

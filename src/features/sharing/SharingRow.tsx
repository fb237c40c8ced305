import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createSharingQuery } from '../../api/sharing';
import { useRootNavigation } from '../../shared/navigation/routes';
import { ListRow } from '../../shared/ui/ListRow';
import { useAccount } from '../../state/context';

export function SharingRow(): ReactElement {
  const { t } = useTranslation(['sharing', 'common']);
  const navigation = useRootNavigation();
  const { data: status } = useQuery({ ...createSharingQuery(useAccount().api), enabled: false });
  return (
    <ListRow
      icon="share"
      title={t('title')}
      value={status && t(status.uploadRange === null ? 'common:status.off' : 'common:status.on')}
      onPress={() => navigation.navigate('Sharing')}
    />
  );
}

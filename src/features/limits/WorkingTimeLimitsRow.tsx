import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRootNavigation } from '../../shared/navigation/routes';
import { ListRow } from '../../shared/ui/ListRow';

export function WorkingTimeLimitsRow(): ReactElement {
  const { t } = useTranslation('limits');
  const navigation = useRootNavigation();
  return <ListRow icon="hourglass_empty" title={t('title')} onPress={() => navigation.navigate('WorkingTimeLimits')} />;
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRootNavigation } from '../../shared/navigation/routes';
import { Badge } from '../../shared/ui/Badge';
import { ListRow } from '../../shared/ui/ListRow';
import { useSwapAttentionCount } from './use-offers';

export function SwapsRow(): ReactElement {
  const { t } = useTranslation('swaps');
  const navigation = useRootNavigation();
  const count = useSwapAttentionCount();
  return (
    <ListRow
      icon="swap_horiz"
      title={t('screenTitle')}
      trailing={count > 0 && <Badge variant="solid" label={t('attentionCount', { count })} />}
      onPress={() => navigation.navigate('Swaps')}
    />
  );
}

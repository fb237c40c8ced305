import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatNumber } from '../../shared/i18n/format-number';
import { useRootNavigation } from '../../shared/navigation/routes';
import { ListRow } from '../../shared/ui/ListRow';
import { useAccountState } from '../../state/context';

export function TagsSettingsRow(): ReactElement {
  const { t } = useTranslation('records');
  const navigation = useRootNavigation();
  const tagCount = useAccountState((state) => state.tags.length);
  return (
    <ListRow
      icon="sell"
      title={t('tags.title')}
      value={tagCount > 0 ? formatNumber(tagCount) : undefined}
      onPress={() => navigation.navigate('Tags')}
    />
  );
}

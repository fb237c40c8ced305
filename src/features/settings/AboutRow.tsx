import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRootNavigation } from '../../shared/navigation/routes';
import { ListRow } from '../../shared/ui/ListRow';

export function AboutRow(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useRootNavigation();
  return <ListRow icon="info" title={t('about.title')} onPress={() => navigation.navigate('About')} />;
}

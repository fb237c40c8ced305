import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from './ChoiceRow';

export function ThemeRow(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <ChoiceRow
      settingName="theme"
      title={t('theme.title')}
      icon="contrast"
      options={[
        { value: 'system', label: t('system.label'), subtitle: t('system.description'), icon: 'mobile' },
        { value: 'light', label: t('theme.light'), icon: 'light_mode' },
        { value: 'dark', label: t('theme.dark'), icon: 'dark_mode' },
      ]}
    />
  );
}

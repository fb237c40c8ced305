import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGES, LOCALES } from '../../shared/i18n/language';
import { ChoiceRow } from './ChoiceRow';

export function LanguageRow(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <ChoiceRow
      settingName="language"
      title={t('language.title')}
      icon="language"
      options={[
        { value: 'system', label: t('system.label'), subtitle: t('system.description') },
        ...LANGUAGES.map((language) => ({ value: language, label: t('language.ownName', { lng: LOCALES[language] }) })),
      ]}
    />
  );
}

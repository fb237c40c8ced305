import 'intl-pluralrules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { enResources } from './en/resources';
import { type Language, LOCALES } from './language';
import { ptResources } from './pt/resources';

declare module 'i18next' {
  // eslint-disable-next-line @typescript-eslint/consistent-type-definitions -- only an interface merges declarations
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof enResources;
  }
}

/** Synchronous, since all resources are bundled. A later call changes the language. */
export function initializeI18n(language: Language): void {
  const locale = LOCALES[language];
  if (i18next.isInitialized) {
    if (i18next.language !== locale) void i18next.changeLanguage(locale);
    return;
  }
  void i18next.use(initReactI18next).init({
    lng: locale,
    fallbackLng: LOCALES.en,
    defaultNS: 'common',
    resources: { [LOCALES.en]: enResources, [LOCALES.pt]: ptResources },
    initAsync: false,
    // Texts are never parsed as HTML.
    interpolation: { escapeValue: false },
  });
  // Portuguese writes weekdays and months in lower case inside a sentence: "Desde {{date, lowercase}}".
  i18next.services.formatter?.add('lowercase', (value: string) => value.toLowerCase());
}

export function getLanguage(): Language {
  return i18next.language === LOCALES.pt ? 'pt' : 'en';
}

/** BCP 47 tag of the current language, e.g. "pt-PT". */
export function getLocale(): string {
  return LOCALES[getLanguage()];
}

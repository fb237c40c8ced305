export const LANGUAGES = ['en', 'pt'] as const;

export type Language = (typeof LANGUAGES)[number];
export type LanguageSetting = Language | 'system';

/** BCP 47 tags. The region matters: plain "pt" has Brazilian plurals, where 0 is singular. */
export const LOCALES: Record<Language, string> = { en: 'en-GB', pt: 'pt-PT' };

/** `languageTags` are in order of preference. ["fr-FR", "pt-BR"] gives "pt"; no supported tag gives "en". */
export function resolveLanguage(setting: LanguageSetting, languageTags: readonly string[]): Language {
  if (setting !== 'system') return setting;
  return languageTags.map((tag) => tag.split('-')[0]).find(isLanguage) ?? 'en';
}

function isLanguage(code: string | undefined): code is Language {
  return LANGUAGES.some((language) => language === code);
}

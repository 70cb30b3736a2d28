export const LANGUAGES = ['en', 'ru'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Returns the supported language of a BCP 47 tag, and English for any other. */
export function getSupportedLanguage(languageTag: string): Language {
  const [subtag] = languageTag.toLowerCase().split('-');
  return LANGUAGES.find((language) => language === subtag) ?? 'en';
}

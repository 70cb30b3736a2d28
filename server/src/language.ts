import Negotiator from 'negotiator';

const LANGUAGES = ['en', 'ru'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Returns the supported language that an `Accept-Language` header prefers, by default English. */
export function selectLanguage(acceptLanguage: string | undefined): Language {
  const negotiator = new Negotiator({ headers: { 'accept-language': acceptLanguage } });
  const preferred = negotiator.language([...LANGUAGES]);
  return LANGUAGES.find((language) => language === preferred) ?? 'en';
}

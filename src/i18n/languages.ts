import type { Language } from '../types';

export const LANGUAGES: readonly Language[] = ['en', 'es'];

/** `languageTags` are the phone's BCP 47 tags, most preferred first. */
export function resolveLanguage(
  preference: Language | 'system',
  languageTags: readonly string[],
): Language {
  if (preference !== 'system') {
    return preference;
  }
  const primarySubtags = languageTags.map(
    tag => tag.toLowerCase().split(/[-_]/)[0],
  );
  return primarySubtags.find(isLanguage) ?? 'en';
}

function isLanguage(subtag: string | undefined): subtag is Language {
  return LANGUAGES.some(language => language === subtag);
}

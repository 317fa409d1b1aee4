export const LANGUAGES = ['en', 'es', 'de', 'fr', 'ja', 'zh'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Returns the first supported language in a list of BCP 47 tags, or English. */
export function resolveLanguage(localeTags: readonly string[]): Language {
  for (const localeTag of localeTags) {
    const languageCode = localeTag.toLowerCase().split(/[-_]/)[0];
    const language = LANGUAGES.find((candidate) => candidate === languageCode);
    if (language) return language;
  }
  return 'en';
}

export const LANGUAGES = ['cs', 'sk', 'en', 'de', 'fr', 'it', 'es', 'pl', 'pt', 'nl'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The first of the tags ("cs", "pt-BR") that Baton speaks, else English. */
export function pickLanguage(...tags: (string | null | undefined)[]): Language {
  const spoken = tags.flatMap((tag) => {
    const primary = tag?.toLowerCase().split(/[-_]/)[0];
    return LANGUAGES.filter((language) => language === primary);
  });
  return spoken[0] ?? 'en';
}

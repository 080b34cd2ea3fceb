import { type Language, LANGUAGES } from '@baton/domain';

/** Each language in its own words, so these are never translated. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  cs: 'Čeština',
  sk: 'Slovenčina',
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  it: 'Italiano',
  es: 'Español',
  pl: 'Polski',
  pt: 'Português',
  nl: 'Nederlands',
};

export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

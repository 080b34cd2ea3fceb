import { I18n, useMakePlural as pluralRule } from 'i18n-js';

import { CATALOGUES } from './locales';
import * as en from './locales/en';

type KeysOf<Texts> = {
  [Key in keyof Texts & string]: Texts[Key] extends string | { one: string; other: string }
    ? Key
    : `${Key}.${KeysOf<Texts[Key]>}`;
}[keyof Texts & string];

export type TranslationKey = KeysOf<typeof en>;
export type Translate = (key: TranslationKey, values?: Record<string, string | number>) => string;

const i18n = new I18n({}, { defaultLocale: 'en', enableFallback: true });
for (const [language, { texts, pluralizer }] of Object.entries(CATALOGUES)) {
  i18n.store({ [language]: texts });
  i18n.pluralization.register(language, pluralRule({ pluralizer }));
}

// One pass, so that a task titled "%{name}" or "$&" is shown as it was typed.
i18n.interpolate = (_i18n, message, values) =>
  message.replace(/%\{(\w+)\}/g, (placeholder, name: string) =>
    String(values[name] ?? placeholder),
  );

/** The language itself when Baton has its texts, else English. */
export function translatedLanguage(tag: string): string {
  return Object.keys(CATALOGUES).find((language) => language === tag.split(/[-_]/)[0]) ?? 'en';
}

export function translatorFor(language: string): Translate {
  const locale = translatedLanguage(language);
  return (key, values) => i18n.t(key, { ...values, locale });
}

/** Words whatever a failed call threw; anything without a known code is the server's fault. */
export function errorKey(error: unknown): TranslationKey {
  const code = typeof error === 'object' && error && 'code' in error ? error.code : error;
  const codes = Object.keys(en.errors) as (keyof typeof en.errors)[];
  return `errors.${codes.find((known) => known === code) ?? 'server_error'}`;
}

import { type Language } from '@baton/domain';
import { I18n, useMakePlural as pluralRule } from 'i18n-js';
import * as plurals from 'make-plural';

import { type Catalogue } from './catalogue';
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

function learn(language: Language, texts: Catalogue): void {
  // `store` would copy every text, which delays the first screen.
  i18n.translations[language] = texts;
  // Hermes has no Intl.PluralRules.
  i18n.pluralization.register(language, pluralRule({ pluralizer: plurals[language] }));
}

learn('en', en);

// One pass, so that a task titled "%{name}" or "$&" is shown as it was typed.
i18n.interpolate = (_i18n, message, values) =>
  message.replace(/%\{(\w+)\}/g, (placeholder, name: string) =>
    String(values[name] ?? placeholder),
  );

export async function loadLanguage(language: Language): Promise<void> {
  learn(language, await CATALOGUES[language]());
}

/** Speaks English until the language is loaded. */
export function translatorFor(locale: Language): Translate {
  return (key, values) => i18n.t(key, { ...values, locale });
}

/** Words whatever a failed call threw; anything without a known code is the server's fault. */
export function errorKey(error: unknown): TranslationKey {
  const code = typeof error === 'object' && error && 'code' in error ? error.code : error;
  const codes = Object.keys(en.errors) as (keyof typeof en.errors)[];
  return `errors.${codes.find((known) => known === code) ?? 'server_error'}`;
}

import { getLocales } from 'expo-localization';
import { createContext, type ReactNode, use, useMemo } from 'react';

import { type Formats, formatsFor } from './formats';
import { type Translate, translatedLanguage, translatorFor } from './translator';

function wordingFor(tag: string): { t: Translate; format: Formats } {
  const language = translatedLanguage(tag);
  // The device's region decides the order of a date and the 24-hour clock.
  const region = getLocales()[0]?.regionCode ?? '';
  const t = translatorFor(language);
  return {
    t,
    format: formatsFor(/^[A-Z]{2}$/.test(region) ? `${language}-${region}` : language, t),
  };
}

const WordingContext = createContext(wordingFor('en'));

export function I18nProvider({
  language,
  children,
}: {
  language: string;
  children: ReactNode;
}): ReactNode {
  const wording = useMemo(() => wordingFor(language), [language]);
  return <WordingContext value={wording}>{children}</WordingContext>;
}

export function useT(): Translate {
  return use(WordingContext).t;
}

export function useFormat(): Formats {
  return use(WordingContext).format;
}

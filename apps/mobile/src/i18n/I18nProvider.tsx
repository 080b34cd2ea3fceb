import { type Language } from '@baton/domain';
import { getLocales } from 'expo-localization';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';

import { type Formats, formatsFor } from './formats';
import { loadLanguage, type Translate, translatorFor } from './translator';

const RETRY_MS = 3000;

function wordingFor(language: Language): { t: Translate; format: Formats } {
  // The device's region decides the order of a date and the 24-hour clock.
  const region = getLocales()[0]?.regionCode ?? '';
  const t = translatorFor(language);
  return {
    t,
    format: formatsFor(/^[A-Z]{2}$/.test(region) ? `${language}-${region}` : language, t),
  };
}

const ENGLISH = wordingFor('en');
const WordingContext = createContext(ENGLISH);

/** While a language's texts are on their way, the one before it stays, and at first nothing shows. */
export function I18nProvider({
  language,
  children,
}: {
  language: Language;
  children: ReactNode;
}): ReactNode {
  const [wording, setWording] = useState(language === 'en' ? ENGLISH : null);

  useEffect(() => {
    let isWanted = true;
    const load = (): void => {
      loadLanguage(language).then(
        () => isWanted && setWording(language === 'en' ? ENGLISH : wordingFor(language)),
        () => {
          setWording((shown) => shown ?? ENGLISH);
          setTimeout(() => isWanted && load(), RETRY_MS);
        },
      );
    };
    load();
    return () => {
      isWanted = false;
    };
  }, [language]);

  return wording && <WordingContext value={wording}>{children}</WordingContext>;
}

export function useT(): Translate {
  return use(WordingContext).t;
}

export function useFormat(): Formats {
  return use(WordingContext).format;
}

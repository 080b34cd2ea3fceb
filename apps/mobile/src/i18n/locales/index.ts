import * as plurals from 'make-plural';

import { cs } from './cs';
import { de } from './de';
import * as en from './en';
import { es } from './es';
import { fr } from './fr';

// Hermes has no Intl.PluralRules, so each language brings its rule.
export const CATALOGUES = {
  en: { texts: { ...en }, pluralizer: plurals.en },
  cs: { texts: cs, pluralizer: plurals.cs },
  de: { texts: de, pluralizer: plurals.de },
  fr: { texts: fr, pluralizer: plurals.fr },
  es: { texts: es, pluralizer: plurals.es },
};

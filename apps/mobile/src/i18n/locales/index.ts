import * as plurals from 'make-plural';

import { cs } from './cs';
import { de } from './de';
import * as en from './en';
import { es } from './es';
import { fr } from './fr';
import { it } from './it';
import { nl } from './nl';
import { pl } from './pl';
import { pt } from './pt';
import { sk } from './sk';

// Hermes has no Intl.PluralRules, so each language brings its rule.
export const CATALOGUES = {
  en: { texts: { ...en }, pluralizer: plurals.en },
  cs: { texts: cs, pluralizer: plurals.cs },
  sk: { texts: sk, pluralizer: plurals.sk },
  de: { texts: de, pluralizer: plurals.de },
  fr: { texts: fr, pluralizer: plurals.fr },
  it: { texts: it, pluralizer: plurals.it },
  es: { texts: es, pluralizer: plurals.es },
  pl: { texts: pl, pluralizer: plurals.pl },
  pt: { texts: pt, pluralizer: plurals.pt },
  nl: { texts: nl, pluralizer: plurals.nl },
};

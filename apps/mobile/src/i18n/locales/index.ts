import * as plurals from 'make-plural';

import * as cs from './cs';
import * as de from './de';
import * as en from './en';
import * as es from './es';
import * as fr from './fr';
import * as it from './it';
import * as nl from './nl';
import * as pl from './pl';
import * as pt from './pt';
import * as sk from './sk';

// Hermes has no Intl.PluralRules, so each language brings its rule.
export const CATALOGUES = {
  en: { texts: { ...en }, pluralizer: plurals.en },
  cs: { texts: { ...cs }, pluralizer: plurals.cs },
  sk: { texts: { ...sk }, pluralizer: plurals.sk },
  de: { texts: { ...de }, pluralizer: plurals.de },
  fr: { texts: { ...fr }, pluralizer: plurals.fr },
  it: { texts: { ...it }, pluralizer: plurals.it },
  es: { texts: { ...es }, pluralizer: plurals.es },
  pl: { texts: { ...pl }, pluralizer: plurals.pl },
  pt: { texts: { ...pt }, pluralizer: plurals.pt },
  nl: { texts: { ...nl }, pluralizer: plurals.nl },
};

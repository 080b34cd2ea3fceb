import * as plurals from 'make-plural';

import * as en from './en';

// Hermes has no Intl.PluralRules, so each language brings its rule.
export const CATALOGUES = {
  en: { texts: { ...en }, pluralizer: plurals.en },
};

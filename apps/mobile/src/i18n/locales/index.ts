import { type Language } from '@baton/domain';

import { type Catalogue } from '../catalogue';
import * as en from './en';

/** On the web each language but English is a script of its own, fetched by those who read it. */
export const CATALOGUES: Record<Language, () => Promise<Catalogue>> = {
  en: async () => en,
  cs: () => import('./cs'),
  sk: () => import('./sk'),
  de: () => import('./de'),
  fr: () => import('./fr'),
  it: () => import('./it'),
  es: () => import('./es'),
  pl: () => import('./pl'),
  pt: () => import('./pt'),
  nl: () => import('./nl'),
};

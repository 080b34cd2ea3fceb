export { type Formats } from './formats';
export { I18nProvider, useFormat, useT } from './I18nProvider';
export { errorKey, type Translate, type TranslationKey } from './translator';

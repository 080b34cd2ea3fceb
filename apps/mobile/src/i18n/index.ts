export { type Formats } from './formats';
export { I18nProvider, useFormat, useT } from './I18nProvider';
export { LANGUAGE_NAMES, LANGUAGE_OPTIONS } from './languageNames';
export { errorKey, type Translate, type TranslationKey } from './translator';

import type * as en from './locales/en';

type PluralForms = { one: string; few?: string; many?: string; other: string };

type Translated<Texts> = {
  [Key in keyof Texts]: Texts[Key] extends string
    ? string
    : Texts[Key] extends PluralForms
      ? PluralForms
      : Translated<Texts[Key]>;
};

/** Every English key, worded in another language. */
export type Catalogue = Translated<typeof en>;

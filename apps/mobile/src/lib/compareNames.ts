/** One collator for every list: on a phone, `localeCompare` makes a new one for each comparison. */
export const compareNames = new Intl.Collator().compare;

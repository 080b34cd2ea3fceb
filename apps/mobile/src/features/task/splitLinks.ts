// Invisible characters end an address, so that what is shown is what opens.
const ADDRESS = /\bhttps?:\/\/[\p{L}\p{N}][^\s\p{C}<>"“”„«»]*/giu;
const PUNCTUATION = ".,;:!?…'’*";
const OPENERS: Partial<Record<string, string>> = { ')': '(', ']': '[', '}': '{' };

/** Drops what belongs to the sentence: its punctuation, and brackets opened before the address. */
function withoutTail(address: string): string {
  const last = address.slice(-1);
  const opener = OPENERS[last];
  const isUnopened = opener && address.split(last).length > address.split(opener).length;
  return isUnopened || PUNCTUATION.includes(last) ? withoutTail(address.slice(0, -1)) : address;
}

/** The whole text in order, cut at each http or https address. */
export function splitLinks(text: string): { text: string; isLink: boolean }[] {
  const parts = [];
  let end = 0;
  for (const match of text.matchAll(ADDRESS)) {
    const address = withoutTail(match[0]);
    parts.push(
      { text: text.slice(end, match.index), isLink: false },
      { text: address, isLink: true },
    );
    end = match.index + address.length;
  }
  return [...parts, { text: text.slice(end), isLink: false }];
}

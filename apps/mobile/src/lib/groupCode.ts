/** Splits a code into fours, which are easier to read out and to type. */
export function groupCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}

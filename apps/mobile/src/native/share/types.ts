/** What happened to the text, so that the screen can say so. */
export type ShareOutcome = 'shared' | 'copied' | 'dismissed' | 'failed';

// A phone's own navigation neither draws a covered page nor takes its layout away.
export { Fragment as Coverable } from 'react';

export const STACK_PRESENTATION: 'card' | 'transparentModal' = 'card';

export { readClipboard, writeClipboard } from './clipboard';
export { composeMail } from './mail';
export { shareText } from './shareText';
export type { ShareOutcome } from './types';

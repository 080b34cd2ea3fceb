const light = {
  page: '#F2F2F7',
  card: '#FFFFFF',
  /** What floats above cards: the dock, toasts, dialogs and a segment's thumb. */
  raised: '#FFFFFF',
  text: '#1C1C1E',
  textMuted: '#5C5C60',
  separator: '#DCDCE0',
  /** Rings and outlines that must be seen: 3:1 on the page and on cards. */
  outline: '#86868B',
  fill: 'rgba(28, 28, 50, 0.07)',
  fillStrong: 'rgba(28, 28, 50, 0.14)',
  backdrop: 'rgba(0, 0, 0, 0.3)',
  accent: '#191919',
  onAccent: '#FFFFFF',
  danger: '#A83934',
  dangerSoft: '#F8E4E2',
  warning: '#934614',
  warningSoft: '#F6E5D8',
  success: '#315E43',
  successSoft: '#E0EDE4',
  info: '#205977',
  infoSoft: '#DFECF3',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  page: '#000000',
  card: '#1C1C1E',
  raised: '#2C2C2E',
  text: '#FFFFFF',
  textMuted: '#AEAEB3',
  separator: '#38383A',
  outline: '#7C7C80',
  fill: 'rgba(255, 255, 255, 0.11)',
  fillStrong: 'rgba(255, 255, 255, 0.2)',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  accent: '#FFFFFF',
  onAccent: '#000000',
  danger: '#F58D86',
  dangerSoft: '#3D1F1D',
  warning: '#E9A06E',
  warningSoft: '#3A2617',
  success: '#8BBF9B',
  successSoft: '#1B2E22',
  info: '#86BAD2',
  infoSoft: '#172C36',
};

export const palettes = { light, dark };

/** Grounds for avatars, on which `onAccent` is readable. */
export const personHues = {
  light: ['#456F9A', '#845B85', '#467358', '#655F91', '#866750', '#31717A', '#A14E69'],
  dark: ['#78A0C9', '#B387B2', '#79AD8A', '#918ABC', '#B49379', '#6BAAB3', '#D17F99'],
};

/** Each tone has a text colour of its own name and a ground named `<tone>Soft`. */
export type Tone = 'danger' | 'warning' | 'success' | 'info';

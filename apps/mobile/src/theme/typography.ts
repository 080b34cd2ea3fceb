import { type TextStyle } from 'react-native';

export const fonts = {
  regular: 'Geist_400Regular',
  medium: 'Geist_500Medium',
  semibold: 'Geist_600SemiBold',
} as const;

export const typography = {
  pageTitle: { fontFamily: fonts.semibold, fontSize: 30, lineHeight: 36, letterSpacing: -0.7 },
  display: { fontFamily: fonts.regular, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  title: { fontFamily: fonts.semibold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  label: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  chip: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 18 },
  detail: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  section: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18, textTransform: 'uppercase' },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: fonts.medium, fontSize: 10, lineHeight: 13 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

import { Fraunces_500Medium_Italic } from '@expo-google-fonts/fraunces/500Medium_Italic';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Fraunces_700Bold } from '@expo-google-fonts/fraunces/700Bold';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import type { TextStyle } from 'react-native';
import type { Language } from '../types/language';

export const FONT_ASSETS = {
  Fraunces_500Medium_Italic,
  Fraunces_600SemiBold,
  Fraunces_700Bold,
  PlusJakartaSans_500Medium,
  PlusJakartaSans_600SemiBold,
  PlusJakartaSans_700Bold,
};

type FontFamily = keyof typeof FONT_ASSETS;

const FONT_WEIGHTS: Record<FontFamily, TextStyle['fontWeight']> = {
  Fraunces_500Medium_Italic: '500',
  Fraunces_600SemiBold: '600',
  Fraunces_700Bold: '700',
  PlusJakartaSans_500Medium: '400',
  PlusJakartaSans_600SemiBold: '600',
  PlusJakartaSans_700Bold: '700',
};

const TEXT_PRESETS = {
  display: { fontFamily: 'Fraunces_700Bold', fontSize: 34, lineHeight: 40, letterSpacing: -0.6 },
  title: { fontFamily: 'Fraunces_700Bold', fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: 'Fraunces_600SemiBold', fontSize: 21, lineHeight: 26, letterSpacing: -0.3 },
  quote: { fontFamily: 'Fraunces_500Medium_Italic', fontSize: 17, lineHeight: 23 },
  section: { fontFamily: 'PlusJakartaSans_700Bold', fontSize: 17, lineHeight: 22 },
  button: { fontFamily: 'PlusJakartaSans_700Bold', fontSize: 16, lineHeight: 20 },
  strong: { fontFamily: 'PlusJakartaSans_700Bold', fontSize: 15, lineHeight: 20 },
  input: { fontFamily: 'PlusJakartaSans_500Medium', fontSize: 16, lineHeight: 22 },
  body: { fontFamily: 'PlusJakartaSans_500Medium', fontSize: 14, lineHeight: 20, letterSpacing: 0.1 },
  label: { fontFamily: 'PlusJakartaSans_600SemiBold', fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: 'PlusJakartaSans_500Medium', fontSize: 12, lineHeight: 16, letterSpacing: 0.1 },
  badge: { fontFamily: 'PlusJakartaSans_600SemiBold', fontSize: 12, lineHeight: 16 },
  overline: { fontFamily: 'PlusJakartaSans_700Bold', fontSize: 11, lineHeight: 14, letterSpacing: 0.9 },
} as const satisfies Record<string, TextStyle & { fontFamily: FontFamily }>;

export type TextPreset = keyof typeof TEXT_PRESETS;

const CJK_LINE_HEIGHT_RATIO = 1.4;
/** Full-width glyphs look larger than Latin ones of the same size, which shows in titles. */
const CJK_TITLE_SCALE = 0.88;
const MIN_TITLE_FONT_SIZE = 21;

/** The bundled fonts have no Japanese or Chinese glyphs, so those languages use the system font. */
export function getTextStyle(preset: TextPreset, language: Language): TextStyle {
  const style = TEXT_PRESETS[preset];
  if (language !== 'ja' && language !== 'zh') return style;
  const fontSize =
    style.fontSize >= MIN_TITLE_FONT_SIZE ? Math.round(style.fontSize * CJK_TITLE_SCALE) : style.fontSize;
  return {
    fontSize,
    fontWeight: FONT_WEIGHTS[style.fontFamily],
    lineHeight: Math.max(style.lineHeight, Math.round(fontSize * CJK_LINE_HEIGHT_RATIO)),
  };
}

import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { FontDisplay } from 'expo-font';
import { Platform, type TextStyle } from 'react-native';
import { BROWSER_TEXT_SCALE } from '../utils/textScale';

const swapped = (uri: number) => ({ uri, display: FontDisplay.SWAP });

export const FONT_FILES = {
  Inter400: swapped(Inter_400Regular),
  Inter500: swapped(Inter_500Medium),
  Inter600: swapped(Inter_600SemiBold),
  Inter700: swapped(Inter_700Bold),
  // Left to the icons, each of the first would be drawn twice.
  ...Ionicons.font,
};

// A browser draws with its own face, at the same weight, until Inter arrives.
const face = (weight: 400 | 500 | 600 | 700): TextStyle =>
  Platform.OS === 'web'
    ? { fontFamily: `Inter${weight}, system-ui, sans-serif`, fontWeight: weight }
    : { fontFamily: `Inter${weight}` };

export const WEIGHTS = { regular: face(400), medium: face(500), semibold: face(600), bold: face(700) };

export const TEXT_VARIANTS = {
  balance: { ...WEIGHTS.semibold, fontSize: 44, lineHeight: 52, letterSpacing: -1 },
  title: { ...WEIGHTS.semibold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  heading: { ...WEIGHTS.semibold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  section: { ...WEIGHTS.semibold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  body: { ...WEIGHTS.regular, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  label: { ...WEIGHTS.medium, fontSize: 14, lineHeight: 20 },
  small: { ...WEIGHTS.regular, fontSize: 14, lineHeight: 20 },
  caption: { ...WEIGHTS.regular, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export const LARGEST_TEXT_SCALE = 2;
/** The band does not scroll away, so its text grows less. */
export const LARGEST_BAND_SCALE = 1.5;
/** For tabs and filters, which share one line. */
export const LARGEST_TAB_SCALE = 1.3;

/** A variant's sizes under the browser's font size setting. */
export function sizesOf(
  variant: keyof typeof TEXT_VARIANTS,
  largestScale = LARGEST_TEXT_SCALE,
): { fontSize: number; lineHeight: number } {
  const { fontSize, lineHeight } = TEXT_VARIANTS[variant];
  const scale = Math.min(BROWSER_TEXT_SCALE, largestScale);
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

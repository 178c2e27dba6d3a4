import { useWindowDimensions } from 'react-native';
import { LARGEST_TEXT_SCALE } from '../constants/typography';
import { BROWSER_TEXT_SCALE } from '../utils/textScale';

/** The window's size, and how much larger than usual text is drawn in it. */
export function useRoom(): { width: number; height: number; textScale: number } {
  const { width, height, fontScale } = useWindowDimensions();
  return { width, height, textScale: Math.min(fontScale * BROWSER_TEXT_SCALE, LARGEST_TEXT_SCALE) };
}

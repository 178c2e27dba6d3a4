import { useWindowDimensions } from 'react-native';
import { COLUMN, SPACE } from '../../constants/tokens';
import { LARGEST_TEXT_SCALE } from '../../constants/typography';
import { BROWSER_TEXT_SCALE } from '../../utils/textScale';

interface Room {
  width: number;
  height: number;
  /** What is left for text inside a padded card. */
  cardWidth: number;
  /** How much larger than usual text is drawn. */
  textScale: number;
}

const GUTTERS_AND_BORDERS = 4 * SPACE.lg + 2;

export function useRoom(): Room {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    width,
    height,
    cardWidth: Math.min(width, COLUMN.maxWidth) - GUTTERS_AND_BORDERS,
    textScale: Math.min(fontScale * BROWSER_TEXT_SCALE, LARGEST_TEXT_SCALE),
  };
}

import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { type Tone, TONES } from '../../constants/palettes';
import { LARGEST_TEXT_SCALE, sizesOf, TEXT_VARIANTS, WEIGHTS } from '../../constants/typography';
import { themedStyles } from '../../hooks/look/usePalette';
import { BROWSER_TEXT_SCALE } from '../../utils/textScale';

export interface WordsProps extends TextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  weight?: keyof typeof WEIGHTS;
  tone?: Tone;
  align?: 'center' | 'right';
  /** Makes it a heading. A page's title is level 1. */
  level?: 1 | 2 | 3;
  maxFontSizeMultiplier?: number;
}

/** All text. When nested, it takes nothing from the text around it, so repeat the variant and tone. */
export function Words({
  variant = 'body',
  weight,
  tone = 'text',
  align,
  level,
  maxFontSizeMultiplier = LARGEST_TEXT_SCALE,
  style,
  ...text
}: WordsProps): ReactElement {
  const tones = useTones();
  const heading = level && { role: 'heading' as const, 'aria-level': level };
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      {...heading}
      {...text}
      style={[
        variants[variant],
        BROWSER_TEXT_SCALE > 1 && sizesOf(variant, maxFontSizeMultiplier),
        weight && weights[weight],
        tones[tone],
        align && alignments[align],
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create(TEXT_VARIANTS);
const weights = StyleSheet.create(WEIGHTS);
const alignments = StyleSheet.create({ center: { textAlign: 'center' }, right: { textAlign: 'right' } });
// In a sheet, since a browser would work out an inline style anew for every text that it draws.
const useTones = themedStyles((palette) => Object.fromEntries(TONES.map((tone) => [tone, { color: palette[tone] }])));

/** In Inter's bold tabular figures, as shares of the font size. */
const FIGURE = 0.65;
const SEPARATOR = 0.3;

/** How wide a formatted amount is drawn, at most, in multiples of its font size. */
export function amountWidth(shown: string): number {
  const separators = shown.replace(/[^.,]/g, '').length;
  return (shown.length - separators) * FIGURE + separators * SEPARATOR;
}

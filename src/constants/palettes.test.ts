import { type Palette, PALETTES, type Tone } from './palettes';

function luminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const channel = parseInt(color.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one: string, other: string) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const GROUNDS: (keyof Palette)[] = ['page', 'card', 'blueTint', 'amberTint'];

const PAIRINGS: Record<Tone, (keyof Palette)[]> = {
  text: GROUNDS,
  secondary: GROUNDS,
  blue: GROUNDS,
  green: GROUNDS,
  amber: GROUNDS,
  teal: GROUNDS,
  sky: GROUNDS,
  violet: GROUNDS,
  pink: GROUNDS,
  danger: ['page', 'card'],
  onFill: ['blue', 'green', 'danger'],
  onBand: ['band', 'toast'],
  toastLink: ['toast'],
  toastCheck: ['toast'],
};

test.each(Object.values(PALETTES))(
  '$scheme text has a contrast of 4.5 on every ground that it is drawn on',
  (palette) => {
    const faint = Object.entries(PAIRINGS).flatMap(([tone, grounds]) =>
      grounds
        .filter((ground) => contrast(palette[tone], palette[ground]) < 4.5)
        .map((ground) => `${tone} on ${ground}`),
    );
    expect(faint).toEqual([]);
  },
);

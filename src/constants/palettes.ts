const LIGHT = {
  scheme: 'light' as 'light' | 'dark',
  page: '#F9FAFB',
  card: '#FFFFFF',
  border: '#E5E7EB',
  text: '#111827',
  secondary: '#666D7B',
  blue: '#2563EB',
  green: '#15803D',
  amber: '#B45309',
  /** These four tell kinds of spending apart. */
  teal: '#0F766E',
  sky: '#0E7490',
  violet: '#7C3AED',
  pink: '#A21CAF',
  /** Only for the button that deletes. */
  danger: '#DC2626',
  /** Text and icons on a blue, green or danger ground. */
  onFill: '#FFFFFF',
  band: '#2563EB',
  onBand: '#FFFFFF',
  bandShade: '#00000026',
  blueTint: '#EEF3FD',
  amberTint: '#FEF7E5',
  amberBorder: '#F6E0AE',
  switchOff: '#8B919E',
  toast: '#111827',
  toastLink: '#93C5FD',
  toastCheck: '#4ADE80',
  scrim: '#0F172A99',
  shadow: '0 1px 2px rgba(17, 24, 39, 0.05)',
  raisedShadow: '0 4px 12px rgba(17, 24, 39, 0.08)',
};

export type Palette = typeof LIGHT;

const DARK: Palette = {
  ...LIGHT,
  scheme: 'dark',
  page: '#0F172A',
  card: '#1E293B',
  border: '#334155',
  text: '#FFFFFF',
  secondary: '#94A3B8',
  blue: '#60A5FA',
  green: '#4ADE80',
  amber: '#FBBF24',
  teal: '#2DD4BF',
  sky: '#22D3EE',
  violet: '#B9A3FC',
  pink: '#E879F9',
  danger: '#F87171',
  onFill: '#0F172A',
  band: '#1E3A8A',
  blueTint: '#23334A',
  amberTint: '#322D22',
  amberBorder: '#5C4B22',
  switchOff: '#6B7A90',
  toast: '#334155',
  scrim: '#020617B3',
  shadow: '0 1px 2px rgba(0, 0, 0, 0.2)',
  raisedShadow: '0 4px 12px rgba(0, 0, 0, 0.3)',
};

export const PALETTES = { light: LIGHT, dark: DARK };

/** The colours that text and icons may take. */
export const TONES = [
  'text',
  'secondary',
  'blue',
  'green',
  'amber',
  'teal',
  'sky',
  'violet',
  'pink',
  'danger',
  'onFill',
  'onBand',
  'toastLink',
  'toastCheck',
] as const satisfies (keyof Palette)[];

export type Tone = (typeof TONES)[number];

/** A palette colour at 12%, for the ground behind a glyph of that colour. */
export const washOf = (color: string): string => `${color}1F`;

import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { type Palette, PALETTES } from '../../constants/palettes';
import { PaletteContext } from '../../contexts/AppearanceContext';

export const usePalette = (): Palette => useContext(PaletteContext);

/** Makes a `useStyles` hook whose sheet is built once for each palette. */
export function themedStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  describe: (palette: Palette) => Sheet,
): () => Sheet {
  const sheets: Partial<Record<keyof typeof PALETTES, Sheet>> = {};
  const sheetFor = (palette: Palette): Sheet => (sheets[palette.scheme] ??= StyleSheet.create(describe(palette)));
  return function useStyles() {
    return sheetFor(usePalette());
  };
}

import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, type PropsWithChildren, type ReactElement, useEffect, useMemo, useState } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { PALETTES } from '../constants/palettes';
import { deviceEntries } from '../services/deviceStorage';

const STORAGE_KEY = 'appearance';

export type AppearanceChoice = 'system' | 'light' | 'dark';

export interface AppearanceControl {
  appearance: AppearanceChoice;
  chooseAppearance: (choice: AppearanceChoice) => void;
}

export const PaletteContext = createContext(PALETTES.light);
export const AppearanceContext = createContext<AppearanceControl>({ appearance: 'system', chooseAppearance() {} });

export function AppearanceProvider({ children }: PropsWithChildren): ReactElement {
  const [appearance, setAppearance] = useState<AppearanceChoice>('system');
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const palette = PALETTES[appearance === 'system' ? system : appearance];

  useEffect(() => {
    void deviceEntries.read<AppearanceChoice>(STORAGE_KEY).then((stored) => {
      if (stored === 'light' || stored === 'dark') setAppearance(stored);
    });
  }, []);

  // The phone's own keyboard and pickers follow the choice too.
  useEffect(() => {
    if (Platform.OS !== 'web') Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  useEffect(() => {
    void setBackgroundColorAsync(palette.page);
  }, [palette]);

  const control = useMemo<AppearanceControl>(
    () => ({
      appearance,
      chooseAppearance(choice) {
        setAppearance(choice);
        void deviceEntries.write(STORAGE_KEY, choice);
      },
    }),
    [appearance],
  );

  return (
    <AppearanceContext value={control}>
      <PaletteContext value={palette}>{children}</PaletteContext>
    </AppearanceContext>
  );
}

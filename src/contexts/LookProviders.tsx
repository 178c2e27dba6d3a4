import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { Platform } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { FONT_FILES } from '../constants/typography';
import { AppearanceProvider } from './AppearanceContext';

/** All that the kit needs around it: fonts, safe areas and the palette. */
export function LookProviders({ children }: PropsWithChildren): ReactElement {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  // A phone cannot swap a face in later, and reads its fonts from disk in a moment. A browser never waits.
  const ready = fontsLoaded || fontError !== null || Platform.OS === 'web';
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="light" />
      <AppearanceProvider>{ready && children}</AppearanceProvider>
    </SafeAreaProvider>
  );
}

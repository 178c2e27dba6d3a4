import { Platform } from 'react-native';

/** The web app is served by the server that it talks to. A phone is told the address when the app is built. */
export function serverAddress(): string {
  const configured = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');
  if (Platform.OS === 'web') return configured || window.location.origin;
  if (!configured) throw new Error('Set EXPO_PUBLIC_API_URL to the address of the server.');
  if (!__DEV__ && !configured.startsWith('https://')) throw new Error('EXPO_PUBLIC_API_URL must start with https://.');
  return configured;
}

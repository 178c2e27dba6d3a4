import { Platform } from 'react-native';

const configured = (): string => process.env.EXPO_PUBLIC_API_URL?.trim().replace(/\/+$/, '') ?? '';

/** Why this build must not talk to its server, or null when it may. Plain HTTP is only for development. */
export function serverAddressProblem(): string | null {
  if (Platform.OS === 'web') return null;
  if (!configured()) return 'It was built without a server address. Set EXPO_PUBLIC_API_URL and build it again.';
  return (__DEV__ ? /^https?:\/\//i : /^https:\/\//i).test(configured())
    ? null
    : 'Its server address must start with https://. Change EXPO_PUBLIC_API_URL and build it again.';
}

/** The web app is served by the server that it talks to. A phone is told the address when the app is built. */
export function serverAddress(): string {
  const problem = serverAddressProblem();
  if (problem) throw new Error(problem);
  return configured() || window.location.origin;
}

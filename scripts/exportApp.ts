import { spawnSync } from 'node:child_process';

/** Runs `expo export` with no contact with Expo's servers, and says whether it succeeded. */
export function exportApp(folder: string, options: string[], settings: Record<string, string> = {}): boolean {
  const expo = ['node_modules/expo/bin/cli', 'export', '--output-dir', folder, ...options];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings };
  return spawnSync(process.execPath, expo, { stdio: 'inherit', env }).status === 0;
}

import { deviceEntries } from './deviceStorage';
import type { TokenVault } from './tokenVault.types';

/** A browser has no keychain. The page's content security policy keeps other scripts away from its storage. */
export const tokenVault: TokenVault = {
  read: () => deviceEntries.read<string>('token'),
  write: (token) => deviceEntries.write('token', token),
  clear: () => deviceEntries.remove('token'),
};

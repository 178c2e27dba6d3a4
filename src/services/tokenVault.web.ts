import { deviceShelf } from './deviceStorage';
import type { TokenVault } from './tokenVault.types';

/** A browser has no keychain. The page's content security policy keeps other scripts away from its storage. */
export const tokenVault: TokenVault = {
  read: () => deviceShelf.read<string>('token'),
  write: (token) => deviceShelf.write('token', token),
  clear: () => deviceShelf.remove('token'),
};

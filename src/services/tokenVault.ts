import * as SecureStore from 'expo-secure-store';
import { TurboModuleRegistry } from 'react-native';
import type { TokenVault } from './tokenVault.types';

const SERVICE = 'mindful-budgeting.session';

// Both vaults open after the first unlock, since the background task runs while the phone is locked.
function keychainVault(): TokenVault {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- importing it throws where its native half is missing
  const keychain = require('react-native-keychain') as typeof import('react-native-keychain');
  const accessible = keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
  return {
    read: async () => {
      const entry = await keychain.getGenericPassword({ service: SERVICE });
      return entry ? entry.password : null;
    },
    write: async (token) => void (await keychain.setGenericPassword('member', token, { service: SERVICE, accessible })),
    clear: async () => void (await keychain.resetGenericPassword({ service: SERVICE })),
  };
}

function expoGoVault(): TokenVault {
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    read: () => SecureStore.getItemAsync(SERVICE, options),
    write: (token) => SecureStore.setItemAsync(SERVICE, token, options),
    clear: () => SecureStore.deleteItemAsync(SERVICE, options),
  };
}

export const tokenVault: TokenVault = TurboModuleRegistry.get('RNKeychainManager') ? keychainVault() : expoGoVault();

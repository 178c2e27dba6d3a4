import { getRandomValues } from 'expo-crypto';

/**
 * Ids are chosen on the device, so that a record made offline can be changed offline and sent twice.
 * Browsers offer `randomUUID` only over HTTPS, and random bytes everywhere.
 */
export function newId(): string {
  return Array.from(getRandomValues(new Uint8Array(16)), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

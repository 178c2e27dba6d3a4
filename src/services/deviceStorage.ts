import AsyncStorage from '@react-native-async-storage/async-storage';

/** Every key starts with the format's version, so that a later release can find and convert what this one stored. */
const FORMAT_PREFIX = 'mindful/v1/';

/** JSON entries under one key prefix. An entry that is missing or damaged reads as null. */
export interface StoredEntries {
  read<Value>(name: string): Promise<Value | null>;
  /** Every sound entry, in the order of their names. */
  readAll<Value>(): Promise<Value[]>;
  write(name: string, value: unknown): Promise<void>;
  remove(name: string): Promise<void>;
  clear(): Promise<void>;
}

function entriesAt(path: string): StoredEntries {
  const prefix = `${FORMAT_PREFIX}${path}/`;
  const keys = async (): Promise<string[]> => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  return {
    read: (name) => readJson(prefix + name),
    async readAll<Value>() {
      const values = await Promise.all((await keys()).sort().map((key) => readJson<Value>(key)));
      return values.filter((value) => value !== null);
    },
    write: (name, value) => AsyncStorage.setItem(prefix + name, JSON.stringify(value)),
    remove: (name) => AsyncStorage.removeItem(prefix + name),
    async clear() {
      const all = await keys();
      if (all.length) await AsyncStorage.multiRemove(all);
    },
  };
}

async function readJson<Value>(key: string): Promise<Value | null> {
  try {
    return JSON.parse((await AsyncStorage.getItem(key)) ?? 'null') as Value | null;
  } catch {
    return null;
  }
}

/** What belongs to the device and to no member. */
export const deviceEntries = entriesAt('device');

/** Copies of what the server holds, and the record of alerts. `forgetSession` clears it when the sign-in ends. */
export const cachedEntries = (memberId: string): StoredEntries => entriesAt(`member/${memberId}/cache`);

/** Changes that the server has not accepted. They outlive an expired sign-in. */
export const unsentEntries = (memberId: string): StoredEntries => entriesAt(`member/${memberId}/changes`);

import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import type { KeyValueStore, SecretStore } from './KeyValueStore';

type Entry = [key: string, value: string];

/** The time of one `multiGet` is quadratic in its key count, and the queue has one key per unsent change. */
const MAX_KEYS_PER_READ = 250;

async function getMany(keys: string[]): Promise<(string | undefined)[]> {
  const values: (string | undefined)[] = [];
  for (let offset = 0; offset < keys.length; offset += MAX_KEYS_PER_READ) {
    const entries = await AsyncStorage.multiGet(keys.slice(offset, offset + MAX_KEYS_PER_READ));
    values.push(...entries.map(([, value]) => value ?? undefined));
  }
  return values;
}

/** `multiSet` is a transaction on Android. On iOS it keeps the entries that fitted when the disk is full. */
async function setManyWithRollback(entries: Entry[]): Promise<void> {
  const keys = entries.map(([key]) => key);
  const previousValues = await getMany(keys);
  try {
    await AsyncStorage.multiSet(entries);
  } catch (error) {
    const addedKeys = keys.filter((_, index) => previousValues[index] === undefined);
    const replacedEntries = previousValues.flatMap<Entry>((value, index) =>
      value === undefined ? [] : [[keys[index], value]],
    );
    await Promise.allSettled([
      addedKeys.length > 0 && AsyncStorage.multiRemove(addedKeys),
      replacedEntries.length > 0 && AsyncStorage.multiSet(replacedEntries),
    ]);
    throw error;
  }
}

export function createKeyValueStore(): KeyValueStore {
  return {
    listKeys: async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
    getMany,
    async setMany(entries) {
      if (entries.length === 0) return;
      await (Platform.OS === 'ios' ? setManyWithRollback(entries) : AsyncStorage.multiSet(entries));
    },
    async removeMany(keys) {
      if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    },
  };
}

/** SecureStore accepts only `[\w.-]` in a key. */
function escapeKey(key: string): string {
  return key.replace(/[^A-Za-z0-9.-]/g, (character) => `_${character.charCodeAt(0).toString(16)}_`);
}

/** A token refresh or an NTRIP reconnect can occur while the screen is locked. */
const SECURE_STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createSecretStore(): SecretStore {
  return {
    getItem: (key) => SecureStore.getItemAsync(escapeKey(key), SECURE_STORE_OPTIONS),
    setItem: (key, value) => SecureStore.setItemAsync(escapeKey(key), value, SECURE_STORE_OPTIONS),
    removeItem: (key) => SecureStore.deleteItemAsync(escapeKey(key), SECURE_STORE_OPTIONS),
  };
}

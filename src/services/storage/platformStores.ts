import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import type { KeyValueStore, SecretStore } from './KeyValueStore';

export function createKeyValueStore(): KeyValueStore {
  return {
    listKeys: async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
    async getMany(keys) {
      if (keys.length === 0) return [];
      const valuesByKey = new Map(await AsyncStorage.multiGet(keys));
      return keys.map((key) => valuesByKey.get(key) ?? undefined);
    },
    async setMany(entries) {
      if (entries.length > 0) await AsyncStorage.multiSet(entries);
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

import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

// Stays out of backups, and can be read when iOS warms the app up on a locked phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// The iOS keychain outlives the app and its lock, so reinstalling would let anyone in. A secret
// therefore counts only beside this mark, which is deleted with the app.
const MARK_KEY = 'hasSecrets';

/** @type {Secrets} */
export const secrets = {
  get: async (key) =>
    (await AsyncStorage.getItem(MARK_KEY)) ? SecureStore.getItemAsync(key, OPTIONS) : null,

  set: async (key, value) => {
    await SecureStore.setItemAsync(key, value, OPTIONS);
    // A full phone must still be able to sign in.
    await Promise.allSettled([AsyncStorage.setItem(MARK_KEY, 'true')]);
  },

  remove: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
